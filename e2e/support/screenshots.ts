import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import {
  PHONE_INSETS,
  PHONE_VIEWPORT,
  REPOSITORY_ROOT,
  SMALL_PHONE_INSETS,
  SMALL_PHONE_VIEWPORT,
} from './environment';

export interface CaptureOptions {
  /** Also captures the screen 320 points wide, as `<name>-320.png`. */
  narrow?: boolean;
}

/** A theme or size change takes a render, a layout event and a Skia frame to reach the screen. */
const SETTLING_FRAME_COUNT = 8;

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame += 1) await new Promise(requestAnimationFrame);
  }, SETTLING_FRAME_COUNT);
}

async function captureThemes(page: Page, fileName: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page);
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'screenshots', colorScheme, `${fileName}.png`),
      animations: 'disabled',
    });
  }
}

/** Writes `screenshots/<theme>/<name>.png` for both themes. */
export async function captureScreen(
  page: Page,
  devTools: CDPSession,
  name: string,
  { narrow = false }: CaptureOptions = {},
): Promise<void> {
  await page.mouse.move(0, 0);
  await captureThemes(page, name);
  if (!narrow) return;
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SMALL_PHONE_INSETS });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureThemes(page, `${name}-320`);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitForFrames(page);
}
