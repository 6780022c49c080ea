import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Toast } from '../components/Toast';
import { getErrorMessage } from './errorMessages';
import { hasErrorCode, isTransientError } from './errors';

/** The first element of every query key, and the subject of the server's `changed` event. */
export type Resource =
  | 'alerts'
  | 'analysts'
  | 'companies'
  | 'connections'
  | 'earnings'
  | 'favorites'
  | 'market'
  | 'me'
  | 'news'
  | 'orders'
  | 'posts'
  | 'practice'
  | 'rankings'
  | 'scores'
  | 'stats'
  | 'targets';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The data is for subscribers only, and is dropped when the tier changes. */
      isPaid?: boolean;
      /** Live updates, reconnects and returns to the foreground do not refetch the query. */
      skipsLiveUpdates?: boolean;
      /** The data is kept in memory only. */
      skipsPersistence?: boolean;
    };
    mutationMeta: {
      /** The screen displays the error, so no toast does. */
      handlesError?: boolean;
    };
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 300;

export function createQueryClient(showToast: (toast: Toast) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && !hasErrorCode(error, 'timeout'),
        retryDelay: RETRY_DELAY_MS,
        // LiveUpdates refetches on both events, whatever the data's age.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      // An offline trade or post must fail at once, not be sent when the connection returns.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // A query without data shows its error in place, through QueryBoundary.
      onError: (error, query) => {
        if (query.state.data === undefined || !isTransientError(error)) return;
        showToast({
          message: getErrorMessage(error),
          action: { label: 'Retry', onPress: refetchFailedQueries },
        });
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (mutation.meta?.handlesError || hasErrorCode(error, 'session_expired')) return;
        showToast({ message: getErrorMessage(error) });
      },
    }),
  });

  function refetchFailedQueries() {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }

  return queryClient;
}
