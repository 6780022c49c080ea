import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type CalendarPeriod,
  type CalendarScope,
  type EarningsCalendarItem,
  useEarningsCalendarQuery,
} from '../../api/earnings';
import { useFavoritesQuery } from '../../api/favorites';
import { getPageItems } from '../../api/paging';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/Section';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { formatDate } from '../../format/date';
import { spacing } from '../../theme';
import { CalendarRow } from './CalendarRow';
import { describeDay } from './reportText';

const PERIODS: Option<CalendarPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Reported' },
];

const SCOPES: Option<CalendarScope>[] = [
  { value: 'favorites', label: 'Favourites' },
  { value: 'all', label: 'All companies' },
];

export function EarningsCalendarScreen() {
  const hasNoFavorites = useFavoritesQuery().data?.items.length === 0;
  const [selectedScope, setScope] = useState<CalendarScope>();
  const [period, setPeriod] = useState<CalendarPeriod>('upcoming');
  const scope = selectedScope ?? (hasNoFavorites ? 'all' : 'favorites');
  const query = useEarningsCalendarQuery(scope, period);
  const reports = getPageItems(query.data);
  const page = query.data?.pages[0];

  function renderReport(report: EarningsCalendarItem, index: number) {
    const { reportDate } = report;
    const today = page?.today ?? reportDate;
    const year = formatDate(reportDate, 'year');
    const isFirst = reports[index - 1]?.reportDate !== reportDate;
    const isLast = reports[index + 1]?.reportDate !== reportDate;
    return (
      <>
        {isFirst && (
          <View style={[styles.day, index === 0 && styles.firstDay]}>
            <SectionTitle
              title={describeDay(reportDate, today)}
              note={index === 0 || today.startsWith(year) ? undefined : year}
              asOf={index === 0 ? page?.asOf : undefined}
              isStale={index === 0 && page?.isStale}
            />
          </View>
        )}
        <ListCard style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
          <CalendarRow report={report} />
        </ListCard>
      </>
    );
  }

  const header = (
    <>
      <Header title="Earnings calendar" />
      <UnderlineTabs options={PERIODS} value={period} onChange={setPeriod} />
      <View style={styles.filters}>
        <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
      </View>
    </>
  );
  const isAll = scope === 'all';
  return (
    <Screen testID="earnings-calendar-screen" header={header}>
      <PagedList
        key={`${scope} ${period}`}
        query={query}
        items={reports}
        layout="plain"
        getKey={(report) => `${report.company.ticker} ${report.period}`}
        renderItem={renderReport}
        empty={
          <EmptyState
            icon={CalendarOff}
            title={period === 'upcoming' ? 'No reports are scheduled' : 'No results yet'}
            message={isAll ? undefined : 'Reports of the companies you follow appear here.'}
            action={
              isAll ? undefined : { label: 'Show all companies', onPress: () => setScope('all') }
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstDay: { paddingTop: 0 },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
