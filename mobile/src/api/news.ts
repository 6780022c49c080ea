import { useQuery } from '@tanstack/react-query';

import type { QueryOf, Schemas } from './client';
import { usePagedQuery } from './paging';
import { useApi } from './SessionProvider';

export type NewsItem = Schemas['NewsItem'];
export type NewsFilter = Pick<QueryOf<'/news'>, 'scope' | 'ticker'>;

const PREVIEW_ITEM_COUNT = 4;

export function useNewsQuery(filter: NewsFilter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['news', 'list', filter],
    fetchPage: (cursor, signal) => api.get('/news', { query: { ...filter, cursor }, signal }),
  });
}

/** The newest few stories, for a section of another screen. */
export function useNewsPreviewQuery(filter: NewsFilter) {
  const api = useApi();
  return useQuery({
    queryKey: ['news', 'preview', filter],
    queryFn: ({ signal }) =>
      api.get('/news', { query: { ...filter, limit: PREVIEW_ITEM_COUNT }, signal }),
  });
}
