import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { io } from 'socket.io-client';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import type { Resource } from './queryClient';

/** `resource` is undefined when events may have been missed, so anything may have changed. */
type ChangeListener = (resource?: Resource) => void;

const ListenersContext = createContext<Set<ChangeListener> | null>(null);

/** Holds the session's socket and invalidates the queries of each resource that changes. */
export function LiveUpdatesProvider({ token, children }: { token: string; children: ReactNode }) {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const [listeners] = useState(() => new Set<ChangeListener>());

  useEffect(() => {
    const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });

    function handleChange(resource?: Resource) {
      void queryClient.invalidateQueries({
        queryKey: resource && [resource],
        predicate: (query) => !query.meta?.skipsLiveUpdates,
      });
      listeners.forEach((listener) => listener(resource));
    }

    function reconnectAndInvalidate(isAvailable: boolean) {
      if (!isAvailable) return;
      // Socket.IO does not reconnect by itself after the server refused or closed the connection.
      if (!socket.active) socket.connect();
      handleChange();
    }

    socket.on('changed', ({ resource }: { resource: Resource }) => handleChange(resource));
    socket.io.on('reconnect', () => handleChange());
    const unsubscribeFromFocus = focusManager.subscribe(reconnectAndInvalidate);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectAndInvalidate);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      socket.disconnect();
    };
  }, [apiUrl, token, queryClient, listeners]);

  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** Calls `onChange` when `resource` changes or may have changed, for a query with `skipsLiveUpdates`. */
export function useResourceChange(resource: Resource, onChange: () => void): void {
  const listeners = useRequiredContext(ListenersContext, 'LiveUpdatesProvider');
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const listener: ChangeListener = (changedResource = resource) => {
      if (changedResource === resource) handleChange();
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, resource]);
}
