import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from './client';
import { useApi } from './SessionProvider';

export type CompanySummary = Schemas['CompanySummary'];
export type CompanyDetail = Schemas['CompanyDetail'];
export type PriceRange = Schemas['PriceHistory']['range'];

/** The response fields under which a company summary can be nested. */
const CONTAINER_FIELDS = ['pages', 'items', 'positions', 'peers', 'companies', 'company'];

export function useCompanyQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['companies', 'detail', ticker],
    queryFn: ({ signal }) => api.get('/companies/{ticker}', { path: { ticker }, signal }),
  });
}

/** Keeps the previous range's points while the next range loads, so that the chart can morph. */
export function usePriceHistoryQuery(ticker: string, range: PriceRange) {
  const api = useApi();
  return useQuery({
    queryKey: ['companies', 'prices', ticker, range],
    queryFn: ({ signal }) =>
      api.get('/companies/{ticker}/prices', { path: { ticker }, query: { range }, signal }),
    placeholderData: (previous) => (previous?.ticker === ticker ? previous : undefined),
  });
}

/** Disabled while `text` is empty. Keeps the previous results while the next ones load. */
export function useCompanySearchQuery(text: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['companies', 'search', text],
    queryFn: ({ signal }) => api.get('/companies', { query: { q: text }, signal }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}

function collectCompanies(value: unknown): CompanySummary[] {
  if (Array.isArray(value)) return value.flatMap(collectCompanies);
  if (typeof value !== 'object' || value === null) return [];
  if ('ticker' in value && 'name' in value && 'lastPrice' in value)
    return [value as CompanySummary];
  return CONTAINER_FIELDS.flatMap((field) =>
    collectCompanies((value as Record<string, unknown>)[field]),
  );
}

/** The most recently fetched summary of every company in any cached response, by ticker. */
export function getCachedCompanies(queryClient: QueryClient): Map<string, CompanySummary> {
  const companies = queryClient
    .getQueryCache()
    .getAll()
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap((query) => collectCompanies(query.state.data));
  return new Map(companies.map((company) => [company.ticker, company]));
}

/** The company's detail once loaded, and until then the summary from the row that was tapped. */
export function useCompanySummary(ticker: string): CompanySummary | undefined {
  const queryClient = useQueryClient();
  const { data } = useCompanyQuery(ticker);
  return useMemo(
    () => data ?? getCachedCompanies(queryClient).get(ticker),
    [data, queryClient, ticker],
  );
}
