import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { DeviceEventEmitter } from 'react-native';

import { TAB_ROLE } from '../../components/Touchable';
import { buildConnection, buildLiveAccount } from '../../testing/brokerBuilders';
import { buildCompanyDetail } from '../../testing/builders';
import { pressButton, renderTicket, reviewOrder } from '../../testing/orderTicket';
import { setOnline } from '../../testing/render';
import { failWith } from '../../testing/server';

function emitKeyboardEvent(name: string) {
  return act(async () =>
    DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 500, height: 344 } }),
  );
}

describe('practice', () => {
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('a buy is sent only after confirmation, and ends in a receipt', async () => {
    const { user, server } = await renderTicket('practice');
    await reviewOrder(user, '10');
    expect(server.getRequests('POST /practice/trades')).toEqual([]);

    await pressButton(user, 'Confirm practice buy');

    expect(await screen.findByText('Bought 10 shares')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('shows the estimated cost and the cash after the trade', async () => {
    const { user } = await renderTicket('practice');

    await user.paste(await screen.findByLabelText('Quantity'), '10');

    expect(await screen.findByLabelText('Cash after trade: $98,500.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated cost: $1,500.00')).toBeOnTheScreen();
  });

  test('a buy above the cash is blocked', async () => {
    const { user } = await renderTicket('practice', {
      'GET /practice': { cash: '1000.00', positions: [] },
    });
    await screen.findByLabelText('Cash available: $1,000.00');

    await reviewOrder(user, '14');

    expect(screen.getByText('Insufficient cash')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm practice buy')).toBeNull();
  });

  test('a German phone sends 1,5 as 1.5', async () => {
    const [locale] = getLocales();
    jest
      .mocked(getLocales)
      .mockReturnValueOnce([{ ...locale, decimalSeparator: ',', digitGroupingSeparator: '.' }]);
    const { user, server } = await renderTicket('practice');

    await reviewOrder(user, '1,5');
    await pressButton(user, 'Confirm practice buy');

    await screen.findByText('Done');
    expect(server.getRequests('POST /practice/trades')[0].body).toMatchObject({ qty: '1.5' });
  });

  test.each([
    ['10', 'Estimated cost $1,500.00', 1],
    ['1000', 'Insufficient cash', 2],
  ])(
    'with the keyboard open, quantity %s puts "%s" in the footer',
    async (qtyText, expectedText, expectedCount) => {
      const { user } = await renderTicket('practice');
      await screen.findByLabelText('Cash available: $100,000.00');
      await user.paste(screen.getByLabelText('Quantity'), qtyText);

      await emitKeyboardEvent('keyboardDidShow');

      expect(screen.getAllByText(expectedText)).toHaveLength(expectedCount);
    },
  );

  test('review is disabled offline', async () => {
    await renderTicket('practice');
    await screen.findByLabelText('Cash available: $100,000.00');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Review order' })).toBeDisabled();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });

  test('a delisted company has no form', async () => {
    await renderTicket('practice', {
      'GET /companies/AAPL': buildCompanyDetail({ delistedOn: '2026-11-02' }),
    });

    expect(await screen.findByText("AAPL can't be traded")).toBeOnTheScreen();
  });
});

describe('live', () => {
  test('a limit order without a price is blocked', async () => {
    const { user } = await renderTicket('live');
    await user.press(await screen.findByRole(TAB_ROLE, { name: 'Limit' }));

    await reviewOrder(user, '10');

    expect(screen.getByText('Enter a limit price')).toBeOnTheScreen();
    expect(screen.queryByText('Place real order')).toBeNull();
  });

  test('an order goes to the chosen account and opens its status', async () => {
    const secondConnection = buildConnection({ id: 'connection-2', brokerName: 'Brightwick' });
    const { user, server, getCurrentRoute } = await renderTicket('live', {
      'GET /connections': { items: [buildConnection(), secondConnection] },
      'GET /connections/connection-2/account': buildLiveAccount(),
    });
    await pressButton(user, /^Account:/);
    await user.press(screen.getByRole('radio', { name: /Brightwick/ }));

    await reviewOrder(user, '2.5');
    await pressButton(user, 'Place real order');

    await waitFor(() => expect(getCurrentRoute().name).toBe('OrderStatus'));
    expect(server.getRequests('POST /orders')[0].body).toEqual({
      connectionId: 'connection-2',
      ticker: 'AAPL',
      side: 'buy',
      type: 'market',
      qty: '2.5',
      limitPrice: null,
      confirmed: true,
    });
  });

  test('an expired connection prompts a relink and keeps the draft', async () => {
    const { user, server } = await renderTicket('live');
    await reviewOrder(user, '10');
    server.setResponses({
      'POST /orders': failWith(401, 'broker_connection_expired'),
      'GET /connections': { items: [buildConnection({ status: 'expired' })] },
    });

    await pressButton(user, 'Place real order');

    expect(await screen.findByText('Relink Alderpoint Securities')).toBeOnTheScreen();
    expect(screen.queryByText('Review order')).toBeNull();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
  });

  test('without a connection the ticket leads to Link broker', async () => {
    const { user, getCurrentRoute } = await renderTicket('live', {
      'GET /connections': { items: [] },
    });

    await pressButton(user, 'Choose a broker');

    expect(getCurrentRoute().name).toBe('LinkBroker');
  });
});
