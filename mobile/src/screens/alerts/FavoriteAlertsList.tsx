import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { type FavoriteList, useFavoritesQuery } from '../../api/favorites';
import { useIsOnline } from '../../api/network';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollContent, useBottomInset } from '../../components/Screen';
import { SectionTitle } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { FavoriteAlertsCard } from './FavoriteAlertsCard';
import { listAlertedFavorites } from './useAlertToggles';

export function FavoriteAlertsList() {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const query = useFavoritesQuery();
  const refreshProps = usePullToRefresh(() => query.refetch());
  const favorites = query.data;

  if (!favorites?.items.length) {
    const openSearch = () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    return (
      <ScrollContent>
        <QueryBoundary query={query} skeleton={<SkeletonRows />}>
          {() => (
            <Card>
              <EmptyState
                icon={Star}
                title="No favourites yet"
                message="Star a company, then choose its alerts here."
                action={{ label: 'Search companies', onPress: openSearch }}
              />
            </Card>
          )}
        </QueryBoundary>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={favorites.items}
      extraData={favorites}
      keyExtractor={({ company }) => company.ticker}
      renderItem={({ item }) => <FavoriteAlertsCard company={item.company} favorites={favorites} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      ListHeaderComponent={<AlertAllowance favorites={favorites} />}
    />
  );
}

function AlertAllowance({ favorites }: { favorites: FavoriteList }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { alertLimit } = favorites;
  const alertedCount = listAlertedFavorites(favorites).length;
  return (
    <View style={styles.allowance}>
      {alertLimit !== null && (
        <Notice
          title={`${Math.min(alertedCount, alertLimit)} of ${alertLimit} free companies in use`}
          message={
            alertedCount > alertLimit
              ? 'The others are paused and keep their settings.'
              : 'Plus has alerts for every favourite.'
          }
          action={{ label: 'Get Plus', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <SectionTitle title="Your favourites" note={isOnline ? undefined : OFFLINE_MESSAGE} />
    </View>
  );
}

const styles = StyleSheet.create({ allowance: { gap: spacing.lg, paddingVertical: spacing.sm } });
