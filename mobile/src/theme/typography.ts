import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

/** Each weight is its own family: Android does not select a bundled font by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureHero: { fontFamily: fonts.monoBold, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
  figureLarge: { fontFamily: fonts.monoBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  figureMedium: { fontFamily: fonts.monoBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  figureStrong: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20, letterSpacing: -0.2 },
  figureSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
  figureSmallStrong: { fontFamily: fonts.monoBold, fontSize: 12, lineHeight: 16 },
  figureTiny: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
