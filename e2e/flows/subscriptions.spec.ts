import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const FACTOR_LOCK = { name: /^See why it scores \d+\. Locked/ };
const TARGET_LOCK = { name: /(target|forecast).*Locked/i };
const SUBSCRIBE_BUTTON = { name: 'Subscribe for $79.99 a year' };

test('acceptance 3: factor detail and the smart target are locked and open the Paywall', async ({
  page,
  openApp,
}) => {
  await openApp('/company/AAPL', await createUser());

  for (const lock of [FACTOR_LOCK, TARGET_LOCK]) {
    await page.getByRole('button', lock).click();
    await expect(page.getByRole('button', SUBSCRIBE_BUTTON)).toBeVisible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }

  await expect(page.getByTestId('implied-price')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Quality \d+/ })).toHaveCount(0);
});

test('acceptance 4: a purchase shows the four factors and the implied price', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  await openApp('/company/AAPL', user);

  await page.getByRole('button', FACTOR_LOCK).click();
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();

  await expect(page.getByTestId('paywall-screen')).toBeHidden();
  const score = await user.request('GET', '/scores/AAPL');
  for (const factor of ['Quality', 'Value', 'Growth', 'Momentum']) {
    const name = `${factor} ${score[factor.toLowerCase()]} out of 100`;
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  const { basePrice, expectedChangePct } = await user.request('GET', '/targets/AAPL');
  const impliedPrice = basePrice * (1 + expectedChangePct / 100);
  await expect(page.getByTestId('implied-price')).toHaveText(
    impliedPrice.toLocaleString('en-US', { style: 'currency', currency: 'USD' }),
  );
});

test('a pending purchase unlocks on approval, and a refund locks again', async ({
  page,
  openApp,
}) => {
  const user = await createUser();
  await runControlAction('set-purchase-outcome', { email: user.email, outcome: 'pending' });
  await openApp('/company/AAPL', user);
  await page.getByRole('button', FACTOR_LOCK).click();
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await runControlAction('approve-subscription', { email: user.email });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('implied-price')).toBeVisible();

  await runControlAction('refund-subscription', { email: user.email });
  await expect(page.getByRole('button', FACTOR_LOCK)).toBeVisible();
  await expect(page.getByTestId('implied-price')).toHaveCount(0);
});
