import { useQuery } from '@tanstack/react-query';

import type { ResponseOf, Schemas } from './client';
import { useApi } from './SessionProvider';

export type Target = Schemas['AvailableTarget'];
export type TargetUnavailableReason = Schemas['TargetUnavailableReason'];
export type TargetStatistics = ResponseOf<'/stats/targets'>;

/** The server returns 403 for a free user. */
export function useTargetQuery(ticker: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['targets', ticker],
    queryFn: ({ signal }) => api.get('/targets/{ticker}', { path: { ticker }, signal }),
    meta: { isPaid: true },
  });
}

export function useTargetStatisticsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['stats', 'targets'],
    queryFn: ({ signal }) => api.get('/stats/targets', { signal }),
  });
}
