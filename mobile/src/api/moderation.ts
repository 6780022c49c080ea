import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from './client';
import { usePagedQuery } from './paging';
import { POSTS_KEY } from './posts';
import { useApi } from './SessionProvider';

export type ReportedPost = Schemas['ReportedPost'];
export type Decision = Schemas['ModerationRequest']['decision'];

export function useReportedPostsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...POSTS_KEY, 'reported'],
    fetchPage: (cursor, signal) => api.get('/moderation/reports', { query: { cursor }, signal }),
    // Hidden posts must not stay on the phone of someone whose role is revoked.
    meta: { skipsPersistence: true },
    staleTime: 0,
  });
}

/** `onResolved` runs even when a live update has already removed the post from the list. */
export function useResolveReportsMutation(
  postId: string,
  onResolved: (decision: Decision) => void,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision: Decision) =>
      api.put('/moderation/reports/{post_id}', { path: { post_id: postId }, body: { decision } }),
    onSuccess: (_, decision) => onResolved(decision),
    // Also after a failure, because another moderator may have decided first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: POSTS_KEY }),
  });
}
