export { applyOpacity, type ColorName, type Colors } from './colors';
export { createStyles } from './createStyles';
export { durations, radius, sizes, spacing } from './metrics';
export { type ThemePreference, useTheme } from './ThemeProvider';
export { fonts, type TextVariant, typography } from './typography';
