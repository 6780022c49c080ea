import type { PracticeEntry, PracticePortfolio, PracticePosition } from '../api/practice';
import { buildCompany, FRESH } from './builders';

export function buildPracticePosition(overrides: Partial<PracticePosition> = {}): PracticePosition {
  return {
    company: buildCompany(),
    qty: '100',
    averageCost: '181.20',
    marketValue: '21436.00',
    gain: '3316.00',
    gainPct: 18.3,
    ...overrides,
  };
}

export function buildPracticePortfolio(
  overrides: Partial<PracticePortfolio> = {},
): PracticePortfolio {
  return {
    ...FRESH,
    startingCash: '100000.00',
    cash: '81880.00',
    investedValue: '21436.00',
    totalValue: '103316.00',
    gain: '3316.00',
    gainPct: 3.316,
    benchmarkGainPct: 2.5,
    convertedTotal: null,
    averageScore: 86,
    positions: [buildPracticePosition()],
    startedAt: '2026-07-01T20:00:00Z',
    ...overrides,
  };
}

export function buildPracticeEntry(overrides: Partial<PracticeEntry> = {}): PracticeEntry {
  return {
    id: '1',
    company: buildCompany(),
    kind: 'buy',
    qty: '10',
    price: '900.00',
    qtyChange: '10',
    cashChange: '-9000.00',
    session: '2026-07-01',
    executedAt: '2026-07-01T20:00:00Z',
    ...overrides,
  };
}
