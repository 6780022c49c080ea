import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNow } from '../hooks/useNow';
import { type Account, ACCOUNT_KEY, usePaidDataReset } from './account';
import { useActiveEntitlementQuery } from './entitlements';
import { useIsOnline } from './network';

/** Discards paid data when the tier changes, or when a subscription ends while offline. */
export function PaidDataGuard({ tier }: { tier: Account['tier'] }) {
  usePaidDataReset(tier);
  return tier === 'subscriber' ? <OfflineExpiry /> : null;
}

function OfflineExpiry() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const now = useNow();
  const entitlement = useActiveEntitlementQuery().data;
  // A renewing subscription has probably been extended, which only the server can confirm.
  const endsAt = entitlement?.willRenew ? null : entitlement?.expiresAt;
  const hasEnded = endsAt ? Date.parse(endsAt) <= now.getTime() : false;
  useEffect(() => {
    if (isOnline || !hasEnded) return;
    queryClient.setQueryData<Account>(
      ACCOUNT_KEY,
      (account) => account && { ...account, tier: 'free' },
    );
  }, [isOnline, hasEnded, queryClient]);
  return null;
}
