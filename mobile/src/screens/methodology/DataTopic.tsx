import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';

import { useMarketStatusQuery } from '../../api/market';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonCard } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { SimulatedDataNotice } from './SimulatedDataNotice';

const DATA_RULES = [
  {
    icon: Split,
    title: 'Prices are adjusted',
    subtitle: 'A stock split or spin-off never shows up as a gain or a loss.',
  },
  {
    icon: FileText,
    title: 'Reports count once published',
    subtitle: 'A company’s figures reach its score the trading day after it files them.',
  },
  {
    icon: Users,
    title: 'Analysts are separate',
    subtitle: 'Their targets and ratings play no part in the score or the smart target.',
  },
  {
    icon: CalendarClock,
    title: 'Late data is marked',
    subtitle: 'If an update is late, you see the last values with a Stale tag.',
  },
];

export function DataTopic() {
  const query = useMarketStatusQuery();
  return (
    <>
      <Section title="Source" asOf={query.data?.asOf} isStale={query.data?.isStale}>
        <QueryBoundary query={query} skeleton={<SkeletonCard height={20} />}>
          {({ source, isSimulated }) =>
            isSimulated ? (
              <SimulatedDataNotice />
            ) : (
              <Card gap="xs">
                <Text variant="bodyStrong">{source ?? 'No market data has been loaded yet'}</Text>
                <Text variant="bodySmall" color="textSecondary">
                  Scores, targets, analyst figures and earnings update after each US market close.
                  Prices are in US dollars.
                </Text>
              </Card>
            )
          }
        </QueryBoundary>
      </Section>
      <Section title="How we treat it">
        <ListCard>
          {DATA_RULES.map((rule) => (
            <ListRow key={rule.title} {...rule} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
