import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Schemas } from './client';
import { usePagedQuery } from './paging';
import { useApi } from './SessionProvider';

export type AnalystSummary = Schemas['AnalystSummary'];
export type AnalystHistory = Schemas['AnalystHistory'];
export type AnalystAction = Schemas['AnalystActionItem'];
export type AnalystActionType = AnalystAction['action'];
export type RatingMonth = Schemas['RatingMonth'];
export type TargetRecord = Schemas['TargetRecord'];

export function useAnalystSummaryQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['analysts', ticker],
    queryFn: ({ signal }) => api.get('/analyst/{ticker}', { path: { ticker }, signal }),
  });
}

export function useAnalystHistoryQuery(ticker: string, range: AnalystHistory['range']) {
  const api = useApi();
  return useQuery({
    queryKey: ['analysts', ticker, 'history', range],
    queryFn: ({ signal }) =>
      api.get('/analyst/{ticker}/history', { path: { ticker }, query: { range }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useAnalystActionsQuery(ticker: string, action: AnalystActionType | undefined) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['analysts', ticker, 'actions', { action }],
    fetchPage: (cursor, signal) =>
      api.get('/analyst/{ticker}/actions', { path: { ticker }, query: { action, cursor }, signal }),
  });
}
