import { useState } from 'react';
import type { Resource } from '@/hooks/useResource';

/** The opacity of content that belongs to the previous filters. */
export const OUTDATED_OPACITY = 0.5;

export interface RetainedResource<Data> extends Resource<Data> {
  /** `data` belongs to the previous request. */
  isOutdated: boolean;
}

/** Keeps the last data while a changed filter loads, so that the layout does not collapse. */
export function useRetainedResource<Data>(resource: Resource<Data>): RetainedResource<Data> {
  const [lastData, setLastData] = useState(resource.data);
  const isLoading = resource.data === undefined && resource.error === undefined;
  if (!isLoading && resource.data !== lastData) setLastData(resource.data);
  return {
    ...resource,
    data: isLoading ? lastData : resource.data,
    isOutdated: isLoading && lastData !== undefined,
  };
}
