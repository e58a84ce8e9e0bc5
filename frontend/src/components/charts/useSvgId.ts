import { useId } from 'react';

/** A unique id for a gradient or clip path, without the punctuation that `url(#…)` rejects. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
