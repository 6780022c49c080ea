import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Target } from '../../api/targets';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatMoney, formatPercentChange, formatPrice, getChangeColor } from '../../format/number';
import { spacing } from '../../theme';
import { ConeChart } from './ConeChart';

// Above this price, cents would suggest a precision that the range does not have.
const MIN_WHOLE_DOLLAR_PRICE = 50;

function describeRange({ lowPrice, highPrice }: Target): string {
  const formatBound = (price: number) =>
    lowPrice < MIN_WHOLE_DOLLAR_PRICE ? formatPrice(price) : formatMoney(price, { digits: 0 });
  return `8 times in 10, expect between ${formatBound(lowPrice)} and ${formatBound(highPrice)}.`;
}

export function TargetCard({ target }: { target: Target }) {
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const values = useMemo(
    () => ({ ...target, closes: target.history.map(({ close }) => close) }),
    [target],
  );
  const selectedPoint = selectedIndex === null ? undefined : target.history[selectedIndex];
  const expectedChange = formatPercentChange(target.expectedChangePct, 1);
  const impliedPrice = formatPrice(target.impliedPrice);
  const summary = `Smart target: ${expectedChange}, from ${formatPrice(target.basePrice)} to ${impliedPrice} by ${formatDate(target.targetDate, 'long')}.`;

  return (
    <Card gap="sm">
      <Row align="baseline" justify="space-between" wrap style={styles.figures}>
        {selectedPoint ? (
          <Text variant="figureLarge">{formatPrice(selectedPoint.close)}</Text>
        ) : (
          <Row align="baseline" wrap style={styles.figures}>
            <Text variant="figureLarge" color={getChangeColor(target.expectedChangePct.toFixed(1))}>
              {expectedChange}
            </Text>
            <Text variant="figureStrong" testID="implied-price">
              {impliedPrice}
            </Text>
          </Row>
        )}
        <Text variant="caption" color="textTertiary">
          {selectedPoint
            ? `Close on ${formatDate(selectedPoint.date)}`
            : `by ${formatDate(target.targetDate)}`}
        </Text>
      </Row>
      <ConeChart
        values={values}
        summary={summary}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Row style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.range}>
          {describeRange(target)}
        </Text>
        <IconButton
          icon={Info}
          variant="plain"
          color="textTertiary"
          label="How accurate is the smart target?"
          onPress={() => navigation.navigate('Methodology', { topic: 'target' })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: spacing.sm, flexShrink: 1 },
  // The button's touch target extends into the card's padding.
  footer: { marginTop: -spacing.sm, marginRight: -spacing.md, marginBottom: -spacing.md },
  range: { flex: 1 },
});
