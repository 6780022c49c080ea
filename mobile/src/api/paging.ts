import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>;

interface Options<PageType> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<PageType>;
  meta?: QueryMeta;
  enabled?: boolean;
  staleTime?: number;
}

/** An infinite query over an `{items, nextCursor}` list. */
export function usePagedQuery<PageType extends Page<unknown>>({
  fetchPage,
  ...options
}: Options<PageType>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // null, not undefined, so that the parameter survives JSON persistence.
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: PageType) => lastPage.nextCursor,
  });
}

export function getPageItems<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
