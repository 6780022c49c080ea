import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Account } from '../../api/account';
import { useActiveEntitlementQuery } from '../../api/entitlements';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeEntitlement } from '../paywall/entitlementText';
import { Avatar } from '../timeline/Avatar';

export function AccountCard({ account }: { account: Account }) {
  const navigation = useNavigation();
  const entitlement = useActiveEntitlementQuery().data;
  const displayName = account.displayName ?? '';
  const isSubscriber = account.tier === 'subscriber';
  const subscriberSubtitle = entitlement ? describeEntitlement(entitlement) : 'Active';
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={account.email}
        aria-label={`Edit profile, ${displayName}, ${account.email}`}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon={Sparkles}
        title={isSubscriber ? 'Fourscore Plus' : 'Get Fourscore Plus'}
        subtitle={isSubscriber ? subscriberSubtitle : 'Factors, smart targets, unlimited alerts'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListCard>
  );
}
