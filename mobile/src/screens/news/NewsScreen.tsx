import Newspaper from 'lucide-react-native/icons/newspaper';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { useFavoritesQuery } from '../../api/favorites';
import { useInvalidate } from '../../api/refresh';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { NewsList } from './NewsList';

type Scope = 'all' | 'favorites';

const SCOPES: Option<Scope>[] = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favourites' },
];

export function NewsScreen() {
  const openSearch = useOpenSearch();
  const [scope, setScope] = useState<Scope>('all');
  const favoriteCount = useFavoritesQuery().data?.items.length;
  const refreshNews = useInvalidate('news');

  function renderEmptyState() {
    if (scope === 'all') {
      return (
        <EmptyState
          icon={Newspaper}
          title="No stories yet"
          message="Headlines appear here as they are published."
          action={{ label: 'Check again', onPress: refreshNews }}
        />
      );
    }
    return favoriteCount === 0 ? (
      <EmptyState
        icon={Star}
        title="Follow companies to see their news"
        message="Tap the star on a company and its stories appear here."
        action={{ label: 'Search companies', onPress: openSearch }}
      />
    ) : (
      <EmptyState
        icon={Newspaper}
        title="No stories about your favourites yet"
        action={{ label: 'Show all news', onPress: () => setScope('all') }}
      />
    );
  }

  return (
    <Screen
      testID="news-screen"
      header={
        <TabHeader
          title="News"
          actions={<SegmentedControl options={SCOPES} value={scope} onChange={setScope} />}
        />
      }
    >
      <NewsList
        // A new list for other favorites, so that their older stories do not count as new.
        key={scope === 'all' ? scope : favoriteCount}
        filter={{ scope }}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
