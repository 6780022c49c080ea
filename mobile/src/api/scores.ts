import { useQuery } from '@tanstack/react-query';

import type { Schemas } from './client';
import { useApi } from './SessionProvider';

export type CompanyScore = Schemas['CompanyScore'];
export type Factor = Schemas['Factor'];
export type FactorBreakdown = Schemas['FactorBreakdown'];
export type FactorDetail = Schemas['FactorDetail'];
export type MetricDetail = Schemas['MetricDetail'];
export type BandStatistics = Schemas['BandStatistics'];
export type BandRecord = Schemas['BandRecord'];
export type PortfolioRecord = Schemas['PortfolioRecord'];

/** The sub-scores and weights are absent for a free user. */
export function useScoreQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['scores', ticker],
    queryFn: ({ signal }) => api.get('/scores/{ticker}', { path: { ticker }, signal }),
    meta: { isPaid: true },
  });
}

export function useScoreHistoryQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['scores', ticker, 'history'],
    queryFn: ({ signal }) => api.get('/scores/{ticker}/history', { path: { ticker }, signal }),
  });
}

/** Keyed under `rankings`, which the server announces whenever prices or scores change. */
export function usePeersQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rankings', 'peers', ticker],
    queryFn: ({ signal }) => api.get('/scores/{ticker}/peers', { path: { ticker }, signal }),
  });
}

/** The server returns 403 for a free user, and 404 for a company without a score. */
export function useFactorsQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['scores', ticker, 'factors'],
    queryFn: ({ signal }) => api.get('/scores/{ticker}/factors', { path: { ticker }, signal }),
    meta: { isPaid: true },
  });
}

/** The server returns 404 until the first backtest has run. */
export function useBandStatisticsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['stats', 'bands'],
    queryFn: ({ signal }) => api.get('/stats/bands', { signal }),
  });
}
