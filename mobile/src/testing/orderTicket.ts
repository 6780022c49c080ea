import { screen, type userEvent } from '@testing-library/react-native';

import { OrderTicketScreen } from '../screens/orders/OrderTicketScreen';
import { buildConnection, buildLiveAccount, buildOrder } from './brokerBuilders';
import { buildCompanyDetail } from './builders';
import { renderScreen } from './render';
import type { Responses } from './server';
import type { ServiceOverrides } from './services';

type User = ReturnType<typeof userEvent.setup>;

const TRADE = {
  id: '1',
  ticker: 'AAPL',
  side: 'buy',
  qty: '10',
  price: '150.00',
  amount: '1500.00',
  executedAt: '2026-12-08T23:00:00Z',
};

export function renderTicket(
  mode: 'practice' | 'live',
  responses: Responses = {},
  services?: ServiceOverrides,
) {
  return renderScreen(OrderTicketScreen, {
    params: { ticker: 'AAPL', mode },
    services,
    responses: {
      'GET /companies/AAPL': buildCompanyDetail({ lastPrice: 150 }),
      'GET /practice': { cash: '100000.00', positions: [] },
      'POST /practice/trades': TRADE,
      'GET /connections': { items: [buildConnection()] },
      'GET /connections/connection-1/account': buildLiveAccount(),
      'POST /orders': buildOrder(),
      ...responses,
    },
  });
}

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function reviewOrder(user: User, qtyText: string) {
  await user.paste(await screen.findByLabelText('Quantity'), qtyText);
  await pressButton(user, 'Review order');
}
