import type { Connection, LiveAccount } from '../api/connections';
import type { OrderDetail } from '../api/orders';
import { buildCompany } from './builders';

const TIMESTAMP = '2026-12-08T20:00:00Z';

export function buildConnection(overrides: Partial<Connection> = {}): Connection {
  return {
    id: 'connection-1',
    broker: 'alderpoint',
    brokerName: 'Alderpoint Securities',
    accountId: 'A12345678',
    status: 'active',
    ...overrides,
  };
}

export function buildLiveAccount(overrides: Partial<LiveAccount> = {}): LiveAccount {
  return {
    cash: '25000.00',
    buyingPower: '25000.00',
    totalValue: '26500.00',
    convertedTotal: null,
    asOf: TIMESTAMP,
    positions: [
      {
        ticker: 'AAPL',
        company: buildCompany(),
        qty: '10',
        averageCost: '120.00',
        marketValue: '1500.00',
        gain: '300.00',
        gainPct: 25,
      },
    ],
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  const noFill = { filledQty: '0', averageFillPrice: null };
  return {
    id: 'order-1',
    connectionId: 'connection-1',
    connection: buildConnection(),
    ticker: 'AAPL',
    company: buildCompany(),
    side: 'buy',
    type: 'limit',
    qty: '10',
    limitPrice: '150.00',
    state: 'submitted',
    ...noFill,
    brokerOrderId: 'B-1',
    reason: null,
    cancelRequestedAt: null,
    createdAt: TIMESTAMP,
    timeline: [
      { state: 'pending', ...noFill, recordedAt: TIMESTAMP },
      { state: 'submitted', ...noFill, recordedAt: TIMESTAMP },
    ],
    ...overrides,
  };
}
