import {Card} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {Skeleton, SkeletonGroup} from '@app/components/primitives/skeleton';

export function AnalyticsSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="25%" />
        <Skeleton width="60%" height={28} />
        <Skeleton height={156} />
      </Card>
      <Row gap="xs">
        {[0, 1].map(index => (
          <Card key={index} style={{flex: 1}}>
            <Skeleton width="45%" height={24} />
            <Skeleton width="85%" />
          </Card>
        ))}
      </Row>
      <Card>
        <Skeleton width="30%" height={18} />
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}
