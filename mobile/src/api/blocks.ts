import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from './client';
import { usePagedQuery } from './paging';
import { POSTS_KEY, updateCachedPosts } from './posts';
import { useApi } from './SessionProvider';

export type BlockedAuthor = Schemas['BlockedAuthor'];

const BLOCKS_KEY = [...POSTS_KEY, 'blocks'];

export function useBlockedAuthorsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: BLOCKS_KEY,
    fetchPage: (cursor, signal) => api.get('/blocks', { query: { cursor }, signal }),
  });
}

export function useBlockAuthorMutation(authorId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.put('/blocks/{author_id}', { path: { author_id: authorId } }),
    onSuccess: () => {
      updateCachedPosts(queryClient, (post) => (post.authorId === authorId ? null : post));
      void queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
    },
  });
}

export function useUnblockAuthorMutation(authorId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/blocks/{author_id}', { path: { author_id: authorId } }),
    // Returning the promise keeps the mutation pending until the list holds the change.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: POSTS_KEY }),
  });
}
