import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';

export function AlertSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} style={{ gap: 12 }}>
          <SkeletonBlock width={96} height={26} />
          <SkeletonBlock width="75%" height={22} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="55%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}
