import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getTestLogin } from '../support/users';

const TARGET_PATH = '/targets/AAPL';
const STATISTICS_PATH = '/stats/targets';

async function scrollToTarget(page: Page, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await page.getByRole('tab', { name: 'Target' }).click();
}

test('smart target', async ({ page, openApp, capture, network }) => {
  const release = await network.hold(TARGET_PATH);
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await scrollToTarget(page, /^Smart target/);
  await capture('target-loading');

  await release();
  await scrollToTarget(page, /^8 times in 10/);
  await capture('target', { narrow: true });

  await network.goOffline();
  await capture('target-offline');
});

test('smart target, stale, falling and with a large price', async ({
  page,
  openApp,
  capture,
  network,
}) => {
  const scale = 3000;
  await network.transform(TARGET_PATH, (target) => ({
    ...target,
    isStale: true,
    expectedChangePct: -4.2,
    basePrice: target.basePrice * scale,
    impliedPrice: target.basePrice * scale * 0.958,
    lowPrice: target.basePrice * scale * 0.8,
    highPrice: target.basePrice * scale * 1.12,
    history: target.history.map((point: { close: number }) => ({
      ...point,
      close: point.close * scale,
    })),
  }));
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await scrollToTarget(page, /^8 times in 10/);
  await capture('target-stale', { narrow: true });
});

test('smart target, unavailable', async ({ page, openApp, capture, network }) => {
  await network.replace(TARGET_PATH, { ticker: 'AAPL', unavailableReason: 'insufficient_history' });
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await scrollToTarget(page, 'No smart target');
  await capture('target-unavailable');
});

test('smart target, failed', async ({ page, openApp, capture, network }) => {
  await network.fail(TARGET_PATH);
  await openApp('/company/AAPL', await getTestLogin('subscriber'));
  await scrollToTarget(page, 'Retry');
  await capture('target-error');
});

test('smart target, locked', async ({ page, openApp, capture }) => {
  await openApp('/company/AAPL', await getTestLogin('free'));
  await scrollToTarget(page, 'See the smart target for AAPL');
  await capture('target-locked', { narrow: true });
});

test('methodology', async ({ page, openApp, capture }) => {
  await openApp('/methodology', await getTestLogin('free'));
  for (const [name, tab, expectedText] of [
    ['score', 'Score', 'Four factors'],
    ['record', 'Track record', 'How we test'],
    ['target', 'Smart target', 'The range held'],
    ['data', 'Data', 'made-up prices'],
  ]) {
    await page.getByRole('tab', { name: tab, exact: true }).click();
    await expect(page.getByText(expectedText!)).toBeVisible();
    await capture(`methodology-${name}`, { narrow: true });
    await page
      .getByText('Research, not investment advice')
      .evaluate((notice) => notice.scrollIntoView());
    await capture(`methodology-${name}-end`);
  }
});

test('methodology, loading and failed', async ({ page, openApp, capture, network }) => {
  await network.fail(STATISTICS_PATH);
  const release = await network.hold(STATISTICS_PATH);
  await openApp('/methodology?topic=target', await getTestLogin('free'));
  await capture('methodology-loading');

  await release();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('methodology-error');
});
