import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const TICKER = 'KO';

function buy(user, qty) {
  return user.request('POST', '/practice/trades', { ticker: TICKER, side: 'buy', qty });
}

test('acceptance 5: buying 10 shares at $150 leaves $98,500', async ({ page, openApp }) => {
  await runControlAction('set-price', { ticker: TICKER, price: 150 });
  await openApp(`/company/${TICKER}`, await createUser());

  await page.getByRole('button', { name: 'Practice trade' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('10');
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('button', { name: 'Confirm practice buy' }).click();
  await page.getByRole('button', { name: 'View portfolio' }).click();

  await expect(page.getByLabel('Cash: $98,500.00', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: `${TICKER}, 10 shares` })).toBeVisible();
});

test('acceptance 6: a $2,000 buy with $1,000 of cash is blocked', async ({ page, openApp }) => {
  await runControlAction('set-price', { ticker: TICKER, price: 100 });
  const user = await createUser();
  await buy(user, '990');
  await openApp(`/company/${TICKER}/trade/practice`, user);

  await page.getByRole('textbox', { name: 'Quantity' }).fill('20');
  await page.getByRole('button', { name: 'Review order' }).click();

  await expect(page.getByRole('alert')).toContainText('Insufficient cash');
  await expect(page.getByRole('button', { name: 'Confirm practice buy' })).toBeHidden();
});

test('acceptance 7: a confirmed reset restores $100,000', async ({ page, openApp }) => {
  const user = await createUser();
  await buy(user, '5');
  await openApp('/portfolio', user);

  await page.getByRole('button', { name: 'Reset practice account' }).click();
  await page.getByRole('button', { name: 'Reset', exact: true }).click();

  await expect(page.getByLabel('Cash: $100,000.00')).toBeVisible();
  await expect(page.getByText('No positions yet')).toBeVisible();
});
