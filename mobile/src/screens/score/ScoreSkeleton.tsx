import { Card, Divider } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radius } from '../../theme';
import { FACTORS } from './factorText';

export function ScoreSkeleton() {
  return (
    <Card accessible aria-label="Loading" aria-busy gap="xl">
      <Row gap="xl">
        <Skeleton width={104} height={104} borderRadius={radius.pill} />
        <Column fill gap="md">
          <Skeleton width="55%" height={16} />
          <Skeleton height={12} />
          <Skeleton width="45%" height={12} />
        </Column>
      </Row>
      <Divider />
      {FACTORS.map((factor) => (
        <Skeleton key={factor} />
      ))}
    </Card>
  );
}
