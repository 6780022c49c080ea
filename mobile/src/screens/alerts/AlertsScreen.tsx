import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFavoritesQuery } from '../../api/favorites';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { spacing } from '../../theme';
import { AlertInbox } from './AlertInbox';
import { FavoriteAlertsList } from './FavoriteAlertsList';
import { PermissionBanner } from './PermissionBanner';
import { listAlertedFavorites } from './useAlertToggles';

const TABS = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'companies', label: 'Companies' },
] as const;

export function AlertsScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('inbox');
  const favorites = useFavoritesQuery().data;
  const hasAlerts = favorites !== undefined && listAlertedFavorites(favorites).length > 0;
  return (
    <Screen testID="alerts-screen" header={<Header title="Alerts" />}>
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl isStretched options={TABS} value={tab} onChange={setTab} />
        <PermissionBanner hasAlerts={hasAlerts} />
      </Column>
      {tab === 'inbox' ? (
        <AlertInbox hasAlerts={hasAlerts} onChooseAlerts={() => setTab('companies')} />
      ) : (
        <FavoriteAlertsList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
