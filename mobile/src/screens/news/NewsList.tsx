import type { ReactNode } from 'react';

import { type NewsFilter, useNewsQuery } from '../../api/news';
import { LivePagedList } from '../../components/LivePagedList';
import { SectionTitle } from '../../components/Section';
import { formatCount } from '../../format/number';
import { NewsRow, NewsSkeleton } from './NewsRow';

export function NewsList({ filter, empty }: { filter: NewsFilter; empty: ReactNode }) {
  const query = useNewsQuery(filter);
  const page = query.data?.pages[0];
  return (
    <LivePagedList
      query={query}
      getKey={(item) => item.id}
      renderItem={(item) => <NewsRow item={item} variant={filter.ticker ? 'plain' : 'quoted'} />}
      describeNewItems={(count) => formatCount(count, 'new story', 'new stories')}
      header={
        page?.items.length !== 0 && (
          <SectionTitle title="Latest" asOf={page?.asOf} isStale={page?.isStale} />
        )
      }
      skeleton={<NewsSkeleton count={7} />}
      empty={empty}
    />
  );
}
