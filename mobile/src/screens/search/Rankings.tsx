import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet } from 'react-native';

import { type RankedCompany, type RankingFilters, useRankingsQuery } from '../../api/rankings';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionTitle } from '../../components/Section';
import { Column } from '../../components/Stack';
import { formatCount, formatNumber, getChangeColor } from '../../format/number';
import { spacing } from '../../theme';
import { RankingFilterBar } from './RankingFilterBar';
import { RecentSearches } from './RecentSearches';

interface Props {
  filters: RankingFilters;
  onChangeFilters: (filters: RankingFilters) => void;
}

function getTitle(order: RankingFilters['order'], totalCount: number | undefined): string {
  if (order === 'rising') return 'Score rises in 30 days';
  if (order === 'falling') return 'Score falls in 30 days';
  return totalCount
    ? `Highest of ${formatCount(totalCount, 'company', 'companies')}`
    : 'Highest scores';
}

function describeScoreChange({ scoreChange }: RankedCompany) {
  return {
    text: `${formatNumber(scoreChange, { signed: true })} pts`,
    color: getChangeColor(scoreChange),
  };
}

export function Rankings({ filters, onChangeFilters }: Props) {
  const { order, sector, size } = filters;
  const query = useRankingsQuery(filters);
  const firstPage = query.data?.pages[0];
  // The unfiltered ranking is cached from the first visit, so the sectors survive a filter's load.
  const sectors = useRankingsQuery({ order: 'top' }).data?.pages[0]?.sectors ?? [];
  const isFiltered = sector !== undefined || size !== undefined;
  return (
    <PagedList
      query={query}
      getKey={(company) => company.ticker}
      renderItem={(company, index) => (
        <CompanyRow
          company={company}
          rank={index + 1}
          detail={order === 'top' ? undefined : describeScoreChange(company)}
        />
      )}
      header={
        <Column gap="sm" style={styles.header}>
          <Column>
            <RecentSearches />
            <RankingFilterBar filters={filters} sectors={sectors} onChange={onChangeFilters} />
          </Column>
          <SectionTitle
            title={getTitle(order, firstPage?.totalCount)}
            asOf={firstPage?.asOf}
            isStale={firstPage?.isStale}
          />
        </Column>
      }
      empty={
        isFiltered ? (
          <EmptyState
            icon={ListFilter}
            title="No company fits these filters."
            action={{ label: 'Clear filters', onPress: () => onChangeFilters({ order }) }}
          />
        ) : (
          <EmptyState
            icon={ListFilter}
            title="Nothing to rank yet."
            message="Scores are updated after each trading day."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginTop: -spacing.xs } });
