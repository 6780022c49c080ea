import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('sign-in', async ({ page, openApp, capture }) => {
  await openApp();
  await capture('welcome', { narrow: true });

  await page.getByRole('button', { name: 'Sign up or sign in' }).click();
  await page.getByLabel('Email').fill('ada');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await capture('email-invalid');

  await page.getByLabel('Email').fill('ada.lovelace@example.test');
  await capture('email');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('204');
  await capture('code', { narrow: true });
});

test('onboarding', async ({ page, openApp, capture }) => {
  await openApp('/', await createUser(null));
  await capture('onboarding', { narrow: true });

  await page.getByRole('button', { name: 'Get started' }).click();
  await capture('onboarding-invalid');

  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('uni');
  await capture('onboarding-country');

  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await page.getByRole('button', { name: /^Experience/ }).click();
  await expect(page.getByRole('radio', { name: 'Advanced' })).toBeVisible();
  await capture('onboarding-experience');
});
