import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { useAccountState } from '../../api/accountState';
import { type Favorite, useFavoritesQuery } from '../../api/favorites';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { FAVORITE_ORDER_OPTIONS, type FavoriteOrder, sortFavorites } from './favoriteOrder';

/** A long list is revealed in steps, so that the sections below it stay within reach. */
const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 25;

export function FavoritesSection() {
  const query = useFavoritesQuery();
  const [order, setOrder] = useAccountState<FavoriteOrder>('favorite-order', 'added');
  const [isSortOpen, setIsSortOpen] = useState(false);
  const favoriteCount = query.data?.items.length ?? 0;
  return (
    <Section
      title="Your favourites"
      asOf={favoriteCount > 0 ? query.data?.asOf : null}
      isStale={favoriteCount > 0 && query.data?.isStale}
      action={favoriteCount > 1 ? { label: 'Sort', onPress: () => setIsSortOpen(true) } : undefined}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows />}>
        {({ items }) =>
          items.length === 0 ? (
            <NoFavorites />
          ) : (
            <FavoriteRows favorites={sortFavorites(items, order)} />
          )
        }
      </QueryBoundary>
      <OptionSheet
        title="Sort favourites"
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        options={FAVORITE_ORDER_OPTIONS}
        value={order}
        onSelect={setOrder}
      />
    </Section>
  );
}

function FavoriteRows({ favorites }: { favorites: Favorite[] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(ROW_COUNT_STEP, favorites.length - rowCount);
  return (
    <ListCard>
      {favorites.slice(0, rowCount).map(({ company, sparkline }) => (
        <CompanyRow key={company.ticker} company={company} sparkline={sparkline} />
      ))}
      {nextRowCount > 0 && (
        <Button
          label={`Show ${nextRowCount} more`}
          variant="ghost"
          size="compact"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListCard>
  );
}

function NoFavorites() {
  const openSearch = useOpenSearch();
  return (
    <Card>
      <EmptyState
        icon={Star}
        title="Add companies to follow"
        message="Star a company to see its price and score here."
        action={{
          label: 'Search companies',
          onPress: openSearch,
        }}
      />
    </Card>
  );
}
