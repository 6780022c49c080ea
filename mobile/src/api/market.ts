import { useQuery } from '@tanstack/react-query';

import { useApi } from './SessionProvider';

/** The market opens and closes without a change to any data, so no live event announces it. */
const POLL_INTERVAL_MS = 60_000;

export function useMarketStatusQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['market', 'status'],
    queryFn: ({ signal }) => api.get('/market', { signal }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
