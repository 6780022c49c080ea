import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';

import type { Schemas } from './client';
import { hasErrorCode } from './errors';
import { useResourceChange } from './liveUpdates';
import { getPageItems, usePagedQuery } from './paging';
import { useApi } from './SessionProvider';

export type Post = Schemas['PostItem'];
export type PostContent = Schemas['PostContent'];
export type ReportReason = Schemas['ReportReason'];

type Timeline = InfiniteData<Schemas['PostPage']>;

export const POSTS_KEY = ['posts'];

const TIMELINE_KEY = [...POSTS_KEY, 'timeline'];
const getPostKey = (postId: string) => [...POSTS_KEY, 'detail', postId];

/** Every user's post is an event, so a busy timeline is refetched at most this often. */
const LIVE_REFETCH_INTERVAL_MS = 5000;

export function useTimelineQuery() {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: TIMELINE_KEY,
    fetchPage: (cursor, signal) => api.get('/posts', { query: { cursor }, signal }),
    meta: { skipsLiveUpdates: true },
  });
  useResourceChange(
    'posts',
    useThrottledCallback(() => query.refetch(), LIVE_REFETCH_INTERVAL_MS),
  );
  return query;
}

/** The data is null when the post is deleted, hidden or blocked, which replaces a cached copy. */
export function usePostQuery(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: ({ signal }) =>
      api.get('/posts/{post_id}', { path: { post_id: postId }, signal }).catch((error: unknown) => {
        if (hasErrorCode(error, 'post_not_found', 'not_found')) return null;
        throw error;
      }),
    initialData: () =>
      getPageItems(queryClient.getQueryData<Timeline>(TIMELINE_KEY)).find(
        ({ id }) => id === postId,
      ),
    initialDataUpdatedAt: () => queryClient.getQueryState(TIMELINE_KEY)?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Applies `change` to every cached post. A null result removes the post. */
export function updateCachedPosts(queryClient: QueryClient, change: (post: Post) => Post | null) {
  queryClient.setQueryData<Timeline>(
    TIMELINE_KEY,
    (timeline) =>
      timeline && {
        ...timeline,
        pages: timeline.pages.map((page) => ({
          ...page,
          items: page.items.flatMap((post) => change(post) ?? []),
        })),
      },
  );
  queryClient.setQueriesData<Post | null>(
    { queryKey: [...POSTS_KEY, 'detail'] },
    (post) => post && change(post),
  );
  // A response that is already in flight predates the change.
  void queryClient.invalidateQueries({ queryKey: POSTS_KEY, fetchStatus: 'fetching' });
}

/** `onCreated` runs even when the screen was closed during the request. */
export function useCreatePostMutation(onCreated: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesError: true },
    mutationFn: ({
      idempotencyKey,
      ...body
    }: Schemas['PostRequest'] & { idempotencyKey: string }) =>
      api.post('/posts', { body, header: { 'idempotency-key': idempotencyKey } }),
    onSuccess: () => {
      onCreated();
      void queryClient.invalidateQueries({ queryKey: TIMELINE_KEY });
    },
  });
}

export function useDeletePostMutation(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/posts/{post_id}', { path: { post_id: postId } }),
    onSuccess: () => updateCachedPosts(queryClient, (post) => (post.id === postId ? null : post)),
  });
}

export function useReportPostMutation(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      api.post('/posts/{post_id}/reports', { path: { post_id: postId }, body: { reason } }),
    onSuccess: () => {
      updateCachedPosts(queryClient, (post) =>
        post.id === postId ? { ...post, isReported: true } : post,
      );
      // The report may have hidden the post.
      void queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    },
  });
}

/**
 * A post's like state. It is the last tap's while any request is pending, and the server's state after,
 * so a failure needs no rollback.
 */
export function useLikeToggle({ id, isLiked: isSaved, likeCount }: Post) {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = ['like', id];
  const { mutate } = useMutation({
    mutationKey,
    // The scope queues rapid taps, so that the server receives them in order.
    scope: { id: `like:${id}` },
    mutationFn: (isLiked: boolean) =>
      (isLiked ? api.put : api.delete)('/posts/{post_id}/like', { path: { post_id: id } }),
    onSuccess: (state) =>
      updateCachedPosts(queryClient, (post) => (post.id === id ? { ...post, ...state } : post)),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables === true,
  });
  const isLiked = pendingValues.at(-1) ?? isSaved;
  return {
    isLiked,
    likeCount: likeCount + Number(isLiked) - Number(isSaved),
    toggleLike: () => mutate(!isLiked),
  };
}
