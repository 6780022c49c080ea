import { isAfter } from 'date-fns/isAfter';
import Crosshair from 'lucide-react-native/icons/crosshair';

import { useIsSubscriber } from '../../api/account';
import { type TargetUnavailableReason, useTargetQuery } from '../../api/targets';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonCard } from '../../components/Skeleton';
import { formatMarketTime } from '../../format/date';
import { useNow } from '../../hooks/useNow';
import { CONE_HEIGHT } from './coneLayout';
import { LockedTarget } from './LockedTarget';
import { TargetCard } from './TargetCard';

const TITLE = 'Smart target · 50 trading days';

const UNAVAILABLE_MESSAGES: Record<TargetUnavailableReason, string> = {
  insufficient_history:
    'It takes 200 trading days of prices in a row, and this stock has fewer so far.',
  no_recent_price: 'We have no recent price for this stock. Its target returns when prices do.',
  delisted: 'This stock no longer trades.',
  model_not_trained: 'Smart targets are still being prepared. Check back after the next close.',
};

export function TargetSection({ ticker }: { ticker: string }) {
  return useIsSubscriber() ? (
    <SubscriberTargetSection ticker={ticker} />
  ) : (
    <Section title={TITLE}>
      <LockedTarget ticker={ticker} />
    </Section>
  );
}

function SubscriberTargetSection({ ticker }: { ticker: string }) {
  const query = useTargetQuery(ticker);
  const target = query.data?.unavailableReason === null ? query.data : undefined;
  const now = useNow();
  // A cached target can become stale after the server sent it.
  const isStale = target && (target.isStale || isAfter(now, target.staleAt));
  return (
    <Section title={TITLE} note={target && formatMarketTime(target.asOf)} isStale={isStale}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonCard height={CONE_HEIGHT} />}
        locked={<LockedTarget ticker={ticker} />}
      >
        {(response) =>
          response.unavailableReason === null ? (
            <TargetCard target={response} />
          ) : (
            <Card>
              <EmptyState
                icon={Crosshair}
                title="No smart target"
                message={UNAVAILABLE_MESSAGES[response.unavailableReason]}
              />
            </Card>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
