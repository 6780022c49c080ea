export interface BarExtent {
  /** The bar's lower end and length, as fractions of the axis. */
  start: number;
  length: number;
}

/** Builds a scale whose axis spans `values` and zero. Each bar runs from zero to its value. */
export function buildBarScale(values: readonly number[]): (value: number) => BarExtent {
  const low = Math.min(0, ...values);
  const span = Math.max(0, ...values) - low || 1;
  return (value) => ({ start: (Math.min(0, value) - low) / span, length: Math.abs(value) / span });
}
