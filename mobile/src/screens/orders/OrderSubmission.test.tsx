import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildOrder } from '../../testing/brokerBuilders';
import { buildCompanyDetail, NOW } from '../../testing/builders';
import { pressButton, renderTicket, reviewOrder } from '../../testing/orderTicket';
import { PREVIOUS_ROUTE } from '../../testing/render';
import { failWith, NETWORK_FAILURE, PENDING } from '../../testing/server';
import { storedItems } from '../../testing/storage';

const DAY_MS = 24 * 60 * 60 * 1000;

function listKeys(requests: { headers: Record<string, unknown> }[]) {
  return requests.map(({ headers }) => headers['idempotency-key']);
}

async function placeOrder(user) {
  await reviewOrder(user, '10');
  await pressButton(user, 'Place real order');
}

async function renderLostOrder(services?) {
  const result = await renderTicket(
    'live',
    {
      'POST /orders': NETWORK_FAILURE,
      'GET /companies/MSFT': buildCompanyDetail({ ticker: 'MSFT', lastPrice: 150 }),
    },
    services,
  );
  await placeOrder(result.user);
  await screen.findByText(/won't be placed twice/);
  const ticketRoute = result.getCurrentRoute().name;

  async function placeOrderInNewTicket(ticker = 'AAPL') {
    await act(async () =>
      result.navigation.dispatch(StackActions.replace(ticketRoute, { ticker, mode: 'live' })),
    );
    await placeOrder(result.user);
  }

  const getKeys = () => listKeys(result.server.getRequests('POST /orders'));
  return { ...result, placeOrderInNewTicket, getKeys };
}

describe('idempotency keys', () => {
  test('a lost response keeps the idempotency key, even through a second review', async () => {
    const { user, server } = await renderTicket('live', { 'POST /orders': NETWORK_FAILURE });
    await reviewOrder(user, '10');
    await pressButton(user, 'Place real order');
    await screen.findByText(/won't be placed twice/);

    await pressButton(user, 'Edit order');
    await pressButton(user, 'Review order');
    await pressButton(user, 'Place real order');

    await screen.findByText(/won't be placed twice/);
    const keys = listKeys(server.getRequests('POST /orders'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('a refused request gets a new idempotency key', async () => {
    const { user, server } = await renderTicket('live', {
      'POST /orders': failWith(429, 'rate_limited'),
    });
    await reviewOrder(user, '10');
    await pressButton(user, 'Place real order');
    await screen.findByText(/Too many tries/);

    await pressButton(user, 'Place real order');

    await screen.findByText(/Too many tries/);
    expect(new Set(listKeys(server.getRequests('POST /orders'))).size).toBe(2);
  });

  test('the same order in a new ticket reuses an unresolved key', async () => {
    const { placeOrderInNewTicket, getKeys } = await renderLostOrder();

    await placeOrderInNewTicket();

    expect(getKeys()).toEqual([expect.any(String), getKeys()[0]]);
  });

  test('an unresolved key is stored for the next start', async () => {
    const { getKeys } = await renderLostOrder();

    await waitFor(() => expect(storedItems.get('query-cache')).toContain(getKeys()[0]));
  });

  test('equal terms for another ticker get a new key', async () => {
    const { placeOrderInNewTicket, getKeys } = await renderLostOrder();

    await placeOrderInNewTicket('MSFT');

    expect(new Set(getKeys()).size).toBe(2);
  });

  test('an unresolved key expires after a day', async () => {
    let now = NOW;
    const { placeOrderInNewTicket, getKeys } = await renderLostOrder({ clock: { now: () => now } });
    now = new Date(NOW.getTime() + DAY_MS);

    await placeOrderInNewTicket();

    expect(new Set(getKeys()).size).toBe(2);
  });

  test('a 429 for the retry keeps the key', async () => {
    const { user, server, getKeys } = await renderLostOrder();
    server.setResponses({ 'POST /orders': failWith(429, 'rate_limited') });
    await pressButton(user, 'Place real order');
    await screen.findByText(/Too many tries/);

    await pressButton(user, 'Place real order');

    expect(getKeys()).toEqual(Array(3).fill(getKeys()[0]));
  });

  test('the same order after a success gets a new key', async () => {
    const { user, server, getCurrentRoute, placeOrderInNewTicket, getKeys } =
      await renderLostOrder();
    server.setResponses({ 'POST /orders': buildOrder() });
    await pressButton(user, 'Place real order');
    await waitFor(() => expect(getCurrentRoute().name).toBe('OrderStatus'));

    await placeOrderInNewTicket();

    expect(getKeys()).toHaveLength(3);
    expect(getKeys()[2]).not.toBe(getKeys()[0]);
  });
});

test('two taps on Confirm before a render send one request', async () => {
  const { user, server } = await renderTicket('live', { 'POST /orders': PENDING });
  await reviewOrder(user, '10');
  const confirmButton = await screen.findByRole('button', { name: 'Place real order' });

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  expect(server.getRequests('POST /orders')).toHaveLength(1);
});

describe('an unknown outcome', () => {
  test('is announced to the screen reader', async () => {
    await renderLostOrder();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining("won't be placed twice"),
    );
  });

  test('links to the order history', async () => {
    const { user, getCurrentRoute } = await renderLostOrder();

    await user.press(screen.getByText('History'));

    expect(getCurrentRoute().name).toBe('OrderHistory');
  });
});

describe('a screen pushed over the ticket', () => {
  test('hides the review', async () => {
    const { user, navigation } = await renderTicket('live');
    await reviewOrder(user, '10');
    await screen.findByText('Place real order');

    await act(async () => navigation.navigate('Company', { ticker: 'MSFT' }));

    expect(screen.queryByText('Place real order', { includeHiddenElements: true })).toBeNull();
  });

  test("is not replaced by the order's status", async () => {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    const { user, navigation } = await renderTicket('live', { 'POST /orders': response });
    await placeOrder(user);
    await act(async () => navigation.navigate('Company', { ticker: 'MSFT' }));

    await act(async () => resolveResponse(buildOrder()));

    await waitFor(() =>
      expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
        PREVIOUS_ROUTE,
        'OrderStatus',
        'Company',
      ]),
    );
  });
});
