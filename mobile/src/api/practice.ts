import { useMutation, useQuery } from '@tanstack/react-query';

import type { Schemas } from './client';
import { usePagedQuery } from './paging';
import { useInvalidate } from './refresh';
import { useApi } from './SessionProvider';

export type PracticePortfolio = Schemas['PracticePortfolio'];
export type PracticePosition = Schemas['PracticePositionItem'];
export type PracticeEntry = Schemas['PracticeEntryItem'];
export type PracticeTrade = Schemas['PracticeTrade'];

type PracticeTradeVariables = Schemas['PracticeTradeRequest'] & { idempotencyKey: string };

export function usePracticeQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['practice', 'portfolio'],
    queryFn: ({ signal }) => api.get('/practice', { signal }),
  });
}

export function usePracticeValuesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['practice', 'values'],
    queryFn: ({ signal }) => api.get('/practice/values', { signal }),
  });
}

export function usePracticeHistoryQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['practice', 'history'],
    fetchPage: (cursor, signal) => api.get('/practice/history', { query: { cursor }, signal }),
  });
}

export function usePracticeTradeMutation() {
  const api = useApi();
  const invalidatePractice = useInvalidate('practice');
  return useMutation({
    mutationFn: ({ idempotencyKey, ...body }: PracticeTradeVariables) =>
      api.post('/practice/trades', { body, header: { 'idempotency-key': idempotencyKey } }),
    onSettled: invalidatePractice,
    meta: { handlesError: true },
  });
}

export function usePracticeResetMutation() {
  const api = useApi();
  const invalidatePractice = useInvalidate('practice');
  return useMutation({
    mutationFn: () => api.post('/practice/reset'),
    onSuccess: invalidatePractice,
    meta: { handlesError: true },
  });
}
