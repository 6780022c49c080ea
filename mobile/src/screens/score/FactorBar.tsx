import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Factor } from '../../api/scores';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getScoreBand } from '../../format/score';
import { sizes, spacing } from '../../theme';
import { FACTOR_TEXT, formatWeight } from './factorText';

interface Props {
  factor: Factor;
  score: number;
  weight: number;
  onPress: () => void;
}

const LABEL_WIDTH = 80;

export function FactorBar({ factor, score, weight, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  const { label } = FACTOR_TEXT[factor];
  return (
    <Touchable
      aria-label={`${label} ${score} out of 100, weight ${formatWeight(weight)}`}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="bodyStrong" style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      <ProgressBar fraction={score / 100} color={getScoreBand(score).color} style={styles.bar} />
      <Text variant="figureStrong" align="right" style={styles.figure}>
        {score}
      </Text>
      <Text variant="figureTiny" color="textTertiary" align="right" style={styles.figure}>
        {formatWeight(weight)}
      </Text>
      <Icon icon={ChevronRight} size={14} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
  bar: { flex: 1 },
  figure: { minWidth: 28 },
});
