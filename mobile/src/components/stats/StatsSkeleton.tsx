import type { ReactElement } from 'react';
import { Skeleton } from '../ui/Skeleton';

export function StatsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={96} />
      <Skeleton height={280} />
    </>
  );
}
