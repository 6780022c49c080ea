import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadSessionToken } from './api/SessionProvider';
import { AppProviders, type StoredState } from './AppProviders';
import { CrashBoundary } from './components/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/ServicesContext';
import { loadThemePreference } from './theme/ThemeProvider';
import { fontAssets } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Unreadable storage starts the app signed out, rather than leaving it on the splash screen. */
async function loadStoredState(): Promise<StoredState> {
  try {
    return { token: await loadSessionToken(), themePreference: await loadThemePreference() };
  } catch (error) {
    console.error('Failed to read the stored session', error);
    return { token: null, themePreference: 'system' };
  }
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [storedState, setStoredState] = useState<StoredState | null>(null);
  const isReady = storedState !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStoredState().then(setStoredState);
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} storedState={storedState}>
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
    </AppProviders>
  );
}
