import type { ReactNode } from 'react';
import { ListSkeleton, SkeletonBlock } from '../../ui/skeleton';

export function IncidentSkeleton(): ReactNode {
  return (
    <ListSkeleton rowCount={3}>
      <SkeletonBlock height={200} />
    </ListSkeleton>
  );
}
