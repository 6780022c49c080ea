import { expect, test } from '../support/fixtures';
import { createUser, getTestLogin } from '../support/users';

test('a subscriber reads the implied price and follows it to the measured accuracy', async ({
  page,
  openApp,
}) => {
  const user = await getTestLogin('subscriber');
  const { basePrice, expectedChangePct } = await user.request('GET', '/targets/AAPL');
  const { network } = await user.request('GET', '/stats/targets');
  const impliedPrice = basePrice * (1 + expectedChangePct / 100);

  await openApp('/company/AAPL', user);
  await expect(page.getByTestId('implied-price')).toHaveText(
    impliedPrice.toLocaleString('en-US', { style: 'currency', currency: 'USD' }),
  );
  await page.getByRole('button', { name: 'How accurate is the smart target?' }).click();

  await expect(
    page.getByText(`The range held ${network.rangeCoveragePct.toFixed(0)}% of the time`),
  ).toBeVisible();
});

test('a free user reads the accuracy of the smart target', async ({ page, openApp }) => {
  await openApp('/methodology', await createUser());

  await page.getByRole('tab', { name: 'Smart target' }).click();

  await expect(page.getByText(/^The average miss was \d+\.\d%$/)).toBeVisible();
  await expect(page.getByText(/made-up prices/)).toBeVisible();
});
