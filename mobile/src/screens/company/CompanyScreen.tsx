import SearchX from 'lucide-react-native/icons/search-x';

import { useCompanyQuery, useCompanySummary } from '../../api/companies';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import type { ScreenProps } from '../../navigation/routes';
import { CompanyPage } from './CompanyPage';
import { CompanySkeleton } from './CompanySkeleton';

export function CompanyScreen({ route }: ScreenProps<'Company'>) {
  const openSearch = useOpenSearch();
  const { ticker } = route.params;
  const query = useCompanyQuery(ticker);
  const company = useCompanySummary(ticker);
  // `company.ticker` differs from the route's when a link uses a former ticker.
  if (company) return <CompanyPage key={company.ticker} company={company} detail={query.data} />;

  const notFound = (
    <Column fill justify="center">
      <EmptyState
        icon={SearchX}
        title={`We couldn't find ${ticker}`}
        message="Check the ticker, or search by the company's name."
        action={{
          label: 'Search companies',
          onPress: openSearch,
        }}
      />
    </Column>
  );
  return (
    <ScrollScreen header={<Header />}>
      <QueryFallback query={query} skeleton={<CompanySkeleton />} notFound={notFound} />
    </ScrollScreen>
  );
}
