import { useWindowDimensions, View } from 'react-native';

import { Glow } from '../../components/Mark';
import { ScoreGauge } from '../../components/ScoreGauge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getScoreBand } from '../../format/score';
import { createStyles, radius, spacing } from '../../theme';

const MAX_GAUGE_SIZE = 200;

/** An example score with its four factors. It describes no real company. */
export function ScoreIllustration() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.illustration}>
      <Glow />
      <Row justify="space-between">
        <FactorPill name="Quality" score={91} offset={8} />
        <FactorPill name="Growth" score={78} offset={-4} />
      </Row>
      <Row justify="center">
        <ScoreGauge
          score={86}
          size={Math.min(MAX_GAUGE_SIZE, height * 0.24)}
          backgroundColor="background"
        />
      </Row>
      <Row justify="space-between" style={styles.lowerRow}>
        <FactorPill name="Value" score={34} offset={0} />
        <FactorPill name="Momentum" score={88} offset={10} />
      </Row>
    </View>
  );
}

function FactorPill({ name, score, offset }: { name: string; score: number; offset: number }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.pill, { top: offset }]}>
      <Text variant="label" color="textSecondary" allowFontScaling={false}>
        {name}
      </Text>
      <Text variant="figureSmallStrong" color={getScoreBand(score).color} allowFontScaling={false}>
        {score}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  lowerRow: { marginTop: spacing.lg, paddingHorizontal: spacing.md },
  pill: {
    height: 32,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
}));
