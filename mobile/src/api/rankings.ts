import type { QueryOf, Schemas } from './client';
import { usePagedQuery } from './paging';
import { useApi } from './SessionProvider';

export type RankedCompany = Schemas['RankedCompany'];

export interface RankingFilters {
  order: NonNullable<QueryOf<'/rankings'>['order']>;
  sector?: string;
  size?: NonNullable<QueryOf<'/rankings'>['size']>;
}

export function useRankingsQuery(filters: RankingFilters) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rankings', filters],
    fetchPage: (cursor, signal) => api.get('/rankings', { query: { ...filters, cursor }, signal }),
  });
}
