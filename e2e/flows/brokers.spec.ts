import type { Page } from '@playwright/test';

import { getConsentButton, linkBroker } from '../support/brokers';
import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const TICKET_PATH = '/company/AAPL/trade/live';

async function confirmOrder(page: Page) {
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('button', { name: 'Place real order' }).click();
}

async function enterLimitOrder(page: Page, limitPrice: string) {
  await page.getByRole('tab', { name: 'Limit' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('10');
  await page.getByRole('textbox', { name: 'Limit price' }).fill(limitPrice);
}

test('acceptance 8: a live limit order needs a price, then reaches submitted', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  await openApp(TICKET_PATH, user);
  await page.getByRole('button', { name: 'Choose a broker' }).click();
  await page.getByRole('button', { name: 'Alderpoint Securities' }).click();
  await getConsentButton(page, 'Allow access').click();

  await enterLimitOrder(page, '');
  await page.getByRole('button', { name: 'Review order' }).click();
  await expect(page.getByText('Enter a limit price')).toBeVisible();
  expect((await user.request('GET', '/orders')).items).toEqual([]);

  await page.getByRole('textbox', { name: 'Limit price' }).fill('150');
  await confirmOrder(page);
  await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
});

test("acceptance 9: a rejected order shows the broker's reason", async ({ page, openApp }) => {
  const user = await createUser();
  await linkBroker(user);
  await openApp(TICKET_PATH, user);
  await enterLimitOrder(page, '150');
  await confirmOrder(page);
  await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();

  await runControlAction('reject-order', { reason: 'Trading in AAPL is halted.' });

  await expect(page.getByRole('heading', { name: 'Rejected' })).toBeVisible();
  await expect(page.getByText('Trading in AAPL is halted.')).toBeVisible();
});

test('an expired connection blocks the order until a relink, and keeps the session', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  const { accountId } = await linkBroker(user);
  await openApp(TICKET_PATH, user);
  await expect(page.getByLabel('Buying power available: $25,000.00')).toBeVisible();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2.5');
  await runControlAction('expire-connection', { account: accountId });

  await confirmOrder(page);
  await expect(page.getByText('Your broker link has expired', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Relink Alderpoint Securities' }).click();
  await getConsentButton(page, 'Allow access').click();
  await confirmOrder(page);

  await expect(page.getByRole('heading', { name: 'Filled', exact: true })).toBeVisible();
  await expect(page.getByLabel('Shares filled: 2.5 of 2.5')).toBeVisible();
});

test('an international user links the partner after an abandoned and a denied attempt', async ({
  page,
  openApp,
}) => {
  await openApp('/portfolio?mode=live', await createUser({ country: 'DE' }));
  await page.getByRole('button', { name: 'Choose a broker' }).click();
  const partner = page.getByRole('button', { name: 'Farshore Global' });
  await expect(partner).toBeVisible();
  await expect(page.getByText('Alderpoint')).toHaveCount(0);

  await partner.click();
  await page.getByRole('button', { name: 'Close' }).click();
  await partner.click();
  await getConsentButton(page, 'Deny').click();
  await expect(page.getByText("You didn't allow access")).toBeVisible();
  await partner.click();
  await getConsentButton(page, 'Allow access').click();

  await expect(page.getByLabel('Cash: $25,000.00')).toBeVisible();
});
