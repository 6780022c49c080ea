import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('Home leads through the calendar to the earnings of a favorite', async ({ page, openApp }) => {
  const user = await createUser();
  await user.request('PUT', '/favorites/AAPL', {});
  const { history } = await user.request('GET', '/earnings/AAPL');
  await openApp('/', user);
  await expect(page.getByRole('button', { name: /^AAPL earnings, / })).toBeVisible();

  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: /^AAPL, Apple.*EPS est\./ }).click();
  await page.getByRole('button', { name: /^Show all/ }).click();

  await expect(page.getByLabel(/: expected .*, actual /)).toHaveCount(history.length);
});
