import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('Company leads to the analysts and their filtered actions', async ({ page, openApp }) => {
  const user = await createUser();
  const { targetMean } = await user.request('GET', '/analyst/AAPL');
  await openApp('/company/AAPL', user);

  await page.getByRole('button', { name: 'Target history and every firm' }).click();

  const screen = page.getByTestId('analysts-screen');
  await expect(screen.getByText(`$${targetMean.toFixed(2)}`, { exact: true })).toBeVisible();
  await expect(screen.getByRole('img', { name: /^Ratings by month/ })).toBeVisible();

  await screen.getByRole('tab', { name: 'Upgrades' }).click();

  await expect(screen.getByText(/^Upgraded to/).first()).toBeVisible();
  await expect(screen.getByText(/^Kept at/)).toHaveCount(0);
});
