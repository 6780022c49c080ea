import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser, type User } from '../support/users';

async function createFollower(ticker: string): Promise<User> {
  const user = await createUser();
  await user.request('PUT', `/favorites/${ticker}`, {});
  return user;
}

async function getPriceText(user: User, ticker: string): Promise<string> {
  const { lastPrice } = await user.request('GET', `/companies/${ticker}`);
  return lastPrice.toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

test('acceptance 11: offline, a cached company shows "as of" and Trade is disabled', async ({
  page,
  openApp,
  network,
}) => {
  const user = await createFollower('MSFT');
  const row = page.getByRole('button', { name: /Microsoft/ }).first();
  const chart = page.getByRole('img', { name: /^MSFT price: from/ });
  await openApp('/', user);
  await row.click();
  await expect(chart).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await network.goOffline();
  await row.click();

  await expect(page.getByTestId('company-price')).toHaveText(await getPriceText(user, 'MSFT'));
  await expect(page.getByTestId('company-price-time')).toHaveText(/^As of /);
  await expect(chart).toBeVisible();
  await expect(page.getByRole('button', { name: 'Trade', exact: true })).toBeDisabled();
  await expect(page.getByText("You're offline.", { exact: true })).toBeVisible();
});

test("the tapped row's price is on screen before the company has loaded", async ({
  page,
  openApp,
  network,
}) => {
  const user = await createFollower('MSFT');
  await network.hold(/^\/companies\/MSFT/);
  await openApp('/', user);

  await page
    .getByRole('button', { name: /Microsoft/ })
    .first()
    .click();

  await expect(page.getByTestId('company-price')).toHaveText(await getPriceText(user, 'MSFT'));
});

test('a new quote arrives without a reload', async ({ page, openApp }) => {
  const user = await createUser();
  const { lastPrice } = await user.request('GET', '/companies/KO');
  const newPrice = (lastPrice + 1.25).toFixed(2);
  await openApp('/company/KO', user);
  await expect(page.getByTestId('company-price')).toHaveText(`$${lastPrice.toFixed(2)}`);

  await runControlAction('set-price', { ticker: 'KO', price: newPrice });

  await expect(page.getByTestId('company-price')).toHaveText(`$${newPrice}`);
});

test('a press on the chart reads a past price until it is released', async ({ page, openApp }) => {
  await openApp('/company/MSFT', await createUser());
  const caption = page.getByTestId('company-price-time');

  await page.getByRole('img', { name: /^MSFT price: from/ }).hover();
  await page.mouse.down();
  await expect(caption).toHaveText(/^\w{3} \d+, \d{4}$/);
  await page.mouse.up();

  await expect(caption).toHaveText(/^At close/);
});

test('a tab scrolls to its section under the collapsed header', async ({ page, openApp }) => {
  // A former ticker in a link opens the renamed company.
  await openApp('/company/FB', await createUser());
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  const tab = page.getByRole('tab', { name: 'About' });

  await tab.click();

  await expect(page.getByText('Market cap')).toBeInViewport();
  await expect(tab).toBeInViewport();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('collapsed-price')).toContainText('META');
});
