import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CacheProvider } from './api/CacheProvider';
import { startNetworkMonitoring } from './api/network';
import { startRevocationRetries } from './api/revocation';
import { SessionProvider } from './api/SessionProvider';
import { ToastProvider } from './components/Toast';
import { type Services, ServicesContext } from './services/ServicesContext';
import { type ThemePreference, ThemeProvider } from './theme/ThemeProvider';

export interface StoredState {
  token: string | null;
  themePreference: ThemePreference;
}

interface Props {
  services: Services;
  storedState: StoredState;
  children: ReactNode;
}

export function AppProviders({ services, storedState, children }: Props) {
  useEffect(() => startNetworkMonitoring(services.apiUrl), [services.apiUrl]);
  useEffect(() => startRevocationRetries(services.apiUrl), [services.apiUrl]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider initialPreference={storedState.themePreference}>
            <ToastProvider>
              <SessionProvider initialToken={storedState.token}>
                <CacheProvider>{children}</CacheProvider>
              </SessionProvider>
            </ToastProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
