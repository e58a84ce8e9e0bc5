import type { IndustryAmount, TopIndustries } from '@sanwen/core';

/** Orders both sides by net flow, so the largest buying is first and the largest selling last. */
export function toFlowRows({ bought, sold }: TopIndustries): IndustryAmount[] {
  return [...bought, ...[...sold].reverse()];
}
