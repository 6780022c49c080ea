import Newspaper from 'lucide-react-native/icons/newspaper';

import { useIsOnline } from '../../api/network';
import { type NewsFilter, useNewsPreviewQuery } from '../../api/news';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { NewsRow, NewsSkeleton } from './NewsRow';

interface Props {
  title: string;
  filter: NewsFilter;
  emptyTitle: string;
  onSeeAll: () => void;
}

export function NewsSection({ title, filter, emptyTitle, onSeeAll }: Props) {
  const query = useNewsPreviewQuery(filter);
  const isOnline = useIsOnline();
  const { items = [], asOf, isStale } = query.data ?? {};
  return (
    <Section
      title={title}
      asOf={isOnline ? null : asOf}
      isStale={isStale}
      action={items.length > 0 ? { label: 'See all', onPress: onSeeAll } : undefined}
    >
      <QueryBoundary query={query} skeleton={<NewsSkeleton count={3} />}>
        {() =>
          items.length === 0 ? (
            <Card>
              <EmptyState
                icon={Newspaper}
                title={emptyTitle}
                message="Headlines appear here as they are published."
              />
            </Card>
          ) : (
            <ListCard>
              {items.map((item) => (
                <NewsRow key={item.id} item={item} variant={filter.ticker ? 'plain' : 'tagged'} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
