import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { TargetStatistics } from '../../api/targets';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber, formatPercent } from '../../format/number';
import { type ColorName, useTheme } from '../../theme';
import {
  describeCoverage,
  describeError,
  describeRanking,
  MARGIN_IN_STANDARD_ERRORS,
} from './accuracyText';
import { Lead } from './Explanation';

interface Props {
  statistics: TargetStatistics;
}

const METHODS = [
  { key: 'network', label: 'Smart target', color: 'primary' },
  { key: 'ridge', label: 'Simple model', color: 'textTertiary' },
  { key: 'momentum', label: 'Past winners', color: 'textTertiary' },
] as const;
const COVERAGE_SEGMENT_COUNT = 10;
const METHOD_ROW_HEIGHT = 28;

export function CoverageCard({ statistics }: Props) {
  const filledCount = (statistics.network.rangeCoveragePct / 100) * COVERAGE_SEGMENT_COUNT;
  return (
    <Card gap="md">
      <Lead {...describeCoverage(statistics)} />
      <Row aria-hidden gap="xs">
        {Array.from({ length: COVERAGE_SEGMENT_COUNT }, (_, index) => (
          <ProgressBar key={index} fraction={filledCount - index} style={styles.fill} />
        ))}
      </Row>
    </Card>
  );
}

export function ErrorCard({ statistics }: Props) {
  const rows = [
    ...METHODS.map((method) => ({
      ...method,
      errorPct: statistics[method.key].meanAbsoluteErrorPct,
    })),
    {
      label: 'Long-run average',
      color: 'textTertiary' as const,
      errorPct: statistics.historicalAverageErrorPct,
    },
  ];
  const maxErrorPct = Math.max(...rows.map(({ errorPct }) => errorPct));
  return (
    <Card gap="md">
      <Lead {...describeError(statistics)} />
      <Column>
        {rows.map(({ label, color, errorPct }) => (
          <MethodRow
            key={label}
            label={label}
            color={color}
            value={formatPercent(errorPct)}
            spokenValue={`average miss ${formatPercent(errorPct)}`}
          >
            <ProgressBar fraction={errorPct / maxErrorPct} color={color} />
          </MethodRow>
        ))}
      </Column>
    </Card>
  );
}

export function RankingCard({ statistics }: Props) {
  const { colors } = useTheme();
  const rows = METHODS.map((method) => ({
    ...method,
    correlation: statistics[method.key].rankCorrelation,
    margin: MARGIN_IN_STANDARD_ERRORS * statistics[method.key].rankCorrelationStandardError,
  }));
  const extent = Math.max(...rows.map(({ correlation, margin }) => Math.abs(correlation) + margin));
  const getPercent = scaleLinear([-extent, extent], [4, 96]);
  const getX = (correlation: number) => `${getPercent(correlation)}%`;
  return (
    <Card gap="md">
      <Lead {...describeRanking(statistics)} />
      <Column>
        {rows.map(({ label, color, correlation, margin }) => {
          const value = formatNumber(correlation, { digits: 2, signed: true });
          return (
            <MethodRow
              key={label}
              label={label}
              color={color}
              value={value}
              spokenValue={`${value}, give or take ${formatNumber(margin, { digits: 2 })}`}
            >
              <Svg width="100%" height={METHOD_ROW_HEIGHT}>
                <Line x1="50%" x2="50%" y1="0%" y2="100%" stroke={colors.borderStrong} />
                <Line
                  x1={getX(correlation - margin)}
                  x2={getX(correlation + margin)}
                  y1="50%"
                  y2="50%"
                  stroke={colors[color]}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
                <Circle
                  cx={getX(correlation)}
                  cy="50%"
                  r={5}
                  fill={colors[color]}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              </Svg>
            </MethodRow>
          );
        })}
        <View aria-hidden>
          <MethodRow>
            <Text variant="footnote" color="textTertiary" align="center">
              0 · chance
            </Text>
          </MethodRow>
        </View>
      </Column>
      <Text variant="caption" color="textTertiary">
        “Simple model” uses the same measures without a neural network. “Past winners” favours the
        stocks that rose most.
      </Text>
    </Card>
  );
}

interface MethodRowProps {
  label?: string;
  color?: ColorName;
  value?: string;
  spokenValue?: string;
  children: ReactNode;
}

function MethodRow({ label, color, value, spokenValue, children }: MethodRowProps) {
  const isHighlighted = color === 'primary';
  return (
    <Row
      accessible
      aria-label={label && `${label}: ${spokenValue}`}
      gap="sm"
      style={label ? styles.methodRow : null}
    >
      <Text
        variant={isHighlighted ? 'captionStrong' : 'caption'}
        color={isHighlighted ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.fill}>{children}</View>
      <Text
        variant={isHighlighted ? 'figureSmallStrong' : 'figureSmall'}
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  methodRow: { minHeight: METHOD_ROW_HEIGHT },
  label: { width: 104 },
  value: { width: 44 },
});
