import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { useAccountQuery } from '../../api/account';
import { ListCard } from '../../components/Card';
import { Header, PageTitle } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCollapsedTitle } from '../../hooks/useCollapsedTitle';
import type { ScreenProps } from '../../navigation/routes';
import { LegalLinks } from '../paywall/LegalLinks';
import { AccountCard } from './AccountCard';
import { PreferencesCard } from './PreferencesCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { headerTitle, onScroll } = useCollapsedTitle('Settings');
  return (
    <ScrollScreen header={<Header title={headerTitle} />} onScroll={onScroll}>
      <PageTitle title="Settings" />
      <QueryBoundary query={useAccountQuery()} skeleton={<SkeletonRows count={6} />}>
        {(account) => (
          <>
            <AccountCard account={account} />
            <Section title="Preferences">
              <PreferencesCard account={account} />
            </Section>
            <Section title="More">
              <ListCard>
                <ListRow
                  icon={BookOpen}
                  title="Methodology and disclaimer"
                  onPress={() => navigation.navigate('Methodology')}
                />
                <ListRow
                  icon={UserRoundX}
                  title="Blocked people"
                  onPress={() => navigation.navigate('BlockedAuthors')}
                />
                {account.role === 'moderator' && (
                  <ListRow
                    icon={ShieldAlert}
                    title="Moderation"
                    onPress={() => navigation.navigate('Moderation')}
                  />
                )}
              </ListCard>
            </Section>
          </>
        )}
      </QueryBoundary>
      <ListCard>
        <SignOutRow />
        <ListRow
          icon={Trash}
          title="Delete account"
          titleColor="negative"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Column gap="sm" align="center">
        <Text variant="caption" color="textTertiary" align="center">
          Scores are research, not investment advice.
        </Text>
        <LegalLinks />
        <Text variant="figureTiny" color="textTertiary">
          Fourscore {Constants.expoConfig?.version}
        </Text>
      </Column>
    </ScrollScreen>
  );
}
