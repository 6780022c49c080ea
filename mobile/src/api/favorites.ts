import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { playHaptic } from '../services/haptics';
import type { Schemas } from './client';
import { useApi } from './SessionProvider';

export type Favorite = Schemas['FavoriteItem'];
export type FavoriteList = Schemas['FavoriteList'];

export const FAVORITES_KEY = ['favorites'];

interface FavoriteChange {
  ticker: string;
  isFavorite: boolean;
}

export function useFavoritesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: ({ signal }) => api.get('/favorites', { signal }),
  });
}

/** A company's favorite state. It is the last tap's while pending, and the server's state if the request fails. */
export function useFavoriteToggle(ticker: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data } = useFavoritesQuery();
  const mutation = useMutation({
    // The scope queues rapid taps, so that the server receives them in order.
    scope: { id: `favorite:${ticker}` },
    mutationFn: async (change: FavoriteChange) => {
      const path = { ticker: change.ticker };
      await (change.isFavorite
        ? api.put('/favorites/{ticker}', { path, body: {} })
        : api.delete('/favorites/{ticker}', { path }));
    },
    // Returning the promise keeps the mutation pending until the list holds the change.
    onSuccess: () => {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] === 'news' || queryKey[0] === 'earnings',
      });
      return queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
    },
  });

  const isSaved = data?.items.some((favorite) => favorite.company.ticker === ticker) ?? false;
  const isFavorite = mutation.isPending ? mutation.variables.isFavorite : isSaved;

  function toggleFavorite() {
    playHaptic('toggle');
    mutation.mutate({ ticker, isFavorite: !isFavorite });
  }

  return { isFavorite, toggleFavorite };
}
