import Storage from 'expo-sqlite/kv-store';
import { createContext, type ReactNode, useMemo, useState } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import { type ApiClient, createApiClient } from './client';

interface Session {
  token: string | null;
  /** True after the server refused the last token, until the next sign-in. */
  hasExpired: boolean;
  api: ApiClient;
  startSession: (token: string) => Promise<void>;
  /** Forgets the token and the account's cache on this phone. It does not call the server. */
  endSession: () => void;
}

const STORAGE_KEY = 'session-token';

const SessionContext = createContext<Session | null>(null);

export function loadSessionToken(): Promise<string | null> {
  return Storage.getItemAsync(STORAGE_KEY);
}

export function saveSessionToken(token: string): Promise<void> {
  return Storage.setItemAsync(STORAGE_KEY, token);
}

interface Props {
  initialToken: string | null;
  children: ReactNode;
}

export function SessionProvider({ initialToken, children }: Props) {
  const { apiUrl } = useServices();
  const [{ token, hasExpired }, setState] = useState({ token: initialToken, hasExpired: false });

  const session = useMemo<Session>(() => {
    // Both steps compare tokens, so a late 401 from an earlier session cannot end a later one.
    async function discardToken(isExpired: boolean) {
      setState((state) => (state.token === token ? { token: null, hasExpired: isExpired } : state));
      if ((await loadSessionToken()) === token) await Storage.removeItemAsync(STORAGE_KEY);
    }
    return {
      token,
      hasExpired,
      api: createApiClient({ apiUrl, token, onSessionExpired: () => void discardToken(true) }),
      startSession: async (nextToken) => {
        await saveSessionToken(nextToken);
        setState({ token: nextToken, hasExpired: false });
      },
      endSession: () => void discardToken(false),
    };
  }, [apiUrl, token, hasExpired]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useApi(): ApiClient {
  return useSession().api;
}
