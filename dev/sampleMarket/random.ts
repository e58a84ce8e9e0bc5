import { crc32 } from 'node:zlib';
import { randomLcg, randomNormal } from 'd3-random';
import { getItem } from './numbers';

export interface Random {
  drawUniform(min: number, max: number): number;
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawNormal(mean?: number, deviation?: number): number;
  drawLogNormal(median: number, logDeviation: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seedParts`. */
export function createRandom(...seedParts: string[]): Random {
  const source = randomLcg(crc32(seedParts.join('/')));
  const drawStandardNormal = randomNormal.source(source)();
  return {
    drawUniform: (min, max) => min + (max - min) * source(),
    drawInteger: (min, max) => min + Math.floor((max - min + 1) * source()),
    drawNormal: (mean = 0, deviation = 1) => mean + deviation * drawStandardNormal(),
    drawLogNormal: (median, logDeviation) => median * Math.exp(logDeviation * drawStandardNormal()),
    drawBoolean: (probability) => source() < probability,
    drawItem: (items) => getItem(items, Math.floor(items.length * source())),
  };
}
