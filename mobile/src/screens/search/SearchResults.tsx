import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { Keyboard } from 'react-native';

import {
  type CompanySummary,
  getCachedCompanies,
  useCompanySearchQuery,
} from '../../api/companies';
import { useIsOnline } from '../../api/network';
import { ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { searchItems } from '../../format/text';
import { useRecentSearches } from './RecentSearches';

const MAX_CACHED_RESULT_COUNT = 25;

export function SearchResults({ text }: { text: string }) {
  const isOnline = useIsOnline();
  return (
    <ScrollContent dismissesKeyboard>
      {isOnline ? <ServerResults text={text} /> : <CachedResults text={text} />}
    </ScrollContent>
  );
}

function ServerResults({ text }: { text: string }) {
  const query = useCompanySearchQuery(text);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows count={6} />}>
      {({ items, asOf, isStale }) =>
        items.length === 0 ? (
          <NoMatches message="Check the spelling, or try the ticker." />
        ) : (
          <Section title="Companies" asOf={asOf} isStale={isStale}>
            <ResultRows companies={items} />
          </Section>
        )
      }
    </QueryBoundary>
  );
}

function CachedResults({ text }: { text: string }) {
  const cachedCompanies = [...getCachedCompanies(useQueryClient()).values()];
  const matches = searchItems(cachedCompanies, text, ({ ticker, name }) => [ticker, name]).slice(
    0,
    MAX_CACHED_RESULT_COUNT,
  );
  if (matches.length === 0) {
    return (
      <NoMatches message="While you're offline, only companies you've already seen can be found." />
    );
  }
  const oldestUpdate = matches.flatMap(({ updatedAt }) => updatedAt ?? []).sort()[0];
  return (
    <Section title="Saved on this phone" asOf={oldestUpdate}>
      <ResultRows companies={matches} />
    </Section>
  );
}

function ResultRows({ companies }: { companies: CompanySummary[] }) {
  const navigation = useNavigation();
  const { addTicker } = useRecentSearches();

  function openCompany(ticker: string) {
    Keyboard.dismiss();
    addTicker(ticker);
    navigation.navigate('Company', { ticker });
  }

  return (
    <ListCard>
      {companies.map((company) => (
        <CompanyRow
          key={company.ticker}
          company={company}
          note={company.exchange}
          onPress={() => openCompany(company.ticker)}
        />
      ))}
    </ListCard>
  );
}

function NoMatches({ message }: { message: string }) {
  return <EmptyState icon={SearchX} title="No company matches." message={message} />;
}
