import type { Page } from '@playwright/test';

import { getConsentButton, linkBroker, placeLimitOrder } from '../support/brokers';
import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const ACCOUNT_PATH = /^\/connections\/.+\/account$/;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const waitForText = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('practice ticket', async ({ page, openApp, network, capture }) => {
  const user = await createUser();
  await user.request('POST', '/practice/trades', { ticker: 'AAPL', side: 'buy', qty: '100' });
  const release = await network.hold('/companies/AAPL');
  await openApp('/company/AAPL/trade/practice', user);
  await capture('ticket-loading');
  await release();
  const quantity = page.getByRole('textbox', { name: 'Quantity' });
  await waitForText(page, 'You hold 100 shares');
  await quantity.fill('123456.7891');
  await capture('ticket-insufficient-cash');
  await quantity.fill('25');
  await capture('ticket-practice', { narrow: true });
  await network.goOffline();
  await capture('ticket-offline');
  await network.goOnline();
  await pressButton(page, 'Review order');
  await capture('ticket-practice-review');
  await pressButton(page, 'Confirm practice buy');
  await waitForText(page, 'Bought 25 shares');
  await capture('ticket-practice-receipt', { narrow: true });
});

test('linking and a live order', async ({ page, openApp, network, capture }) => {
  await openApp('/company/AAPL/trade/live', await createUser());
  await waitForText(page, 'Link a broker.');
  await capture('ticket-live-unlinked');
  await pressButton(page, 'Choose a broker');
  await waitForText(page, 'Brightwick');
  await capture('link-broker', { narrow: true });
  await pressButton(page, 'Alderpoint Securities');
  await getConsentButton(page, 'Deny').waitFor();
  await capture('link-broker-consent');
  await getConsentButton(page, 'Deny').click();
  await waitForText(page, "You didn't allow access");
  await capture('link-broker-denied');
  await pressButton(page, 'Alderpoint Securities');
  await getConsentButton(page, 'Allow access').click();
  await page.getByRole('tab', { name: 'Limit' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('25');
  await pressButton(page, 'Review order');
  await capture('ticket-live-missing-price');
  await page.getByRole('textbox', { name: 'Limit price' }).fill('150.25');
  await expect(page.getByText('is linked.')).toBeHidden();
  await capture('ticket-live', { narrow: true });
  await pressButton(page, 'Review order');
  await capture('ticket-live-review', { narrow: true });
  const restore = await network.fail('/orders');
  await pressButton(page, 'Place real order');
  await waitForText(page, "won't be placed twice");
  await capture('ticket-live-unconfirmed');
  await restore();
  await pressButton(page, 'Place real order');
  await waitForText(page, 'Accepted by');
  await capture('order-submitted');
  await runControlAction('partly-fill-order', { qty: '10', price: '150.12' });
  await waitForText(page, 'Partly filled');
  await capture('order-partly-filled', { narrow: true });
  await pressButton(page, 'Cancel order');
  await capture('order-cancel');
  await pressButton(page, 'Keep order');
  await runControlAction('fill-order');
  await waitForText(page, 'at an average of');
  await capture('order-filled');
});

test('live portfolio and order history', async ({ page, openApp, network, capture }) => {
  const user = await createUser({ currency: 'EUR' });
  const connection = await linkBroker(user);
  await linkBroker(user, 'brightwick');
  for (const [ticker, action] of [
    ['AAPL', 'fill-order'],
    ['META', 'expire-order'],
    ['AAP', 'reject-order'],
    ['NVDA', 'partly-fill-order'],
  ]) {
    const order = await placeLimitOrder(user, connection.id, { ticker });
    await runControlAction(action, { order: order.id });
  }
  const release = await network.hold(ACCOUNT_PATH);
  await openApp('/portfolio?mode=live', user);
  await waitForText(page, 'Buy 10 NVDA');
  await capture('live-portfolio-loading');
  await release();
  await waitForText(page, 'Buying power');
  await capture('live-portfolio', { narrow: true });
  await network.goOffline();
  await capture('live-portfolio-offline');
  await network.goOnline();
  await pressButton(page, 'Unlink Brightwick');
  await capture('live-portfolio-unlink');
  await pressButton(page, 'Cancel');

  await runControlAction('set-broker-status', { status: 'down' });
  try {
    await placeLimitOrder(user, connection.id, { ticker: 'MSFT', side: 'sell', qty: '2.5' });
  } finally {
    await runControlAction('set-broker-status', { status: 'up' });
  }
  await pressButton(page, 'History');
  await waitForText(page, 'Rejected');
  await capture('order-history', { narrow: true });
  await pressButton(page, 'Sell 2.5 MSFT');
  await waitForText(page, "hasn't confirmed");
  await capture('order-pending');
  await pressButton(page, 'Back');
  await pressButton(page, 'Rejected');
  await waitForText(page, 'Reason');
  await capture('order-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await runControlAction('expire-connection', { account: connection.accountId });
  await expect(user.request('GET', `/connections/${connection.id}/account`)).rejects.toThrow();
  await waitForText(page, 'Your broker link has expired');
  await page.getByRole('tab', { name: 'Alderpoint' }).scrollIntoViewIfNeeded();
  await capture('live-portfolio-expired');
  await openApp('/company/AAPL/trade/live');
  await waitForText(page, 'Your broker link has expired');
  await capture('ticket-live-expired');
});

test('empty and error states', async ({ page, openApp, network, capture }) => {
  const user = await createUser();
  await openApp('/portfolio?mode=live', user);
  await waitForText(page, 'Link a broker.');
  await capture('live-portfolio-empty');
  await network.fail(ACCOUNT_PATH, 503, 'broker_unavailable');
  await linkBroker(user);
  await waitForText(page, "Couldn't load this");
  await capture('live-portfolio-error');
  await pressButton(page, 'History');
  await waitForText(page, 'No orders yet');
  await capture('order-history-empty');
});
