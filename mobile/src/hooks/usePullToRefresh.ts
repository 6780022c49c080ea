import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from '../api/network';
import { useTheme } from '../theme';

/** Props for a RefreshControl that spins only for a user's pull, not for background refetches. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // An offline refetch stays pending until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.textTertiary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
