import type { Page } from '@playwright/test';

import { listControlRows, runControlAction } from '../support/control';
import { apiUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createUser, type User } from '../support/users';

// No other test depends on this company's score.
const TICKER = 'KO';

async function listPushTitles(user: User): Promise<(string | undefined)[]> {
  const pushes = await listControlRows('alerts');
  return pushes.filter((push) => push.email === user.email).map((push) => push.title);
}

function waitForDeviceRegistration(page: Page) {
  return page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.status() === 204,
    { timeout: 90_000 },
  );
}

/** Turns on the score alert from the company's page, with the score at 55. */
async function setScoreAlert(page: Page, user: User): Promise<void> {
  await runControlAction('move-score', { ticker: TICKER, score: 55 });
  const registration = waitForDeviceRegistration(page);
  await page.getByRole('button', { name: 'Set alert' }).click();
  await page.getByRole('switch', { name: 'Score change' }).click();
  await registration;
  await expect
    .poll(async () => (await user.request('GET', '/favorites')).items[0]?.alerts.score)
    .toBe(true);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

test('acceptance 12: a score move from 55 to 82 delivers one push that opens the company', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  await openApp(`/company/${TICKER}`, user);
  await setScoreAlert(page, user);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await runControlAction('move-score', { ticker: TICKER, score: 82 });
  await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
  await page.getByTestId('push-banner').click();

  await expect(page).toHaveURL(new RegExp(`/company/${TICKER}$`));
  await expect(page.getByRole('img', { name: 'Score 82 out of 100' }).first()).toBeVisible();
  expect(await listPushTitles(user)).toEqual([`${TICKER}: Score up to 82`]);
});

test('a push opens its company from a cold start', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp(`/company/${TICKER}`, user);
  await setScoreAlert(page, user);
  // Leaving the page closes the app.
  await page.goto(`${apiUrl}/health/live`);
  await runControlAction('move-score', { ticker: TICKER, score: 82 });
  await expect.poll(() => listPushTitles(user)).toHaveLength(1);

  await runControlAction('tap-push', { email: user.email });
  await openApp('/');

  await expect(page).toHaveURL(new RegExp(`/company/${TICKER}$`));
  await expect.poll(() => user.request('GET', '/alerts/unread-count')).toEqual({ count: 0 });
});

test("the next user of a phone gets none of the previous user's pushes", async ({
  page,
  openApp,
}) => {
  const [previousUser, nextUser] = [await createUser(), await createUser()];
  await openApp(`/company/${TICKER}`, previousUser);
  await setScoreAlert(page, previousUser);
  await nextUser.request('PUT', `/favorites/${TICKER}`, { alerts: { score: true } });
  await Promise.all([waitForDeviceRegistration(page), openApp('/', nextUser)]);

  await runControlAction('move-score', { ticker: TICKER, score: 82 });

  await expect.poll(() => listPushTitles(nextUser)).toHaveLength(1);
  expect(await listPushTitles(previousUser)).toEqual([]);
});
