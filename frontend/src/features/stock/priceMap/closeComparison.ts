import type { PriceLevelId, PriceMapSection } from '@sanwen/core';

type Levels = PriceMapSection['levels'];

const AVERAGE_IDS: readonly PriceLevelId[] = ['ma20', 'ma60', 'ma120'];

/** Tells where the close lies among the moving averages; null when history is too short for any. */
export function compareWithAverages(levels: Levels): 'above' | 'below' | 'level' | 'among' | null {
  const averages = levels.filter(({ id }) => AVERAGE_IDS.includes(id));
  if (averages.length === 0) return null;
  if (averages.every(({ distancePct }) => distancePct < 0)) return 'above';
  if (averages.every(({ distancePct }) => distancePct > 0)) return 'below';
  return averages.every(({ distancePct }) => distancePct === 0) ? 'level' : 'among';
}

/** A close exactly on a band is inside. */
export function compareWithBands(levels: Levels): 'above' | 'inside' | 'below' {
  if (levels.some(({ id, distancePct }) => id === 'bollUpper' && distancePct < 0)) return 'above';
  if (levels.some(({ id, distancePct }) => id === 'bollLower' && distancePct > 0)) return 'below';
  return 'inside';
}
