import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

test('a subscriber follows a score from Company to its metrics', async ({ page, openApp }) => {
  const subscriber = await getTestLogin('subscriber');
  const { total, value } = await subscriber.request('GET', '/scores/AAPL');
  await openApp('/company/AAPL', subscriber);
  await expect(page.getByRole('img', { name: `Score ${total} out of 100` }).first()).toBeVisible();

  await page.getByRole('button', { name: `Value ${value} out of 100` }).click();
  const factorsScreen = page.getByTestId('factors-screen');
  await expect(factorsScreen.getByText('Earnings yield')).toBeVisible();

  await factorsScreen.getByRole('tab', { name: 'Overview' }).click();
  await expect(factorsScreen.getByText(/counts most today|count equally today/)).toBeVisible();
});

test('a free user opens the track record from Home and reads the chart', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  const { bands } = await user.request('GET', '/stats/bands');
  await openApp('/', user);

  await page.getByRole('button', { name: 'How have high scores done?' }).click();
  const finalValue = bands[0].growth.at(-1).toLocaleString('en-US');
  await expect(page.getByLabel(`80–100, $10,000 became $${finalValue}`)).toBeAttached();

  await page
    .getByRole('img', { name: /^Top 80–100: from \$10,000/ })
    .hover({ position: { x: 1, y: 60 } });
  await page.mouse.down();
  await expect(page.getByTestId('chart-readout')).toContainText('$10,000');
});
