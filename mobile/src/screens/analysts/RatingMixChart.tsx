import { Rect } from 'react-native-svg';

import type { RatingMonth } from '../../api/analysts';
import { type ChartColumn, ColumnChart } from '../../components/charts/ColumnChart';
import { ChartLegend } from '../../components/charts/TimeSeriesChart';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatNumber, formatPercent } from '../../format/number';
import { type Colors, useTheme } from '../../theme';
import { RATINGS } from './analystText';

const SEGMENT_GAP = 2;

function buildColumn(month: RatingMonth, colors: Colors): ChartColumn {
  const bases = { buy: 0, hold: month.buy, sell: month.buy + month.hold };
  return {
    date: month.date,
    values: [0, bases.sell + month.sell],
    readings: RATINGS.map(({ key, label }) => `${month[key]} ${label}`),
    renderMarks: (getY, barWidth) =>
      RATINGS.filter(({ key }) => month[key] > 0).map(({ key, color }) => {
        const top = getY(bases[key] + month[key]);
        return (
          <Rect
            key={key}
            x={-barWidth / 2}
            y={top}
            width={barWidth}
            height={Math.max(1, getY(bases[key]) - top - SEGMENT_GAP)}
            rx={3}
            fill={colors[color]}
          />
        );
      }),
  };
}

function formatBuyShare({ buy, hold, sell }: RatingMonth): string {
  return formatPercent((100 * buy) / (buy + hold + sell), { digits: 0 });
}

function describeTrend(first: RatingMonth, last: RatingMonth): string {
  const [before, now] = [formatBuyShare(first), formatBuyShare(last)];
  if (first === last) return `${now} say buy.`;
  const comparison = before === now ? 'the same as' : `against ${before}`;
  return `${now} say buy, ${comparison} in ${formatDate(first.date, 'month')}.`;
}

export function RatingMixChart({ months }: { months: readonly RatingMonth[] }) {
  const { colors } = useTheme();
  const [first, last] = [months[0], months.at(-1)];
  if (!first || !last) return null;
  return (
    <Column gap="sm">
      <Text variant="bodySmall" color="textSecondary">
        {describeTrend(first, last)}
      </Text>
      <ColumnChart
        title="Ratings by month"
        columns={months.map((month) => buildColumn(month, colors))}
        formatTick={(count) => (Number.isInteger(count) ? formatNumber(count) : '')}
        height={148}
      />
      <ChartLegend entries={RATINGS} />
    </Column>
  );
}
