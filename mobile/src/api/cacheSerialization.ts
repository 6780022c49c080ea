import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { ACCOUNT_STATE_KEY } from './accountState';

type StoredQuery = PersistedClient['clientState']['queries'][number];
type StoredCache = PersistedClient & { appVersion: string | undefined };

const MAX_RECENT_QUERY_COUNT = 200;
/** The first screens need these offline, however much was loaded after them. */
const PINNED_RESOURCES: unknown[] = [ACCOUNT_STATE_KEY, 'me', 'market', 'favorites', 'practice'];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  if (!isPagedData(data)) return query;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data: firstPage } };
}

function replaceQueries(cache: PersistedClient, queries: StoredQuery[]): PersistedClient {
  return { ...cache, clientState: { ...cache.clientState, queries } };
}

/** Keeps the pinned and the most recent queries, and only the first page of each list. */
export function serializeCache(cache: PersistedClient, appVersion: string | undefined): string {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(
      ({ queryKey }, index) =>
        index < MAX_RECENT_QUERY_COUNT || PINNED_RESOURCES.includes(queryKey[0]),
    )
    .map(keepFirstPage);
  return JSON.stringify({ ...replaceQueries(cache, queries), appVersion });
}

/** Another app version's responses may have another shape, so only its account state is kept. */
export function deserializeCache(json: string, appVersion: string | undefined): PersistedClient {
  const cache: StoredCache = JSON.parse(json);
  if (cache.appVersion === appVersion) return cache;
  return replaceQueries(
    cache,
    cache.clientState.queries.filter(({ queryKey }) => queryKey[0] === ACCOUNT_STATE_KEY),
  );
}
