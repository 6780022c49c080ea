import { GluestackUIProvider } from '@gluestack-ui/themed';
import Storage from 'expo-sqlite/kv-store';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { type Colors, type ColorScheme, palettes } from './colors';
import { gluestackConfig } from './gluestackConfig';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  colors: Colors;
  scheme: ColorScheme;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const STORAGE_KEY = 'theme-preference';

const ThemeContext = createContext<Theme | null>(null);

export async function loadThemePreference(): Promise<ThemePreference> {
  const stored = await Storage.getItemAsync(STORAGE_KEY);
  return stored === 'light' || stored === 'dark' ? stored : 'system';
}

interface Props {
  initialPreference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ initialPreference, children }: Props) {
  const [preference, setPreference] = useState(initialPreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo<Theme>(
    () => ({
      colors: palettes[scheme],
      scheme,
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        void Storage.setItemAsync(STORAGE_KEY, nextPreference);
      },
    }),
    [scheme, preference],
  );

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  // Native UI, such as the share sheet and Android's navigation bar, follows the override too.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <GluestackUIProvider config={gluestackConfig} colorMode={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </GluestackUIProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
