import { screen, waitFor } from '@testing-library/react-native';

import { type BillingService, createBillingService, type Plan } from '../../services/billing';
import { buildAccount } from '../../testing/builders';
import { PREVIOUS_ROUTE, renderComponent, renderScreen, setOnline } from '../../testing/render';
import { failWith, NETWORK_FAILURE, type Responses } from '../../testing/server';
import { PaywallScreen } from './PaywallScreen';
import { PurchaseRecovery } from './PurchaseRecovery';

const PLANS: Plan[] = [
  { productId: 'yearly', period: 'year', price: '79.99', currency: 'USD' },
  { productId: 'monthly', period: 'month', price: '9.99', currency: 'USD' },
];
const PURCHASE = { store: 'app_store', receipt: 'signed' } as const;
const ENTITLEMENT = {
  productId: 'yearly',
  active: true,
  expiresAt: '2027-12-08T23:00:00Z',
  store: 'app_store',
  willRenew: true,
};
const YEARLY_BUTTON = { name: 'Subscribe for $79.99 a year' };

function renderPaywall(billing: Partial<BillingService> = {}, responses: Responses = {}) {
  return renderScreen(PaywallScreen, {
    services: {
      billing: {
        getPlans: async () => PLANS,
        purchase: jest.fn(async () => ({ outcome: 'purchased', purchase: PURCHASE }) as const),
        ...billing,
      },
    },
    responses: { 'POST /entitlements': { items: [ENTITLEMENT] }, ...responses },
  });
}

it('shows the yearly plan with its monthly price and saving', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
  expect(screen.getByText('Save 33%')).toBeOnTheScreen();
  expect(screen.getByText('$6.67 a month, billed yearly')).toBeOnTheScreen();
});

it('buys the selected plan for this account and returns to the content', async () => {
  const { user, server, services, getCurrentRoute } = await renderPaywall();

  await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await user.press(screen.getByRole('button', { name: 'Subscribe for $9.99 a month' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE));
  expect(services.billing.purchase).toHaveBeenCalledWith('monthly', buildAccount().id);
  expect(server.getRequests('POST /entitlements')[0]?.body).toEqual(PURCHASE);
});

it.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the purchase'],
] as const)('explains a %s purchase and submits nothing', async (outcome, title) => {
  const { user, server } = await renderPaywall({ purchase: async () => ({ outcome }) });

  await user.press(await screen.findByRole('button', YEARLY_BUTTON));

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(server.getRequests('POST /entitlements')).toEqual([]);
});

it.each([
  [NETWORK_FAILURE, "We couldn't confirm your purchase yet"],
  [failWith(409, 'purchase_owned_by_another_account'), /belongs to another Fourscore account/],
])('stays open when the server does not grant the purchase (%#)', async (response, text) => {
  const { user } = await renderPaywall({}, { 'POST /entitlements': response });

  await user.press(await screen.findByRole('button', YEARLY_BUTTON));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('reports the production store as unavailable', async () => {
  await renderPaywall(createBillingService());

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('restores a purchase and returns to the content', async () => {
  const { user, getCurrentRoute } = await renderPaywall(
    { restore: async () => [PURCHASE] },
    { 'POST /entitlements/restore': { items: [ENTITLEMENT] } },
  );

  await user.press(screen.getByRole('button', { name: 'Restore' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE));
});

it('says when there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await user.press(screen.getByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('disables buying offline', async () => {
  await renderPaywall();
  await screen.findByRole('button', YEARLY_BUTTON);

  await setOnline(false);

  expect(screen.getByRole('button', YEARLY_BUTTON)).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it("opens the operator's Terms page", async () => {
  const links = { termsUrl: 'https://example.test/terms', privacyUrl: 'https://example.test/p' };
  const { user, getCurrentRoute } = await renderPaywall({}, { 'GET /legal': links });

  await user.press(screen.getByRole('button', { name: 'Terms' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Article', params: { url: links.termsUrl } }),
  );
});

it('shows a subscriber the renewal date and no plans', async () => {
  await renderScreen(PaywallScreen, {
    account: { tier: 'subscriber' },
    responses: { 'GET /entitlements': { items: [ENTITLEMENT] } },
  });

  expect(await screen.findByText('Renews on Dec 8, 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('submits at launch a purchase that the server missed', async () => {
  const { server } = await renderComponent(<PurchaseRecovery />, {
    services: { billing: { getEntitlements: async () => [PURCHASE] } },
    responses: { 'POST /entitlements/restore': { items: [ENTITLEMENT] } },
  });

  await waitFor(() =>
    expect(server.getRequests('POST /entitlements/restore')[0]?.body).toEqual({
      purchases: [PURCHASE],
    }),
  );
});
