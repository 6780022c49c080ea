import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { useShowToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';
import { LiveUpdatesProvider } from './liveUpdates';
import { createPersistOptions, deleteStoredCache } from './persistence';
import { createQueryClient } from './queryClient';
import { useSession } from './SessionProvider';

/** Gives each session its own query cache. A change of session remounts `children`. */
export function CacheProvider({ children }: { children: ReactNode }) {
  const { token } = useSession();
  if (token === null) return <SignedOutCache>{children}</SignedOutCache>;
  return (
    <AccountCache key={token} token={token}>
      {children}
    </AccountCache>
  );
}

function useOwnQueryClient() {
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient(showToast));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}

function SignedOutCache({ children }: { children: ReactNode }) {
  const { push } = useServices();
  useEffect(() => {
    void deleteStoredCache();
    // Delivered alerts hold the previous user's data too.
    void push.dismissNotifications();
  }, [push]);
  return <QueryClientProvider client={useOwnQueryClient()}>{children}</QueryClientProvider>;
}

function AccountCache({ token, children }: { token: string; children: ReactNode }) {
  const queryClient = useOwnQueryClient();
  const [persistOptions] = useState(() => createPersistOptions(token));
  return (
    // Restored data is shown at once and refetched: it may have changed while the app was closed.
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      <LiveUpdatesProvider token={token}>{children}</LiveUpdatesProvider>
    </PersistQueryClientProvider>
  );
}
