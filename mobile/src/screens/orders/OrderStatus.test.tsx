import { screen } from '@testing-library/react-native';

import type { OrderDetail } from '../../api/orders';
import { TAB_ROLE } from '../../components/Touchable';
import { buildOrder } from '../../testing/brokerBuilders';
import { buildPage } from '../../testing/builders';
import { emitChange, renderScreen, setOnline } from '../../testing/render';
import type { RecordedRequest } from '../../testing/server';
import { OrderHistoryScreen } from './OrderHistoryScreen';
import { OrderStatusScreen } from './OrderStatusScreen';

function renderStatus(overrides: Partial<OrderDetail> = {}) {
  return renderScreen(OrderStatusScreen, {
    params: { orderId: 'order-1' },
    responses: { 'GET /orders/order-1': buildOrder(overrides) },
  });
}

test('a live update shows the fill with its exact average price', async () => {
  const { server } = await renderStatus();
  await screen.findByRole('heading', { name: 'Submitted' });
  const fill = { state: 'filled', filledQty: '10', averageFillPrice: '149.997' } as const;
  server.setResponses({ 'GET /orders/order-1': buildOrder(fill) });

  await emitChange('orders');

  expect(await screen.findByLabelText('Average price: $149.997')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel order')).toBeNull();
});

test("a rejected order shows the broker's reason", async () => {
  await renderStatus({ state: 'rejected', reason: 'Trading is halted.' });

  expect(await screen.findByText('Trading is halted.')).toBeOnTheScreen();
});

test('a pending order tells the user not to place it again', async () => {
  await renderStatus({ state: 'pending', brokerOrderId: null });

  expect(await screen.findByText(/don't place it again/)).toBeOnTheScreen();
});

test('a cancellation is shown as a request until the broker confirms', async () => {
  const { user, server } = await renderStatus();
  await user.press(await screen.findByRole('button', { name: 'Cancel order' }));
  const order = buildOrder({ cancelRequestedAt: '2026-12-08T23:00:00Z' });
  server.setResponses({ 'POST /orders/order-1/cancel': order, 'GET /orders/order-1': order });

  await user.press(screen.getByRole('button', { name: 'Request cancellation' }));

  expect(await screen.findByText('Cancellation requested')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
});

test('cancel is disabled offline', async () => {
  await renderStatus();
  await screen.findByText('Cancel order');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});

test('the history filters by status', async () => {
  const { user } = await renderScreen(OrderHistoryScreen, {
    responses: {
      'GET /orders': ({ query }: RecordedRequest) =>
        buildPage(query.status === 'closed' ? [] : [buildOrder()]),
    },
  });
  await screen.findByText('Buy 10 AAPL');

  await user.press(screen.getByRole(TAB_ROLE, { name: 'Closed' }));

  expect(await screen.findByText('No closed orders')).toBeOnTheScreen();
});
