import { runControlAction } from '../support/control';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const TITLES_BY_OUTCOME = {
  cancelled: 'Purchase cancelled',
  refused: 'The store declined the purchase',
  pending: 'Waiting for approval',
};

test('paywall', async ({ page, openApp, capture, network }) => {
  const user = await createUser();
  const subscribeButton = page.getByRole('button', { name: /^Subscribe for/ });
  const plansRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/stores/plans', (route) => resolve(() => route.abort()), { times: 1 });
  });
  await openApp('/plus', user);
  const failPlansRequest = await plansRoute;
  await capture('paywall-loading');

  await failPlansRequest();
  await expect(page.getByText('The store is unavailable')).toBeVisible();
  await capture('paywall-unavailable');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(subscribeButton).toBeVisible();
  await capture('paywall', { narrow: true });

  await network.goOffline();
  await capture('paywall-offline');
  await network.goOnline();

  for (const [outcome, title] of Object.entries(TITLES_BY_OUTCOME)) {
    await runControlAction('set-purchase-outcome', { email: user.email, outcome });
    await subscribeButton.click();
    await expect(page.getByText(title)).toBeVisible();
    await capture(`paywall-${outcome}`, { narrow: outcome === 'refused' });
  }

  await runControlAction('approve-subscription', { email: user.email });
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  await capture('paywall-subscribed');
});
