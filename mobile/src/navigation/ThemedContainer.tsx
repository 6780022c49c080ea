import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../theme';

interface Props<ParamList extends object> {
  linking?: LinkingOptions<ParamList>;
  children: ReactNode;
}

export function ThemedContainer<ParamList extends object>({ linking, children }: Props<ParamList>) {
  const { colors, scheme } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, surface, border, textPrimary } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary, background, border, card: surface, text: textPrimary },
    };
  }, [colors, scheme]);
  return (
    <NavigationContainer theme={theme} linking={linking}>
      {children}
    </NavigationContainer>
  );
}
