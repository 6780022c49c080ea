import CalendarOff from 'lucide-react-native/icons/calendar-off';

import type { CompanyEarnings } from '../../api/earnings';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { radius } from '../../theme';

export function hasReports({ nextReport, history }: CompanyEarnings): boolean {
  return nextReport !== null || history.length > 0;
}

export function NoEarnings({ ticker }: { ticker: string }) {
  return (
    <Card>
      <EmptyState
        icon={CalendarOff}
        title="No earnings reports"
        message={`We have no results or report date for ${ticker}. They appear here once announced.`}
      />
    </Card>
  );
}

export function EarningsSkeleton() {
  return (
    <Card accessible aria-label="Loading" aria-busy gap="lg">
      <Skeleton height={56} borderRadius={radius.md} />
      <Row gap="sm">
        <Skeleton width={88} height={34} borderRadius={radius.pill} />
        <Skeleton width={88} height={34} borderRadius={radius.pill} />
      </Row>
      <Skeleton height={128} borderRadius={radius.md} />
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </Card>
  );
}
