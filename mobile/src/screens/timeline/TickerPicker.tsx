import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { type CompanySummary, useCompanySearchQuery } from '../../api/companies';
import { useFavoritesQuery } from '../../api/favorites';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { useSearchText } from '../../hooks/useSearchText';
import { spacing } from '../../theme';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (ticker: string) => void;
}

const MAX_FAVORITE_COUNT = 20;

export function TickerPicker({ isOpen, onClose, onSelect }: Props) {
  return (
    <BottomSheet title="Tag a company" isOpen={isOpen} onClose={onClose} isFullHeight>
      <CompanySearch onSelect={onSelect} />
    </BottomSheet>
  );
}

function CompanySearch({ onSelect }: Pick<Props, 'onSelect'>) {
  const { text, setText, searchText } = useSearchText();
  const query = useCompanySearchQuery(searchText);
  const favorites = useFavoritesQuery().data?.items.slice(0, MAX_FAVORITE_COUNT) ?? [];

  function renderCompanies(companies: CompanySummary[]) {
    return (
      <ListCard>
        {companies.map((company) => (
          <CompanyRow
            key={company.ticker}
            company={company}
            onPress={() => onSelect(company.ticker)}
          />
        ))}
      </ListCard>
    );
  }

  const suggestions =
    favorites.length > 0 ? (
      <Section title="Your favourites">
        {renderCompanies(favorites.map(({ company }) => company))}
      </Section>
    ) : (
      <EmptyState icon={Search} title="Search by name or ticker" />
    );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder="Company or ticker"
          autoFocus
        />
      </View>
      <ScrollContent dismissesKeyboard>
        {searchText === '' ? (
          suggestions
        ) : (
          <QueryBoundary query={query} skeleton={<SkeletonRows />}>
            {({ items }) =>
              items.length > 0 ? (
                renderCompanies(items)
              ) : (
                <EmptyState icon={SearchX} title="No company matches." />
              )
            }
          </QueryBoundary>
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
