import Store from 'lucide-react-native/icons/store';

import type { usePlansQuery } from '../../api/entitlements';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryBoundary';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import type { Plan } from '../../services/billing';
import { radius } from '../../theme';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import { PURCHASE_NOTICES } from './purchaseNotices';

interface Props {
  query: ReturnType<typeof usePlansQuery>;
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ query, selectedPlan, onSelect }: Props) {
  const plans = query.data ?? [];
  if (plans.length > 0) {
    return (
      <Column role="radiogroup" aria-label="Plans" gap="md">
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            monthlyPlan={plans.find(({ period }) => period === 'month')}
            isSelected={plan === selectedPlan}
            onPress={() => onSelect(plan)}
          />
        ))}
      </Column>
    );
  }
  if (query.fetchStatus === 'idle') {
    const { title, message } = PURCHASE_NOTICES.unavailable;
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <Card>
        <EmptyState icon={Store} iconColor="negative" {...{ title, message, action }} />
      </Card>
    );
  }
  const skeleton = (
    <Column accessible aria-label="Loading" aria-busy gap="md">
      <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={radius.lg} />
      <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={radius.lg} />
    </Column>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}
