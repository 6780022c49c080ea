export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 14, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, row: 62, scoreRing: 38, logo: 36 } as const;

/** Milliseconds. Reanimated skips its animations when the system asks for reduced motion. */
export const durations = { instant: 120, fast: 200, normal: 300, slow: 400 } as const;
