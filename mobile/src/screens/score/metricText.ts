import type { MetricDetail } from '../../api/scores';
import { formatMoney, formatNumber, formatPercent, MISSING_VALUE } from '../../format/number';

interface MetricText {
  label: string;
  description: string;
  format: (ratio: number) => string;
}

const formatShare = (ratio: number) => formatPercent(ratio * 100);
const formatChange = (ratio: number) => formatPercent(ratio * 100, { signed: true });
const formatPoints = (ratio: number) =>
  `${formatNumber(ratio * 100, { digits: 1, signed: true })} pts`;
const formatMultiple = (ratio: number) => `${formatNumber(ratio, { digits: 2, signed: true })}×`;

export const METRIC_TEXT: Record<MetricDetail['key'], MetricText> = {
  return_on_assets: {
    label: 'Return on assets',
    description: 'Yearly profit against everything it owns.',
    format: formatShare,
  },
  return_on_equity: {
    label: 'Return on equity',
    description: "Yearly profit against shareholders' money.",
    format: formatShare,
  },
  gross_profit_to_assets: {
    label: 'Gross profit on assets',
    description: 'Sales less direct costs, against what it owns.',
    format: formatShare,
  },
  cash_flow_to_assets: {
    label: 'Cash flow on assets',
    description: 'Cash from the business, against what it owns.',
    format: formatShare,
  },
  operating_margin: {
    label: 'Operating margin',
    description: 'Share of sales left after running costs.',
    format: formatShare,
  },
  net_margin: {
    label: 'Profit margin',
    description: 'Share of sales left after every cost and tax.',
    format: formatShare,
  },
  accruals: {
    label: 'Profit not backed by cash',
    description: 'Profit less cash flow, against assets. Lower is better.',
    format: formatShare,
  },
  debt_to_assets: {
    label: 'Debt load',
    description: 'Debt against what it owns. Lower is better.',
    format: formatShare,
  },
  earnings_variability: {
    label: 'Profit swings',
    description: 'How much return on assets varied over three years. Lower is better.',
    format: formatShare,
  },
  earnings_yield: {
    label: 'Earnings yield',
    description: 'Yearly profit against the share price.',
    format: formatShare,
  },
  free_cash_flow_yield: {
    label: 'Free cash flow yield',
    description: 'Cash left after investment, against the share price.',
    format: formatShare,
  },
  sales_yield: {
    label: 'Sales per dollar',
    description: 'Yearly sales for each $1 of shares.',
    format: formatMoney,
  },
  book_yield: {
    label: 'Net assets per dollar',
    description: 'What it owns less what it owes, for each $1 of shares.',
    format: formatMoney,
  },
  operating_yield: {
    label: 'Operating yield',
    description: 'Operating profit against the price of the whole business, debt included.',
    format: formatShare,
  },
  dividend_yield: {
    label: 'Dividend yield',
    description: "The past year's dividends against the share price.",
    format: formatShare,
  },
  revenue_growth_1y: {
    label: 'Sales growth, 1 year',
    description: 'Change in yearly sales.',
    format: formatChange,
  },
  revenue_growth_3y: {
    label: 'Sales growth, 3 years',
    description: 'Total change in yearly sales.',
    format: formatChange,
  },
  earnings_growth_1y: {
    label: 'Profit growth, 1 year',
    description: 'Change in yearly profit.',
    format: formatChange,
  },
  earnings_growth_3y: {
    label: 'Profit growth, 3 years',
    description: 'Total change in yearly profit.',
    format: formatChange,
  },
  cash_flow_growth_1y: {
    label: 'Cash flow growth, 1 year',
    description: 'Change in cash from the business.',
    format: formatChange,
  },
  cash_flow_growth_3y: {
    label: 'Cash flow growth, 3 years',
    description: 'Total change in cash from the business.',
    format: formatChange,
  },
  margin_change: {
    label: 'Margin change',
    description: 'Profit margin now, against a year ago.',
    format: formatPoints,
  },
  momentum_6m: {
    label: '6-month trend',
    description: 'Return before the latest month, against its usual yearly swing.',
    format: formatMultiple,
  },
  momentum_12m: {
    label: '12-month trend',
    description: 'Return before the latest month, against its usual yearly swing.',
    format: formatMultiple,
  },
  distance_from_high: {
    label: 'Distance from high',
    description: 'Price against its highest close of the past year.',
    format: formatChange,
  },
};

export function formatMetric(key: MetricDetail['key'], ratio: number | null): string {
  return ratio === null ? MISSING_VALUE : METRIC_TEXT[key].format(ratio);
}
