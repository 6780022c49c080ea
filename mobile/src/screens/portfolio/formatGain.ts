import { formatMoney, formatPercentChange, type Numeric } from '../../format/number';

/** "+$4,218.40 (+4.22%)". */
export function formatGain(gain: Numeric, gainPct: Numeric): string {
  return `${formatMoney(gain, { signed: true })} (${formatPercentChange(gainPct)})`;
}
