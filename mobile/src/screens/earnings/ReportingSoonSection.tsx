import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet } from 'react-native';

import { type EarningsCalendarItem, useEarningsCalendarQuery } from '../../api/earnings';
import { useFavoritesQuery } from '../../api/favorites';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../theme';
import { OUTCOME_TEXT } from './metrics';
import { describeDay, describeReportTime } from './reportText';

const CARD_COUNT = 2;
const CARD_HEIGHT = 62;

/** The favorites' next reports, or the market's for a user without favorites. */
export function ReportingSoonSection() {
  const navigation = useNavigation();
  const hasNoFavorites = useFavoritesQuery().data?.items.length === 0;
  const query = useEarningsCalendarQuery(hasNoFavorites ? 'all' : 'favorites', 'upcoming');
  const openCalendar = () => navigation.navigate('EarningsCalendar');
  const skeleton = (
    <Row accessible aria-label="Loading" aria-busy gap="sm">
      <Skeleton height={CARD_HEIGHT} borderRadius={radius.lg} style={styles.skeleton} />
      <Skeleton height={CARD_HEIGHT} borderRadius={radius.lg} style={styles.skeleton} />
    </Row>
  );
  return (
    <Section
      title="Reporting soon"
      isStale={query.data?.pages[0]?.isStale}
      action={{ label: 'Calendar', onPress: openCalendar }}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {({ pages: [page] }) =>
          page?.items[0] ? (
            <Row gap="sm" align="stretch">
              {page.items.slice(0, CARD_COUNT).map((report) => (
                <ReportCard
                  key={`${report.company.ticker} ${report.period}`}
                  report={report}
                  today={page.today}
                />
              ))}
            </Row>
          ) : (
            <ListCard>
              <ListRow
                icon={Calendar}
                title="No reports are scheduled"
                subtitle="See the earnings calendar"
                onPress={openCalendar}
              />
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

function ReportCard({ report, today }: { report: EarningsCalendarItem; today: string }) {
  const navigation = useNavigation();
  const { ticker } = report.company;
  const day = describeDay(report.reportDate, today);
  const status = report.epsOutcome
    ? OUTCOME_TEXT[report.epsOutcome]
    : { label: describeReportTime(report.reportTime), color: 'textSecondary' as const };
  return (
    <Card
      aria-label={`${ticker} earnings, ${day}, ${status.label}`}
      gap="xs"
      onPress={() => navigation.navigate('Earnings', { ticker })}
      style={styles.card}
    >
      <Row justify="space-between">
        <Text variant="figureStrong">{ticker}</Text>
        <Icon icon={Calendar} size={14} color="textTertiary" />
      </Row>
      <Row wrap>
        <Text variant="footnote" color="textSecondary">
          {day} ·{' '}
        </Text>
        <Text variant="footnote" color={status.color}>
          {status.label}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1 },
  card: { flex: 1, minHeight: CARD_HEIGHT, padding: spacing.md },
});
