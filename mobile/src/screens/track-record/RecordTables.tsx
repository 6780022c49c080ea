import type { BandStatistics } from '../../api/scores';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatMoney, formatPercent, getChangeColor } from '../../format/number';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { FigureTable } from './FigureTable';
import {
  describePartialYear,
  formatReturn,
  getYearReturn,
  listAllPortfolios,
  listHeadlinePortfolios,
} from './trackRecordText';

export function YearTable({ statistics }: { statistics: BandStatistics }) {
  const portfolios = listHeadlinePortfolios(statistics, { isAbbreviated: useIsNarrowWindow() });
  const rows = statistics.benchmark.years.map(({ year }) => ({
    label: `${year}`,
    caption: describePartialYear(statistics, year),
    cells: portfolios.map(({ record }) => {
      const percent = getYearReturn(record, year);
      return { text: formatReturn(percent), color: getChangeColor(percent) };
    }),
  }));
  return (
    <Section title="Year by year">
      <FigureTable
        rowHeading="Year"
        columnHeadings={portfolios.map(({ label }) => label)}
        rows={rows.reverse()}
      />
    </Section>
  );
}

export function RiskTable({ statistics }: { statistics: BandStatistics }) {
  const rows = listAllPortfolios(statistics).map(({ label, record }) => ({
    label,
    cells: [
      { text: formatMoney(record.growth.at(-1), { digits: 0 }) },
      { text: formatPercent(record.maxDrawdownPct) },
      { text: formatPercent(record.annualTurnoverPct, { digits: 0 }) },
    ],
  }));
  return (
    <Section title="Risk and trading">
      <FigureTable
        rowHeading="Band"
        columnHeadings={['$10,000 became', 'Worst fall', 'Turnover']}
        rows={rows}
      />
      <Text variant="caption" color="textTertiary">
        Worst fall is the largest drop from a peak. Turnover is how much of the portfolio was
        replaced in a year: the higher it is, the more that costs and taxes would take.
      </Text>
    </Section>
  );
}
