import type { CompanyScore, Factor, FactorBreakdown } from '../../api/scores';
import { formatPercent } from '../../format/number';

export const FACTORS = ['quality', 'value', 'growth', 'momentum'] as const satisfies Factor[];

export const FACTOR_TEXT: Record<Factor, { label: string; description: string }> = {
  quality: {
    label: 'Quality',
    description: 'Strong, steady profits and little debt.',
  },
  value: {
    label: 'Value',
    description: 'What you get for the share price.',
  },
  growth: {
    label: 'Growth',
    description: 'How fast sales, profit and cash flow rose.',
  },
  momentum: {
    label: 'Momentum',
    description: 'How strongly the share price has climbed.',
  },
};

export const UNSCORED_MESSAGES: Record<NonNullable<CompanyScore['unscoredReason']>, string> = {
  delisted: 'This company no longer trades, so we have stopped scoring it.',
  no_recent_price: 'We have no price for this company from the last five trading days.',
  short_price_history:
    'A score needs six months of trading. This company will get one when it has that history.',
  no_recent_financials: 'We have no financial report for this company from the last 15 months.',
  incomplete_financials:
    'Its financial reports are too new or incomplete to measure all four factors.',
};

export function formatWeight(weight: number): string {
  return formatPercent(weight * 100, { digits: 0 });
}

/** A score is a rounded percentile, so 0 and 100 do not mean "none" and "all". */
export function describeRank(percentile: number, group: string): string {
  if (percentile >= 100) return `Ranks in the top 1% of ${group}`;
  if (percentile <= 0) return `Ranks in the bottom 1% of ${group}`;
  return `Ranks above ${percentile}% of ${group}`;
}

function describeDriver(
  driver: NonNullable<FactorBreakdown['weightDriver']>,
  isHigh: boolean,
): string {
  const describeCondition = (condition: string) =>
    `it has tended to do better than the other factors when ${condition}, as now`;
  switch (driver) {
    case 'long_run_return':
      return 'it has done better than the other factors over the long run';
    case 'recent_return':
      return 'of how the four factors have performed over the past year';
    case 'market_trend':
      return describeCondition(
        `the market's trend is ${isHigh ? 'stronger' : 'weaker'} than usual`,
      );
    case 'market_volatility':
      return describeCondition(`the market is ${isHigh ? 'choppier' : 'calmer'} than usual`);
    case 'market_breadth':
      return describeCondition(`${isHigh ? 'more' : 'fewer'} stocks than usual are rising`);
  }
}

export function explainWeights({
  factors,
  weightDriver,
  isWeightDriverHigh,
}: FactorBreakdown): string {
  const leader = factors.reduce((heaviest, factor) =>
    factor.weight > heaviest.weight ? factor : heaviest,
  );
  if (factors.every(({ weight }) => formatWeight(weight) === formatWeight(leader.weight))) {
    return 'The four factors count equally today: market history gives no reason to favour one.';
  }
  const lead = `${FACTOR_TEXT[leader.factor].label} counts most today`;
  if (!weightDriver)
    return `${lead}, carried over from recent months because the weights move slowly.`;
  return `${lead}, mainly because ${describeDriver(weightDriver, isWeightDriverHigh === true)}.`;
}
