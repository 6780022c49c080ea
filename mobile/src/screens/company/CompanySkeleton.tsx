import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radius, sizes } from '../../theme';

/** The page's shape, for a link to a company that no cached list holds. */
export function CompanySkeleton() {
  return (
    <Column gap="lg">
      <Row gap="md">
        <Skeleton width={sizes.logo} height={sizes.logo} borderRadius={radius.md} />
        <Column fill gap="sm">
          <Skeleton width="45%" />
          <Skeleton width="60%" height={10} />
        </Column>
      </Row>
      <Skeleton width="55%" height={34} />
      <Skeleton height={132} borderRadius={radius.md} />
      <Skeleton height={34} borderRadius={radius.pill} />
      <SkeletonCard height={180} />
    </Column>
  );
}
