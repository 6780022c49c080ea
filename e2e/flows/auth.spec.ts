import type { Page } from '@playwright/test';

import { readSignInCode } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser, generateEmail } from '../support/users';

async function signInWithMailedCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign up or sign in' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(email));
}

async function completeOnboarding(page: Page) {
  await page.getByLabel('Display name').fill('Grace');
  await page.getByRole('button', { name: 'Get started' }).click();
}

test('acceptance 1: a new user signs up, completes onboarding and sees the empty Home', async ({
  page,
  openApp,
}) => {
  await openApp();

  await signInWithMailedCode(page, generateEmail());
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('germ');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await expect(page.getByRole('button', { name: 'Display currency: Euro (EUR)' })).toBeVisible();
  await completeOnboarding(page);

  await expect(page.getByText('Add companies to follow')).toBeVisible();
});

test('the session and the cache survive a restart while the API fails', async ({
  page,
  openApp,
  network,
}) => {
  const user = await createUser();
  await user.request('PUT', '/favorites/AAPL', {});
  await openApp('/', user);
  const appleRow = page.getByRole('button', { name: /^AAPL, Apple.*Score/ });
  await expect(appleRow).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => fourscoreReadStorage('query-cache')))
    .toContain('sparkline');

  await network.fail(/^\/(?!health)/);
  await openApp();

  await expect(page.getByTestId('toast')).toContainText('Retry');
  await expect(appleRow).toBeVisible();
});

test("after a session ends, the next user sees none of the first user's data", async ({
  page,
  openApp,
  network,
}) => {
  const firstUser = await createUser();
  await firstUser.request('PUT', '/favorites/AAPL', {});
  await openApp('/', firstUser);
  await page.getByRole('button', { name: /^AAPL, Apple.*Score/ }).waitFor();

  await firstUser.request('POST', '/auth/logout');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await network.hold('/favorites');
  await signInWithMailedCode(page, generateEmail());
  await completeOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Your favourites' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^AAPL, Apple.*Score/ })).toBeHidden();
});
