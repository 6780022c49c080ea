import { StyleSheet, View } from 'react-native';

import type { EarningsQuarter } from '../../api/earnings';
import { Divider } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { type ColorName, spacing } from '../../theme';
import {
  describeGrowth,
  describeSurprise,
  formatChange,
  formatFigure,
  type Metric,
  selectFigures,
} from './metrics';

interface Props {
  /** Newest first. */
  quarters: readonly EarningsQuarter[];
  metric: Metric;
  /** Adds the report's date, the growth and the price move to each row. */
  isDetailed?: boolean;
}

const HEADINGS = ['○ Expected', '● Actual', 'Surprise'];
const MAX_FONT_SCALE = 1.3;

export function ResultsTable({ quarters, metric, isDetailed = false }: Props) {
  return (
    <View>
      <Row aria-hidden style={styles.headings}>
        {['Quarter', ...HEADINGS].map((heading, index) => (
          <Text
            key={heading}
            variant="footnote"
            color="textTertiary"
            align={index === 0 ? 'left' : 'right'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {quarters.map((quarter) => (
        <View key={quarter.period}>
          <Divider />
          <ResultRow quarter={quarter} metric={metric} isDetailed={isDetailed} />
        </View>
      ))}
    </View>
  );
}

function ResultRow({
  quarter,
  metric,
  isDetailed,
}: Omit<Props, 'quarters'> & { quarter: EarningsQuarter }) {
  const { estimate, actual, outcome, surprisePct, yearAgo, growthPct } = selectFigures(
    quarter,
    metric,
  );
  const period = formatDate(quarter.period, 'month');
  const [expected, reported] = [formatFigure(estimate, metric), formatFigure(actual, metric)];
  const surprise = describeSurprise(outcome, surprisePct);
  const details = [
    `Reported ${formatDate(quarter.reportDate)}`,
    growthPct !== null && `${formatChange(growthPct)} YoY`,
    actual !== null && yearAgo !== null && yearAgo < 0 && describeGrowth(quarter, metric),
    quarter.priceMovePct !== null && `Stock ${formatChange(quarter.priceMovePct)}`,
  ].filter((detail) => detail !== false);
  const label = `${period}: expected ${expected}, actual ${reported}, surprise ${surprise.label}`;
  return (
    <Column
      accessible
      aria-label={isDetailed ? [label, ...details].join('. ') : label}
      style={styles.row}
    >
      <Row>
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
          {period}
        </Text>
        <FigureCell text={expected} color={estimate === null ? 'textTertiary' : 'textPrimary'} />
        <FigureCell text={reported} color={actual === null ? 'textTertiary' : 'textPrimary'} />
        <FigureCell text={surprise.label} color={surprise.color} />
      </Row>
      {isDetailed && (
        <Text variant="footnote" color="textTertiary">
          {details.map((detail) => detail.replaceAll(' ', '\u00a0')).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

function FigureCell({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text
      variant="figureSmall"
      color={color}
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: spacing.sm },
  row: { gap: 2, paddingVertical: spacing.sm + 1 },
  cell: { flex: 1 },
});
