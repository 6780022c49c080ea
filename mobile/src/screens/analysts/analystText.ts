import type { AnalystAction, AnalystSummary, TargetRecord } from '../../api/analysts';
import { formatDate } from '../../format/date';
import { formatMoney, formatNumber, formatPercent, formatPrice } from '../../format/number';
import type { ColorName } from '../../theme';

export const CONSENSUS_TEXT: Record<
  NonNullable<AnalystSummary['consensus']>,
  { label: string; color: ColorName }
> = {
  strong_buy: { label: 'Strong buy', color: 'positive' },
  buy: { label: 'Buy', color: 'positive' },
  hold: { label: 'Hold', color: 'textSecondary' },
  sell: { label: 'Sell', color: 'negative' },
  strong_sell: { label: 'Strong sell', color: 'negative' },
};

export const RATINGS = [
  { key: 'buy', label: 'Buy', color: 'positive' },
  { key: 'hold', label: 'Hold', color: 'textTertiary' },
  { key: 'sell', label: 'Sell', color: 'negative' },
] as const;

const ACTION_TEXT: Record<AnalystAction['action'], { withRating: string; alone: string }> = {
  upgrade: { withRating: 'Upgraded to', alone: 'Upgraded' },
  downgrade: { withRating: 'Downgraded to', alone: 'Downgraded' },
  initiate: { withRating: 'Started at', alone: 'Started coverage' },
  maintain: { withRating: 'Kept at', alone: 'Kept its rating' },
};

export function countRatings(summary: AnalystSummary): number {
  return (summary.buy ?? 0) + (summary.hold ?? 0) + (summary.sell ?? 0);
}

export function hasTargetsOrRatings(summary: AnalystSummary): boolean {
  return summary.targetMean !== null || countRatings(summary) > 0;
}

/** Analysts publish round targets: 260 → "$260", 13.65 → "$13.65". */
export function formatTarget(target: number | null): string {
  return Number.isInteger(target) ? formatMoney(target, { digits: 0 }) : formatPrice(target);
}

export function describeAction({ action, rating }: AnalystAction): string {
  const text = ACTION_TEXT[action];
  return rating ? `${text.withRating} ${rating}` : text.alone;
}

export function formatActionDate(date: string, now: Date): string {
  return formatDate(date, date.startsWith(String(now.getFullYear())) ? 'short' : 'long');
}

export function describeRecord({ reachedPct, targetCount }: TargetRecord): string {
  return `${formatPercent(reachedPct, { digits: 0 })} of ${formatNumber(targetCount)} targets reached`;
}
