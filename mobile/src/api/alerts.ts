import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import type { Schemas } from './client';
import { usePagedQuery } from './paging';
import { useInvalidate } from './refresh';
import { useApi } from './SessionProvider';

export type Alert = Schemas['AlertItem'];
export type AlertKind = Schemas['AlertKind'];
export type AlertSettings = Schemas['AlertSettings'];

interface AlertChange {
  ticker: string;
  alerts: Partial<AlertSettings>;
}

const ALERT_CHANGE_KEY = ['favorites', 'alerts'];

export function useAlertsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['alerts', 'inbox'],
    fetchPage: (cursor, signal) => api.get('/alerts', { query: { cursor }, signal }),
    // The cached page can hold smart targets.
    meta: { isPaid: true },
  });
}

export function useUnreadAlertCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['alerts', 'unread-count'],
    queryFn: ({ signal }) => api.get('/alerts/unread-count', { signal }),
  });
  return data?.count ?? 0;
}

/** A failure is silent: the user has moved on to the company, and the alert stays unread. */
export function useMarkAlertReadMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (alertId: string) =>
      api.put('/alerts/{alert_id}/read', { path: { alert_id: alertId } }),
    onSuccess: useInvalidate('alerts'),
    meta: { handlesError: true },
  });
}

export function useMarkAllAlertsReadMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.put('/alerts/read'),
    onSuccess: useInvalidate('alerts'),
  });
}

/** Saves toggles, which also adds the company to the favorites. */
export function useAlertChangeMutation() {
  const api = useApi();
  return useMutation({
    mutationKey: ALERT_CHANGE_KEY,
    // The scope queues rapid taps, so that the server receives them in order.
    scope: { id: 'alert-settings' },
    mutationFn: ({ ticker, alerts }: AlertChange) =>
      api.put('/favorites/{ticker}', { path: { ticker }, body: { alerts } }),
    // Returning the promise keeps the mutation pending until the list holds the change.
    onSettled: useInvalidate('favorites'),
  });
}

/** The toggles of `ticker` that are still being saved. */
export function usePendingAlertChanges(ticker: string): Partial<AlertSettings> {
  const changes = useMutationState({
    filters: { mutationKey: ALERT_CHANGE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as AlertChange,
  });
  return Object.assign(
    {},
    ...changes.filter((change) => change.ticker === ticker).map((change) => change.alerts),
  );
}
