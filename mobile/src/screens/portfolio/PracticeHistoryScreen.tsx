import History from 'lucide-react-native/icons/history';

import { usePracticeHistoryQuery } from '../../api/practice';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { HistoryRow } from './HistoryRow';

export function PracticeHistoryScreen() {
  const openSearch = useOpenSearch();
  return (
    <Screen header={<Header title="Practice history" />}>
      <PagedList
        query={usePracticeHistoryQuery()}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <HistoryRow entry={entry} />}
        empty={
          <EmptyState
            icon={History}
            title="No trades yet"
            message="Your trades, dividends and splits will be listed here."
            action={{
              label: 'Find a company',
              onPress: openSearch,
            }}
          />
        }
      />
    </Screen>
  );
}
