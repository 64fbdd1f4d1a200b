import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {Skeleton, SkeletonGroup} from '@app/components/primitives/skeleton';
import {MIN_TOUCH_SIZE, radius} from '@app/theme/tokens';

const CARD_COUNT = 2;

export function RequestListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" height={28} />
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index}>
          <Row gap="sm">
            <Skeleton width={56} height={56} borderRadius={radius.thumbnail} />
            <Column fill gap="xs">
              <Skeleton width="60%" />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
          <Skeleton height={36} borderRadius={radius.thumbnail} />
          <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
