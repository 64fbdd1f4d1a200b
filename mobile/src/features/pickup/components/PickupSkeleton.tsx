import {Column, Row} from '@app/components/primitives/layout';
import {Skeleton, SkeletonGroup} from '@app/components/primitives/skeleton';
import {radius} from '@app/theme/tokens';

export function PickupSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="md">
        <Row gap="sm">
          <Skeleton width={52} height={52} borderRadius={radius.pill} />
          <Column fill gap="xs">
            <Skeleton width="50%" height={20} />
            <Skeleton width="35%" />
          </Column>
        </Row>
        <Skeleton height={140} borderRadius={radius.card} />
        <Skeleton width="45%" height={18} />
        <Skeleton height={60} borderRadius={radius.card} />
        <Skeleton width="20%" height={18} />
        <Skeleton height={190} borderRadius={radius.card} />
      </Column>
    </SkeletonGroup>
  );
}
