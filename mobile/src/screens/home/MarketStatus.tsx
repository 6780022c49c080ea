import { useMarketStatusQuery } from '../../api/market';
import { useIsOnline } from '../../api/network';
import { Row } from '../../components/Stack';
import { Dot } from '../../components/StatTile';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { createStyles, radius, spacing } from '../../theme';

/** Hidden while offline, when the cached status may no longer be true. */
export function MarketStatusPill() {
  const styles = useStyles();
  const { data } = useMarketStatusQuery();
  if (!useIsOnline() || !data) return null;
  return (
    <Row
      accessible
      aria-label={data.isOpen ? 'Market open' : 'Market closed'}
      gap="xs"
      style={styles.pill}
    >
      <Dot color={data.isOpen ? 'positive' : 'textTertiary'} size={6} />
      <Text variant="figureTiny" color="textSecondary" maxFontSizeMultiplier={1}>
        {data.isOpen ? 'Open' : 'Closed'}
      </Text>
    </Row>
  );
}

export function SimulatedDataLabel() {
  const styles = useStyles();
  if (!useMarketStatusQuery().data?.isSimulated) return null;
  return (
    <Row gap="sm" style={styles.label}>
      <Tag label="Simulated data" color="warning" />
      <Text variant="footnote" color="textTertiary" style={styles.explanation}>
        These are not real prices.
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    height: 28,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  explanation: { flexShrink: 1 },
}));
