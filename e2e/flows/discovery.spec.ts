import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const APPLE_ROW = { name: /^AAPL, Apple.*Score/ };

test('acceptance 2: searching "AAP" opens a scored company, and its star adds it to Home', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  const { total } = await user.request('GET', '/scores/AAP');
  await openApp('/', user);

  await page.getByRole('button', { name: 'Search companies' }).click();
  await page.getByRole('searchbox').fill('AAP');
  await page.getByRole('heading', { name: 'Companies', exact: true }).waitFor();
  await page.getByRole('button', { name: /^AAP, / }).click();
  await expect(
    page.getByRole('img', { name: `Score ${total} out of 100` }).filter({ hasText: 'out of 100' }),
  ).toBeVisible();
  await page.getByRole('button', { name: /to favourites/ }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  expect(total).toBeGreaterThanOrEqual(0);
  expect(total).toBeLessThanOrEqual(100);
  await expect(page.getByText('Add companies to follow')).toBeHidden();
  await expect(
    page.getByRole('button', { name: new RegExp(`^AAP, .*Score ${total} `) }),
  ).toBeVisible();
});

test("a tapped row's price shows on Company before the server answers", async ({
  page,
  openApp,
  network,
}) => {
  const user = await createUser();
  await user.request('PUT', '/favorites/AAPL', {});
  await openApp('/', user);
  const row = page.getByRole('button', APPLE_ROW);
  const rowPrice = await row.getByText(/^\$/).innerText();
  await network.hold(/^\/companies\/AAPL/);

  await row.click();

  await expect(page.getByTestId('company-price')).toHaveText(rowPrice);
});

test('an opened result becomes a recent search and can be found offline', async ({
  page,
  openApp,
  network,
}) => {
  await openApp('/search', await createUser());
  await page.getByRole('searchbox').fill('apple');
  await page.getByRole('heading', { name: 'Companies', exact: true }).waitFor();
  await page.getByRole('button', APPLE_ROW).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('button', { name: 'Recent search: AAPL' })).toBeVisible();

  await network.goOffline();
  await page.getByRole('searchbox').fill('aapl');

  await expect(page.getByRole('heading', { name: 'Saved on this phone' })).toBeVisible();
  await expect(page.getByRole('button', APPLE_ROW)).toBeVisible();
});
