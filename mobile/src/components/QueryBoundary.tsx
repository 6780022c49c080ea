import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ApiError, hasErrorCode } from '../api/errors';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonCard } from './Skeleton';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'error' | 'fetchStatus'> & {
  data: Data | undefined;
  refetch: () => unknown;
};

interface FallbackProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown for a 404. */
  notFound?: ReactNode;
  /** Shown for a 403 `subscription_required`. */
  locked?: ReactNode;
}

/** What to show for a query that has no data: skeleton, offline, locked, not found or error. */
export function QueryFallback<Data>({
  query,
  skeleton = <SkeletonCard />,
  notFound,
  locked,
}: FallbackProps<Data>) {
  const { error, fetchStatus } = query;
  if (locked !== undefined && hasErrorCode(error, 'subscription_required')) return locked;
  if (notFound !== undefined && error instanceof ApiError && error.status === 404) return notFound;
  if (fetchStatus === 'paused') return <OfflineState />;
  if (error && fetchStatus === 'idle')
    return <ErrorState error={error} onRetry={() => query.refetch()} />;
  return skeleton;
}

/** Renders `children` with the query's data, cached or fresh, and QueryFallback without it. */
export function QueryBoundary<Data>({
  children,
  ...props
}: FallbackProps<Data> & { children: (data: Data) => ReactNode }) {
  const { data } = props.query;
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}
