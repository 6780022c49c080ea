import Triangle from 'lucide-react-native/icons/triangle';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCount, getChangeColor } from '../../format/number';

/** A score's change over 30 days. `change` is null when there was no score then. */
export function ScoreChange({ change }: { change: number | null }) {
  if (!change) {
    return (
      <Text variant="caption" color="textTertiary">
        {change === 0 ? 'No change in 30 days' : 'No score 30 days ago'}
      </Text>
    );
  }
  const color = getChangeColor(change);
  const points = Math.abs(change);
  return (
    <Row
      accessible
      aria-label={`${change > 0 ? 'Up' : 'Down'} ${formatCount(points, 'point')} in 30 days`}
      gap="xs"
      wrap
    >
      <View style={change < 0 && styles.flipped}>
        <Icon icon={Triangle} size={9} color={color} isFilled />
      </View>
      <Text variant="figureSmallStrong" color={color}>
        {points}
      </Text>
      <Text variant="caption" color="textTertiary">
        in 30 days
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ rotate: '180deg' }] } });
