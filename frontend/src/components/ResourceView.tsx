import type { ReactNode } from 'react';
import type { Resource } from '@/hooks/useResource';
import { ErrorState } from './ErrorState';
import { SkeletonCard } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows exactly one of a resource's states: content, error or loading. */
export function ResourceView<Data>({
  resource,
  skeleton,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error) return <ErrorState error={resource.error} onRetry={resource.refresh} />;
  return (
    skeleton ?? (
      <>
        <SkeletonCard chartHeight={160} />
        <SkeletonCard />
      </>
    )
  );
}
