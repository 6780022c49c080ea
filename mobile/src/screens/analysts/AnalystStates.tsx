import Telescope from 'lucide-react-native/icons/telescope';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { radius } from '../../theme';

export function NoCoverage({ ticker }: { ticker: string }) {
  return (
    <Card>
      <EmptyState
        icon={Telescope}
        title="No analyst coverage"
        message={`We have no price targets or ratings for ${ticker}. They appear here when a firm publishes one.`}
      />
    </Card>
  );
}

export function ConsensusSkeleton() {
  return (
    <Card accessible aria-label="Loading" aria-busy gap="xl">
      <Skeleton width="50%" height={26} />
      <Skeleton height={6} borderRadius={radius.pill} />
      <Skeleton height={10} borderRadius={radius.pill} />
      {[0, 1].map((index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="45%" height={28} />
          <Skeleton width="25%" />
        </Row>
      ))}
    </Card>
  );
}
