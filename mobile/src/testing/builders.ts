import type { Account } from '../api/account';
import type { Schemas } from '../api/client';
import type { CompanyDetail, CompanySummary } from '../api/companies';
import type { Favorite, FavoriteList } from '../api/favorites';

/** Two hours after the close on Tuesday, 2026-12-08. */
export const NOW = new Date('2026-12-08T23:00:00Z');
export const FRESH = { asOf: '2026-12-08', isStale: false };

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'ada@example.test',
    displayName: 'Ada',
    country: 'US',
    currency: 'USD',
    experience: 'beginner',
    role: 'user',
    tier: 'free',
    createdAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<CompanySummary> = {}): CompanySummary {
  return {
    ticker: 'AAPL',
    name: 'Apple Inc.',
    exchange: 'NASDAQ',
    sector: 'Technology',
    logoUrl: null,
    lastPrice: 214.36,
    changePct: 1.42,
    score: 86,
    updatedAt: '2026-12-08T21:00:00Z',
    ...overrides,
  };
}

export function buildCompanyDetail(overrides: Partial<CompanyDetail> = {}): CompanyDetail {
  return {
    ...buildCompany(),
    ...FRESH,
    industry: 'Consumer Electronics',
    description: 'Apple designs phones and computers.',
    delistedOn: null,
    previousClose: 211.36,
    marketCap: 182.4e9,
    priceEarningsRatio: 34.9,
    yearLow: 141,
    yearHigh: 219,
    isClosingPrice: true,
    ...overrides,
  };
}

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return {
    company: buildCompany(),
    sparkline: [200, 205, 214.36],
    alerts: { score: false, target: false, news: false, analyst: false, earnings: false },
    createdAt: '2026-11-02T12:00:00Z',
    ...overrides,
  };
}

export function buildFavoriteList(
  items: Favorite[] = [],
  overrides: Partial<FavoriteList> = {},
): FavoriteList {
  return { items, alertLimit: 5, ...FRESH, ...overrides };
}

export function buildMarketStatus(overrides: Partial<Schemas['MarketStatus']> = {}) {
  return { isOpen: false, source: 'Test feed', isSimulated: false, ...FRESH, ...overrides };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor, ...FRESH };
}
