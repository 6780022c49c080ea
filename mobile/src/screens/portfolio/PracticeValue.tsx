import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/network';
import type { PracticePortfolio } from '../../api/practice';
import { PriceChart } from '../../components/charts/PriceChart';
import type { ChartPoint } from '../../components/charts/series';
import { Column, Row } from '../../components/Stack';
import { StaleTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatAsOf, formatDate } from '../../format/date';
import { formatCurrency, formatMoney, getChangeColor } from '../../format/number';
import { spacing } from '../../theme';
import { formatGain } from './formatGain';

interface Props {
  portfolio: PracticePortfolio;
  values: ChartPoint[] | undefined;
}

const MIN_CHART_POINT_COUNT = 2;

/** The total value and its chart. Under a press on the chart, the figures are that day's. */
export function PracticeValue({ portfolio, values }: Props) {
  const isOnline = useIsOnline();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const { startingCash, convertedTotal, asOf, isStale } = portfolio;
  const gain = selectedPoint ? selectedPoint.value - Number(startingCash) : portfolio.gain;
  const gainPct = (Number(gain) / Number(startingCash)) * 100;

  return (
    <Column gap="sm">
      <Column>
        <Row gap="sm">
          <Text variant="caption" color="textTertiary">
            {selectedPoint ? `Value on ${formatDate(selectedPoint.date, 'long')}` : 'Total value'}
          </Text>
          {asOf && (isStale || !isOnline) ? (
            <Text variant="figureTiny" color="textTertiary">
              {formatAsOf(asOf)}
            </Text>
          ) : null}
          {isStale && <StaleTag />}
        </Row>
        <Text variant="figureHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(selectedPoint?.value ?? portfolio.totalValue)}
        </Text>
        <Text variant="bodySmall" color="textTertiary">
          <Text variant="figureSmallStrong" color={getChangeColor(gain)}>
            {formatGain(gain, gainPct)}
          </Text>
          {` since ${formatMoney(startingCash, { digits: 0 })}`}
        </Text>
        {convertedTotal && (
          <Text
            variant="figureSmall"
            color="textTertiary"
            style={[styles.converted, selectedPoint && styles.hidden]}
          >
            {`≈ ${formatCurrency(convertedTotal.amount, convertedTotal.currency)}`}
          </Text>
        )}
      </Column>
      {values && values.length >= MIN_CHART_POINT_COUNT && (
        <View style={styles.chart}>
          <PriceChart
            label="Portfolio value"
            points={values}
            height={112}
            onSelect={setSelectedPoint}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.lg },
  converted: { marginTop: spacing.xs },
  // Today's rate does not apply to a past value. The line keeps its height to avoid a layout shift.
  hidden: { opacity: 0 },
});
