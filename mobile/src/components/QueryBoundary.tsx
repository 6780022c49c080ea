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

/** The caller's element for a 403 or 404 that it expects, or undefined. */
function getRefusalElement<Data>({
  query: { error },
  notFound,
  locked,
}: FallbackProps<Data>): ReactNode {
  if (hasErrorCode(error, 'subscription_required')) return locked;
  return error instanceof ApiError && error.status === 404 ? notFound : undefined;
}

/** What to show for a query that has no data: skeleton, offline, locked, not found or error. */
export function QueryFallback<Data>(props: FallbackProps<Data>) {
  const { query, skeleton = <SkeletonCard /> } = props;
  const refusal = getRefusalElement(props);
  if (refusal !== undefined) return refusal;
  if (query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}

/** Renders `children` with the query's data, cached or fresh, unless the server now refuses it. */
export function QueryBoundary<Data>({
  children,
  ...props
}: FallbackProps<Data> & { children: (data: Data) => ReactNode }) {
  const { data } = props.query;
  if (data === undefined || getRefusalElement(props) !== undefined)
    return <QueryFallback {...props} />;
  return children(data);
}
