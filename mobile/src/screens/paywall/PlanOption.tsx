import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCurrency } from '../../format/number';
import type { Plan } from '../../services/billing';
import { createStyles, fonts, radius, spacing } from '../../theme';

export const PLAN_OPTION_HEIGHT = 68;

const MONTHS_PER_YEAR = 12;

interface Props {
  plan: Plan;
  /** The plan that a yearly plan's saving is measured against. */
  monthlyPlan: Plan | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, monthlyPlan, isSelected, onPress }: Props) {
  const styles = useStyles();
  const isYearly = plan.period === 'year';
  const monthlyPrice = Number(plan.price) / (isYearly ? MONTHS_PER_YEAR : 1);
  // Rounded down, so that the saving is never overstated.
  const savingPct = monthlyPlan
    ? Math.floor(100 * (1 - monthlyPrice / Number(monthlyPlan.price)))
    : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'primary' : 'textTertiary'}
      />
      <Column fill>
        <Row gap="sm" wrap>
          <Text variant="bodyStrong">{isYearly ? 'Yearly' : 'Monthly'}</Text>
          {savingPct > 0 && <Tag label={`Save ${savingPct}%`} color="primary" variant="solid" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {isYearly
            ? `${formatCurrency(monthlyPrice, plan.currency)} a month, billed yearly`
            : 'Billed every month'}
        </Text>
      </Column>
      <Text variant="subheading" style={styles.price}>
        {formatCurrency(plan.price, plan.currency)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  price: { fontFamily: fonts.monoBold },
}));
