const darkColors = {
  background: '#080a0f',
  surface: '#0e1219',
  surfaceRaised: '#151b25',
  surfaceStrong: '#1e2632',
  border: '#1e2632',
  borderStrong: '#2e3947',
  textPrimary: '#f0f3f8',
  textSecondary: '#a9b4c2',
  textTertiary: '#828d9d',
  primary: '#7c9cff',
  primaryContainer: '#1a2338',
  positive: '#2bd39b',
  negative: '#f5637f',
  warning: '#e8c35a',
  bandVeryWeak: '#f5637f',
  bandWeak: '#f59563',
  bandNeutral: '#e8c35a',
  bandStrong: '#9bd66b',
  bandVeryStrong: '#2bd39b',
  scrim: '#000000a6',
  white: '#ffffff',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const lightColors: Colors = {
  background: '#f5f7fa',
  surface: '#ffffff',
  surfaceRaised: '#eef1f6',
  surfaceStrong: '#e3e8ef',
  border: '#e6eaf1',
  borderStrong: '#cdd6e2',
  textPrimary: '#0f1723',
  textSecondary: '#3d4a5c',
  textTertiary: '#5e697c',
  primary: '#425dd7',
  primaryContainer: '#e7ecfd',
  positive: '#097752',
  negative: '#c9204a',
  warning: '#80620a',
  bandVeryWeak: '#c9204a',
  bandWeak: '#a84a12',
  bandNeutral: '#80620a',
  bandStrong: '#44731a',
  bandVeryStrong: '#097752',
  scrim: '#0f172366',
  white: '#ffffff',
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Appends an alpha channel to a `#rrggbb` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
