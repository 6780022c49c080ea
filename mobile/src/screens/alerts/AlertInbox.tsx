import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import {
  type Alert,
  useAlertsQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  useUnreadAlertCount,
} from '../../api/alerts';
import { useIsOnline } from '../../api/network';
import { getPageItems } from '../../api/paging';
import { useInvalidate } from '../../api/refresh';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionTitle } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { AlertRow } from './AlertRow';

interface Props {
  hasAlerts: boolean;
  onChooseAlerts: () => void;
}

export function AlertInbox({ hasAlerts, onChooseAlerts }: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const query = useAlertsQuery();
  const unreadCount = useUnreadAlertCount();
  const markRead = useMarkAlertReadMutation();
  const markAllRead = useMarkAllAlertsReadMutation();
  const refreshAlerts = useInvalidate('alerts');

  function openAlert({ id, isRead, company }: Alert) {
    if (!isRead) markRead.mutate(id);
    navigation.navigate('Company', { ticker: company.ticker });
  }

  return (
    <PagedList
      query={query}
      onRefresh={refreshAlerts}
      getKey={(alert) => alert.id}
      renderItem={(alert) => <AlertRow alert={alert} now={now} onPress={() => openAlert(alert)} />}
      header={
        getPageItems(query.data).length > 0 && (
          <SectionTitle
            title={unreadCount > 0 ? `${unreadCount} unread` : 'All caught up'}
            asOf={isOnline ? undefined : new Date(query.dataUpdatedAt).toISOString()}
            action={
              unreadCount > 0 && isOnline
                ? { label: 'Mark all read', onPress: () => markAllRead.mutate() }
                : undefined
            }
          />
        )
      }
      empty={
        <EmptyState
          icon={Bell}
          title="No alerts yet"
          message={
            hasAlerts
              ? 'When something changes at a company you follow, it will appear here.'
              : 'Hear when a score moves, analysts change their view or results come in.'
          }
          action={{ label: 'Choose alerts', onPress: onChooseAlerts }}
        />
      }
    />
  );
}
