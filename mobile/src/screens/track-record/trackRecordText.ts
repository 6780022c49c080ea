import Big from 'big.js';

import type { BandRecord, BandStatistics, PortfolioRecord } from '../../api/scores';
import { formatDate } from '../../format/date';
import { formatNumber, formatPercentChange } from '../../format/number';
import { getScoreBand } from '../../format/score';
import type { ColorName } from '../../theme';

export interface Portfolio {
  label: string;
  color: ColorName;
  record: PortfolioRecord;
}

export function formatBandRange({ minScore, maxScore }: BandRecord): string {
  return `${minScore}–${maxScore}`;
}

export function formatReturn(percent: number | undefined): string {
  return formatPercentChange(percent, 1);
}

export function formatPeriod({ startDate, asOf }: BandStatistics): string {
  return `${formatDate(startDate, 'month')} to ${formatDate(asOf, 'month')}`;
}

/** Says which part of `year` the record covers, or returns undefined for all of it. */
export function describePartialYear(
  { startDate, asOf }: BandStatistics,
  year: number,
): string | undefined {
  const bounds = [
    startDate.startsWith(`${year}`) && `from ${formatDate(startDate)}`,
    asOf.startsWith(`${year}`) && `to ${formatDate(asOf)}`,
  ];
  return bounds.filter(Boolean).join(' ') || undefined;
}

/** Returns the bands from top to bottom. */
export function listBands({ bands }: BandStatistics): Portfolio[] {
  return bands.map((band) => ({
    label: formatBandRange(band),
    color: getScoreBand(band.maxScore).color,
    record: band,
  }));
}

export function getMarket({ benchmark }: BandStatistics): Portfolio {
  return { label: 'Market', color: 'textSecondary', record: benchmark };
}

export function listAllPortfolios(statistics: BandStatistics): Portfolio[] {
  return [
    ...listBands(statistics),
    getMarket(statistics),
    { label: 'All stocks', color: 'primary', record: statistics.universe },
  ];
}

/** Returns the top band, the market and the bottom band. An abbreviated label is only the range. */
export function listHeadlinePortfolios(
  statistics: BandStatistics,
  { isAbbreviated = false } = {},
): Portfolio[] {
  const bands = listBands(statistics);
  const addPrefix = (prefix: string) => (band: Portfolio) =>
    isAbbreviated ? band : { ...band, label: `${prefix} ${band.label}` };
  return [
    ...bands.slice(0, 1).map(addPrefix('Top')),
    getMarket(statistics),
    ...bands.slice(-1).map(addPrefix('Bottom')),
  ];
}

export function getYearReturn({ years }: PortfolioRecord, year: number): number | undefined {
  return years.find((entry) => entry.year === year)?.returnPct;
}

/** Compares the figures as displayed, so that the gap agrees with them. */
function describeGap(record: PortfolioRecord, other: PortfolioRecord, otherName: string): string {
  const gap = new Big(record.annualizedPct)
    .round(1)
    .minus(new Big(other.annualizedPct).round(1))
    .toNumber();
  if (gap === 0) return `matched ${otherName}`;
  return `${gap > 0 ? 'beat' : 'trailed'} ${otherName} by ${formatNumber(Math.abs(gap), { digits: 1 })} points a year`;
}

export function describeOutcome({ bands, benchmark }: BandStatistics): string {
  const [top, bottom] = [bands[0], bands.at(-1)];
  if (!top || !bottom) return '';
  return `The top band ${describeGap(top, benchmark, 'the market')}, and ${describeGap(top, bottom, 'the bottom band')}.`;
}
