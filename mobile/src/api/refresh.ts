import { useQueryClient } from '@tanstack/react-query';

import type { Resource } from './queryClient';

/** Returns a function that refetches the mounted queries of `resources` and marks the others stale. */
export function useInvalidate(...resources: Resource[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
    );
}
