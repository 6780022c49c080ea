import type {
  BandStatistics,
  CompanyScore,
  FactorBreakdown,
  FactorDetail,
  MetricDetail,
  PortfolioRecord,
} from '../api/scores';
import { FRESH } from './builders';

export const PAID_SCORE_FIELDS = {
  quality: 91,
  value: 34,
  growth: 78,
  momentum: 88,
  weights: { q: 0.27, v: 0.21, g: 0.24, m: 0.28 },
};

export function buildScore(overrides: Partial<CompanyScore> = {}): CompanyScore {
  return {
    ticker: 'AAPL',
    total: 86,
    scoreChange: 9,
    unscoredReason: null,
    ...FRESH,
    ...overrides,
  };
}

export function buildBreakdown(overrides: Partial<FactorBreakdown> = {}): FactorBreakdown {
  const margin: MetricDetail = {
    key: 'net_margin',
    value: 0.253,
    median: 0.12,
    percentile: 93,
    previousPercentile: 80,
  };
  const grossProfit: MetricDetail = {
    key: 'gross_profit_to_assets',
    value: null,
    median: 0.3,
    percentile: null,
    previousPercentile: null,
  };
  const trend: MetricDetail = {
    key: 'momentum_6m',
    value: -0.5,
    median: 0.2,
    percentile: 8,
    previousPercentile: 9,
  };
  const factors: FactorDetail[] = [
    {
      factor: 'quality',
      score: 91,
      previousScore: 81,
      weight: 0.1,
      comparedWith: 'sector',
      metrics: [margin, grossProfit],
    },
    {
      factor: 'value',
      score: 34,
      previousScore: 34,
      weight: 0.25,
      comparedWith: 'sector',
      metrics: [],
    },
    {
      factor: 'growth',
      score: 78,
      previousScore: 79,
      weight: 0.25,
      comparedWith: 'sector',
      metrics: [],
    },
    {
      factor: 'momentum',
      score: 20,
      previousScore: 25,
      weight: 0.4,
      comparedWith: 'market',
      metrics: [trend],
    },
  ];
  return {
    ticker: 'AAPL',
    name: 'Apple Inc.',
    sector: 'Technology',
    total: 86,
    scoreChange: 9,
    factors,
    strengths: [margin],
    weaknesses: [trend],
    movers: [margin],
    weightDriver: 'market_volatility',
    isWeightDriverHigh: false,
    ...FRESH,
    ...overrides,
  };
}

export function buildPortfolio(annualizedPct: number): PortfolioRecord {
  return {
    annualizedPct,
    growth: [10_000, Math.round(10_000 * (1 + annualizedPct / 100) ** 5)],
    years: [
      { year: 2021, returnPct: 1 },
      { year: 2022, returnPct: -annualizedPct },
    ],
    maxDrawdownPct: -24.5,
    annualTurnoverPct: 230,
  };
}

/** By default the top band trails both the market and the bottom band. */
export function buildBandStatistics(overrides: Partial<BandStatistics> = {}): BandStatistics {
  const bands = [
    [80, 100, 9],
    [61, 79, 8.5],
    [41, 60, 8.6],
    [21, 40, -6.2],
    [0, 20, 9.4],
  ] as const;
  return {
    bands: bands.map(([minScore, maxScore, annualizedPct]) => ({
      band: `${minScore}-${maxScore}`,
      minScore,
      maxScore,
      asOf: FRESH.asOf,
      ...buildPortfolio(annualizedPct),
    })),
    benchmark: { ...buildPortfolio(10.63), annualTurnoverPct: null },
    benchmarkName: 'Test index',
    universe: buildPortfolio(8.4),
    dates: ['2021-12-08', FRESH.asOf],
    startDate: '2021-12-08',
    isFiveYears: true,
    isSimulated: false,
    ...FRESH,
    ...overrides,
  };
}
