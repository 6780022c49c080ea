import type { CompanyEarnings, EarningsOutcome, EarningsQuarter } from '../../api/earnings';
import type { Option } from '../../components/SegmentedControl';
import { formatCompactMoney, formatMoney, formatPercentChange } from '../../format/number';
import type { ColorName } from '../../theme';

export type Metric = 'eps' | 'revenue';

export const METRIC_OPTIONS: Option<Metric>[] = [
  { value: 'eps', label: 'Per share' },
  { value: 'revenue', label: 'Revenue' },
];

export const METRIC_NAMES: Record<Metric, string> = {
  eps: 'Earnings per share',
  revenue: 'Revenue',
};

export const OUTCOME_TEXT: Record<EarningsOutcome, { label: string; color: ColorName }> = {
  beat: { label: 'Beat', color: 'positive' },
  met: { label: 'In line', color: 'textSecondary' },
  missed: { label: 'Missed', color: 'negative' },
};

/** One metric's figures of a quarter. */
export function selectFigures(quarter: EarningsQuarter, metric: Metric) {
  return {
    estimate: quarter[`${metric}Estimate`],
    actual: quarter[`${metric}Actual`],
    surprisePct: quarter[`${metric}SurprisePct`],
    outcome: quarter[`${metric}Outcome`],
    yearAgo: quarter[`${metric}YearAgo`],
    growthPct: quarter[`${metric}GrowthPct`],
  };
}

/** Revenue keeps about four significant digits, so that a 0.1% surprise is visible. */
export function formatFigure(value: number | null, metric: Metric): string {
  if (metric === 'eps') return formatMoney(value);
  const integerDigitCount = (Math.floor(Math.log10(Math.abs(value ?? 0) || 1)) % 3) + 1;
  return formatCompactMoney(value, integerDigitCount === 3 ? 1 : 2);
}

/** Drops the decimal from three digits on, so that a table's column keeps its width. */
export function formatChange(changePct: number | null): string {
  return formatPercentChange(changePct, Math.abs(changePct ?? 0) >= 100 ? 0 : 1);
}

/** The surprise in percent, or in words when it is in line or the estimate was 0. */
export function describeSurprise(outcome: EarningsOutcome | null, surprisePct: number | null) {
  if (outcome === null) return { label: formatChange(null), color: 'textTertiary' as const };
  const text = OUTCOME_TEXT[outcome];
  if (outcome === 'met' || surprisePct === null) return text;
  return { ...text, label: formatChange(surprisePct) };
}

/** The change from the year before in percent, or in words when that year had a loss. */
export function describeGrowth(quarter: EarningsQuarter, metric: Metric): string {
  const { actual, estimate, yearAgo, growthPct } = selectFigures(quarter, metric);
  const current = actual ?? estimate;
  if (current === null || yearAgo === null || yearAgo >= 0) return formatChange(growthPct);
  if (current >= 0) return 'Up from a loss';
  if (current === yearAgo) return 'Same loss';
  return current > yearAgo ? 'Smaller loss' : 'Larger loss';
}

/** The last `count` reported quarters and the next one, oldest first. */
export function listChartQuarters({ history, nextReport }: CompanyEarnings, count: number) {
  return [...history.slice(0, count).reverse(), ...(nextReport ? [nextReport] : [])];
}
