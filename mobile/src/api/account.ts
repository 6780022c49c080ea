import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { ResponseOf, Schemas } from './client';
import { isTransientError } from './errors';
import { queueRevocation } from './revocation';
import { useApi, useSession } from './SessionProvider';

export type Account = ResponseOf<'/me'>;
export type Profile = Schemas['ProfileRequest'];

export const ACCOUNT_KEY = ['me'];

export function useAccountQuery() {
  const api = useApi();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: ({ signal }) => api.get('/me', { signal }) });
}

export function useIsSubscriber(): boolean {
  return useAccountQuery().data?.tier === 'subscriber';
}

export function useRequestCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email } }),
    meta: { handlesError: true },
  });
}

export function useVerifyCodeMutation() {
  const { api, startSession } = useSession();
  return useMutation({
    mutationFn: async (body: Schemas['VerifyRequest']) => {
      const { token } = await api.post('/auth/verify', { body });
      await startSession(token);
    },
    meta: { handlesError: true },
  });
}

export function useSaveProfileMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile: Profile) => api.put('/me', { body: profile }),
    onSuccess: (account) => {
      queryClient.setQueryData(ACCOUNT_KEY, account);
      // The portfolio's total depends on the currency, and the broker list on the country.
      void queryClient.invalidateQueries({
        refetchType: 'active',
        predicate: ({ queryKey }) => queryKey[0] !== 'me',
      });
    },
  });
}

/** Signs out on this phone even if the server is unreachable; it then revokes the session later. */
export function useSignOutMutation() {
  const { api, token, endSession } = useSession();
  return useMutation({
    mutationFn: () => api.post('/auth/logout'),
    onError: (error) => token && isTransientError(error) && queueRevocation(token),
    onSettled: endSession,
    meta: { handlesError: true },
  });
}

export function useDeleteAccountMutation() {
  const { api, endSession } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: endSession,
    meta: { handlesError: true },
  });
}

export function useLegalLinksQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['market', 'legal'],
    queryFn: ({ signal }) => api.get('/legal', { signal }),
  });
}

/** Discards every cached response that depends on the tier when the tier changes. */
export function usePaidDataReset(tier: Account['tier']): void {
  const queryClient = useQueryClient();
  const previousTier = useRef(tier);
  useEffect(() => {
    if (previousTier.current === tier) return;
    previousTier.current = tier;
    void queryClient.resetQueries({
      predicate: ({ queryKey, meta }) => queryKey[0] === 'scores' || meta?.isPaid === true,
    });
    void queryClient.invalidateQueries({ queryKey: ['favorites'] });
  }, [tier, queryClient]);
}
