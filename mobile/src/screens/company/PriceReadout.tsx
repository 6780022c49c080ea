import { StyleSheet, View } from 'react-native';

import type { CompanyDetail, CompanySummary, PriceRange } from '../../api/companies';
import { useMarketStatusQuery } from '../../api/market';
import { useIsOnline } from '../../api/network';
import type { ChartPoint } from '../../components/charts/series';
import { Row } from '../../components/Stack';
import { StaleTag, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatAsOf, formatDate } from '../../format/date';
import {
  formatNumber,
  formatPercentChange,
  formatPrice,
  getChangeColor,
} from '../../format/number';
import { spacing } from '../../theme';

interface Props {
  company: CompanySummary;
  detail: CompanyDetail | undefined;
  /** The range of `points`. */
  range: PriceRange | undefined;
  points: readonly ChartPoint[];
  /** The point under a press, which replaces the last price. */
  selectedPoint: ChartPoint | null;
}

export function PriceReadout({ company, detail, range, points, selectedPoint }: Props) {
  const isOnline = useIsOnline();
  const market = useMarketStatusQuery().data;
  const [firstPoint] = points;
  const price = selectedPoint?.value ?? company.lastPrice;
  const rangeChangePct = price && firstPoint ? (price / firstPoint.value - 1) * 100 : null;
  const dayChangePct = detail?.delistedOn ? null : company.changePct;
  const changePct = selectedPoint ? rangeChangePct : dayChangePct;
  const caption = selectedPoint
    ? formatDate(selectedPoint.date, 'long')
    : describePriceTime(company, detail, isOnline);

  return (
    <View>
      <Row gap="sm" align="baseline">
        <Text testID="company-price" variant="figureHero">
          {formatPrice(price)}
        </Text>
        {price !== null && changePct !== null && (
          <Text
            testID="company-change"
            variant="figureSmall"
            color={getChangeColor(changePct)}
            numberOfLines={2}
            style={styles.shrink}
          >
            {formatChange(price, changePct)}
          </Text>
        )}
      </Row>
      <Row gap="sm" style={styles.captionRow}>
        <Row fill wrap style={styles.labels}>
          <Text testID="company-price-time" variant="figureTiny" color="textTertiary">
            {caption}
          </Text>
          {detail?.isStale && <StaleTag />}
          {market?.isSimulated && <Tag label="Simulated data" />}
        </Row>
        {points.length > 1 && (
          // Hidden, not removed, under a press: a reflow would move the chart under the finger.
          <Text variant="figureTiny" color="textTertiary" style={selectedPoint && styles.hidden}>
            {range}{' '}
            <Text variant="figureTiny" color={getChangeColor(rangeChangePct)}>
              {formatPercentChange(rangeChangePct, 1)}
            </Text>
          </Text>
        )}
      </Row>
    </View>
  );
}

/** "+3.00 (+1.42%)", for the change that ended at `price`. */
function formatChange(price: number, changePct: number): string {
  const amount = price - price / (1 + changePct / 100);
  const amountText = formatNumber(amount, { digits: price < 1 ? 4 : 2, signed: true });
  return `${amountText} (${formatPercentChange(changePct)})`;
}

function describePriceTime(
  { updatedAt }: CompanySummary,
  detail: CompanyDetail | undefined,
  isOnline: boolean,
): string {
  if (!updatedAt) return 'No price yet';
  if (detail?.delistedOn) return `Last traded · ${formatDate(detail.asOf, 'long')}`;
  if (isOnline && detail?.isClosingPrice) return `At close · ${formatDate(detail.asOf)}`;
  return formatAsOf(updatedAt);
}

const styles = StyleSheet.create({
  // As tall as a tag, so that one arriving later does not move the chart.
  captionRow: { minHeight: 19 },
  labels: { columnGap: spacing.sm, rowGap: spacing.xs },
  shrink: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
