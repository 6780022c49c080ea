import type { CompanySummary } from '../../api/companies';
import { ScoreRing } from '../../components/ScoreRing';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeScore } from '../../format/score';
import { createStyles, radius, sizes, spacing } from '../../theme';

const RING_SIZE = 30;

export function TickerTag({ company, onPress }: { company: CompanySummary; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${company.ticker}, ${company.name}, ${describeScore(company.score)}`}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="sm" style={styles.pill}>
        <Text variant="figureSmallStrong">{company.ticker}</Text>
        <ScoreRing score={company.score} size={RING_SIZE} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    padding: 3,
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
