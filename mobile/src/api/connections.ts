import { useMutation, useQuery } from '@tanstack/react-query';

import type { Schemas } from './client';
import { useInvalidate } from './refresh';
import { useApi } from './SessionProvider';

export type Broker = Schemas['BrokerItem'];
export type Connection = Schemas['ConnectionItem'];
export type LiveAccount = Schemas['LiveAccount'];

/** A balance can change at the broker without an event reaching Fourscore. */
const ACCOUNT_STALE_TIME_MS = 10_000;

export function useBrokersQuery(country: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['connections', 'brokers', country],
    queryFn: ({ signal }) => api.get('/brokers', { query: { country }, signal }),
  });
}

export function useConnectionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['connections', 'list'],
    queryFn: ({ signal }) => api.get('/connections', { signal }),
  });
}

/** Calls the broker, and so fetches only while the connection is active. */
export function useLiveAccountQuery({ id, status }: Connection) {
  const api = useApi();
  return useQuery({
    queryKey: ['connections', 'account', id],
    queryFn: ({ signal }) =>
      api.get('/connections/{connection_id}/account', { path: { connection_id: id }, signal }),
    enabled: status === 'active',
    staleTime: ACCOUNT_STALE_TIME_MS,
  });
}

export function useStartAuthorizationMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (broker: string) => api.post('/connections', { body: { broker } }),
  });
}

export function useCompleteAuthorizationMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ConnectionCallback']) =>
      api.post('/connections/callback', { body }),
    onSuccess: useInvalidate('connections', 'orders'),
    meta: { handlesError: true },
  });
}

export function useUnlinkMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      api.delete('/connections/{connection_id}', { path: { connection_id: id } }),
    onSuccess: useInvalidate('connections', 'orders'),
    meta: { handlesError: true },
  });
}
