import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';

import { ACCOUNT_STATE_KEY } from './accountState';
import { deserializeCache, serializeCache } from './cacheSerialization';
import { CACHE_MAX_AGE_MS } from './queryClient';
import { loadSessionToken } from './SessionProvider';

const STORAGE_KEY = 'query-cache';

export function deleteStoredCache(): Promise<boolean> {
  return Storage.removeItemAsync(STORAGE_KEY);
}

/** A query whose last refetch failed keeps its data, so it is stored too. */
function shouldPersistQuery({ queryKey, state, meta }: Query): boolean {
  if (state.data === undefined || meta?.skipsPersistence) return false;
  return queryKey[0] === ACCOUNT_STATE_KEY || Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

/** Stores the query cache of the session that `token` identifies. */
export function createPersistOptions(
  token: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const appVersion = Constants.expoConfig?.version;
  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: (cache) => serializeCache(cache, appVersion),
      deserialize: (json) => deserializeCache(json, appVersion),
      storage: {
        getItem: (key) => Storage.getItemAsync(key),
        removeItem: async (key) => void (await Storage.removeItemAsync(key)),
        // Writes are throttled, so the last one can arrive after sign-out.
        setItem: async (key, value) =>
          (await loadSessionToken()) === token && Storage.setItemAsync(key, value),
      },
    }),
    // A cache written by another session is discarded.
    buster: token,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } } },
  };
}
