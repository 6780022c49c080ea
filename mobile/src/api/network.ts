import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds connectivity and app focus to react-query. Returns the function that stops it. */
export function startNetworkMonitoring(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    // Any response proves connectivity. A 5xx is an outage, which queries report with Retry.
    reachabilityTest: async () => true,
  });
  // Both fields are null while unknown, which counts as online.
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appState = AppState.addEventListener('change', (state) => {
    // iOS delivers no network events in the background.
    if (state === 'active') void NetInfo.refresh();
    focusManager.setFocused(state !== 'background');
  });
  return () => {
    unsubscribe();
    appState.remove();
  };
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
