import { randomUUID } from 'node:crypto';

import { test as baseTest, type CDPSession, expect } from '@playwright/test';

import { apiPort, PHONE_INSETS, usesRunningStack } from './environment';
import { Network } from './network';
import { type CaptureOptions, captureScreen } from './screenshots';
import { createUser, type User } from './users';

interface TestFixtures {
  /** Loads a deep link's path, signed in as `user` or with the session that the page already has. */
  openApp: (path?: string, user?: User) => Promise<void>;
  network: Network;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
  devTools: CDPSession;
}

const APP_LOAD_TIMEOUT_MS = 90_000;

export const test = baseTest.extend<TestFixtures, { clockOffsetMs: number }>({
  // A new account's creation time is the server clock's current time.
  clockOffsetMs: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const { createdAt } = await (await createUser(null)).request('GET', '/me');
      await use(Date.parse(createdAt) - Date.now());
    },
    { scope: 'worker' },
  ],

  devTools: async ({ page }, use) => use(await page.context().newCDPSession(page)),

  openApp: async ({ page, devTools, clockOffsetMs }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    // Fast Refresh would reload the app in the middle of a test.
    if (usesRunningStack) await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    await use(async (path = '/', user) => {
      await page.addInitScript(
        ({ launchId, sessionToken, ...options }) => {
          if (window !== window.top) return;
          // The token applies to one load, so that a reload finds whatever the app stored.
          const isFirstLoad = sessionStorage.getItem(launchId) === null;
          sessionStorage.setItem(launchId, 'launched');
          globalThis.fourscoreLaunchOptions = {
            ...globalThis.fourscoreLaunchOptions,
            ...options,
            ...(isFirstLoad && { sessionToken }),
          };
        },
        { launchId: randomUUID(), sessionToken: user?.token, apiPort, clockOffsetMs },
      );
      await page.goto(path, { timeout: APP_LOAD_TIMEOUT_MS });
      await page
        .getByRole('button')
        .or(page.getByRole('tab'))
        .first()
        .waitFor({ timeout: APP_LOAD_TIMEOUT_MS });
    });

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },

  network: ({ page }, use) => use(new Network(page)),

  capture: ({ page, devTools }, use) =>
    use((name, options) => captureScreen(page, devTools, name, options)),
});

export { expect };
