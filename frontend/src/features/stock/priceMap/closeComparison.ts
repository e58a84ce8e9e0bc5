import type { PriceLevelId, PriceMapSection } from '@sanwen/core';

type Levels = PriceMapSection['levels'];

const AVERAGE_IDS: readonly PriceLevelId[] = ['ma20', 'ma60', 'ma120'];

interface AverageComparison {
  /** `above` when the close exceeds any average, and `level` when it equals them all. */
  side: 'above' | 'below' | 'level';
  /** How many averages the close is on that side of. */
  sideCount: number;
  averageCount: number;
}

/** Returns null when history is too short for any average. */
export function compareWithAverages(levels: Levels): AverageComparison | null {
  const averages = levels.filter(({ id }) => AVERAGE_IDS.includes(id));
  const averageCount = averages.length;
  if (averageCount === 0) return null;
  const aboveCount = averages.filter(({ distancePct }) => distancePct < 0).length;
  const belowCount = averages.filter(({ distancePct }) => distancePct > 0).length;
  if (aboveCount > 0) return { side: 'above', sideCount: aboveCount, averageCount };
  if (belowCount > 0) return { side: 'below', sideCount: belowCount, averageCount };
  return { side: 'level', sideCount: averageCount, averageCount };
}

/** A close exactly on a band is inside. */
export function compareWithBands(levels: Levels): 'above' | 'inside' | 'below' {
  if (levels.some(({ id, distancePct }) => id === 'bollUpper' && distancePct < 0)) return 'above';
  if (levels.some(({ id, distancePct }) => id === 'bollLower' && distancePct > 0)) return 'below';
  return 'inside';
}
