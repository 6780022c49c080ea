import Big from 'big.js';

import type { ColorName } from '../theme';

/** A market statistic (number) or a decimal string from the API. */
export type Numeric = number | string | null | undefined;

export const MISSING_VALUE = '—';

interface NumberOptions {
  digits?: number;
  /** Prefixes positive values with "+". */
  signed?: boolean;
}

// Hermes lacks Intl's compact notation and signDisplay on iOS, so both are applied here.
const COMPACT_UNITS = [
  { suffix: 'T', size: 1e12 },
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'K', size: 1e3 },
];

function isPresent(value: Numeric): value is number | string {
  return value !== null && value !== undefined && value !== '' && Number.isFinite(Number(value));
}

function groupThousands(digits: string): string {
  return digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

function formatDecimal(
  value: Numeric,
  { digits = 0, signed = false }: NumberOptions,
  prefix = '',
  suffix = '',
): string {
  if (!isPresent(value)) return MISSING_VALUE;
  const rounded = new Big(value).round(digits);
  const positiveSign = signed && rounded.gt(0) ? '+' : '';
  const sign = rounded.lt(0) ? '-' : positiveSign;
  return `${sign}${prefix}${groupThousands(rounded.abs().toFixed(digits))}${suffix}`;
}

/** 1234.5 → "1,235"; with `digits: 1`, "1,234.5". */
export function formatNumber(value: Numeric, options: NumberOptions = {}): string {
  return formatDecimal(value, options);
}

/** US dollars: "98500" → "$98,500.00". */
export function formatMoney(value: Numeric, { digits = 2, signed }: NumberOptions = {}): string {
  return formatDecimal(value, { digits, signed }, '$');
}

/** An amount in an ISO 4217 currency: ("89627.82", "EUR") → "€89,627.82". */
export function formatCurrency(value: Numeric, currency: string): string {
  if (!isPresent(value)) return MISSING_VALUE;
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(Number(value));
}

/** A share price: cents from $1, four decimals below it. */
export function formatPrice(value: Numeric): string {
  const magnitude = Math.abs(Number(value));
  return formatMoney(value, { digits: magnitude > 0 && magnitude < 1 ? 4 : 2 });
}

/** `value` is in percent: 27.04 → "27.0%". */
export function formatPercent(value: Numeric, { digits = 1, signed }: NumberOptions = {}): string {
  return formatDecimal(value, { digits, signed }, '', '%');
}

/** A signed change in percent: 1.42 → "+1.42%". */
export function formatPercentChange(value: Numeric, digits = 2): string {
  return formatPercent(value, { digits, signed: true });
}

function formatCompact(value: Numeric, digits: number, prefix: string): string {
  if (!isPresent(value)) return MISSING_VALUE;
  // The threshold is lowered by the rounding step so that 999,990 is "1M", not "1,000K".
  const threshold = 1 - 0.5 / 10 ** (digits + 3);
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(Number(value)) >= size * threshold);
  const scaled = new Big(value).div(unit?.size ?? 1).round(digits);
  return formatDecimal(scaled.toFixed(), { digits: countDecimals(scaled) }, prefix, unit?.suffix);
}

function countDecimals(value: Big): number {
  return value.toFixed().split('.')[1]?.length ?? 0;
}

/** 12400 → "12.4K". */
export function formatCompactNumber(value: Numeric, digits = 1): string {
  return formatCompact(value, digits, '');
}

/** 182.4e9 → "$182.4B". */
export function formatCompactMoney(value: Numeric, digits = 1): string {
  return formatCompact(value, digits, '$');
}

/** Every significant decimal and no trailing zeros: "178.5000" → "178.5". */
export function formatQuantity(value: Numeric): string {
  if (!isPresent(value)) return MISSING_VALUE;
  return formatDecimal(value, { digits: countDecimals(new Big(value)) });
}

/** (1, "share") → "1 share"; ("2.5", "share") → "2.5 shares". */
export function formatCount(value: Numeric, singular: string, plural = `${singular}s`): string {
  return `${formatQuantity(value)} ${Number(value) === 1 ? singular : plural}`;
}

export function getChangeColor(change: Numeric): ColorName {
  if (Number(change) > 0) return 'positive';
  return Number(change) < 0 ? 'negative' : 'textTertiary';
}
