import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';

import { useActiveEntitlementQuery } from '../../api/entitlements';
import { ListCard } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonRows } from '../../components/Skeleton';
import { describeEntitlement, STORES } from './entitlementText';

export function SubscriptionStatus() {
  const query = useActiveEntitlementQuery();
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows count={1} />}>
      {(entitlement) => {
        const store = entitlement?.store && STORES[entitlement.store];
        return (
          <ListCard>
            <ListRow
              leading={<IconTile icon={CircleCheck} color="positive" />}
              title="You're subscribed"
              subtitle={entitlement ? describeEntitlement(entitlement) : undefined}
            />
            {store && (
              <ListRow
                icon={CreditCard}
                title="Manage subscription"
                subtitle={`Change or cancel in ${store.name}`}
                trailing={<Icon icon={ExternalLink} size={16} color="textTertiary" />}
                onPress={() => void Linking.openURL(store.manageUrl)}
              />
            )}
          </ListCard>
        );
      }}
    </QueryBoundary>
  );
}
