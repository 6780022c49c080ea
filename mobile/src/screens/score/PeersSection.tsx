import { StackActions, useNavigation } from '@react-navigation/native';

import { usePeersQuery } from '../../api/scores';
import { ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';

/** Draws nothing for a company that is alone in its industry. */
export function PeersSection({ ticker }: { ticker: string }) {
  const navigation = useNavigation();
  const query = usePeersQuery(ticker);
  const industry = query.data?.industry;
  if (query.data?.items.length === 0) return null;
  return (
    <Section title={industry ? `Top peers · ${industry}` : 'Top peers'}>
      <QueryBoundary query={query} skeleton={<SkeletonRows count={3} />}>
        {({ items }) => (
          <ListCard>
            {items.map((peer) => (
              // Pushed, because navigating to the current route's name would replace this company.
              <CompanyRow
                key={peer.ticker}
                company={peer}
                onPress={() =>
                  navigation.dispatch(StackActions.push('Company', { ticker: peer.ticker }))
                }
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
