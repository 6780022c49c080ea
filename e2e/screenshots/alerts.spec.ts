import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

test("a subscriber's alerts", async ({ page, openApp, capture, network }) => {
  const releaseAlerts = await network.hold('/alerts');
  await openApp('/alerts', await getTestLogin('subscriber'));
  await capture('alerts-loading');

  await releaseAlerts();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('button', { name: 'Allow' })).toBeHidden();
  await expect(page.getByRole('button', { name: /^Unread/ }).first()).toBeVisible();
  await capture('alerts', { narrow: true });

  await network.goOffline();
  await capture('alerts-offline');
  await network.goOnline();

  await page.getByRole('tab', { name: 'Companies' }).click();
  await expect(page.getByRole('switch', { name: 'News for AAPL' })).toBeVisible();
  await capture('alerts-companies', { narrow: true });
});

test("a free user's alerts", async ({ page, openApp, capture, network }) => {
  const user = await createUser();
  await page.addInitScript('globalThis.fourscoreDeniesNotifications = true');
  const restoreAlerts = await network.fail('/alerts');
  await openApp('/alerts', user);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('alerts-error');

  await restoreAlerts();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await capture('alerts-empty');

  await page.getByRole('button', { name: 'Choose alerts' }).click();
  await capture('alerts-companies-empty');

  await openApp('/company/AAPL');
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByRole('switch', { name: 'Earnings' })).toBeVisible();
  await capture('alert-sheet', { narrow: true });

  for (const ticker of ['NVDA', 'MSFT', 'META', 'AAP']) {
    await user.request('PUT', `/favorites/${ticker}`, { alerts: { score: true, earnings: true } });
  }
  await page.getByRole('switch', { name: 'Score change' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture('alert-sheet-denied');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByRole('tab', { name: 'Companies' }).click();
  await expect(page.getByText('5 of 5 free companies in use')).toBeVisible();
  await capture('alerts-companies-free', { narrow: true });

  await openApp('/company/KO');
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByText('Your free alerts are in use')).toBeVisible();
  await capture('alert-sheet-limit');
});
