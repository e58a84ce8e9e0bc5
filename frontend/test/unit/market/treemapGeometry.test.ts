import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layOutTreemap, type TileBox } from '@/features/market/flows/treemapGeometry';
import {
  chartWidthArbitrary,
  createNumberArbitrary,
  expectBoxesInside,
  PROPERTY_OPTIONS,
} from '../../support/geometry';

const HEIGHT = 440;

function toBounds({ left, top, width, height }: TileBox) {
  return { left, top, right: left + width, bottom: top + height };
}

function layOutSizes(sizes: number[], width: number) {
  const { tiles, remainder } = layOutTreemap(
    sizes.map((size) => ({ size })),
    width,
    HEIGHT,
  );
  const boxes = (remainder ? [...tiles, remainder] : tiles).map((tile) => tile.box);
  return { sizes, width, tiles, remainder, boxes };
}

function checkLayouts(check: (layout: ReturnType<typeof layOutSizes>) => void) {
  const size = fc.oneof(createNumberArbitrary(-10, 100), createNumberArbitrary(0, 1e18));
  fc.assert(
    fc.property(
      fc.array(size, { maxLength: 50, size: 'max' }),
      chartWidthArbitrary,
      (sizes, width) => check(layOutSizes(sizes, width)),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('treemap layout', () => {
  it('sizes tiles in proportion, largest first', () => {
    const areaShares = layOutSizes([25, 60, 15], 300).boxes.map(
      (box) => (box.width * box.height) / (300 * HEIGHT),
    );
    expect(areaShares).toEqual([0.6, 0.25, 0.15].map((share) => expect.closeTo(share, 2)));
  });

  it('merges the smallest items into a strip along the bottom', () => {
    expect(layOutSizes([90, ...Array(100).fill(0.1)], 300).remainder).toMatchObject({
      tiles: { length: 100 },
      box: { left: 0, top: 396, width: 300, height: 44 },
    });
  });

  it('draws nothing without items', () => {
    expect(layOutSizes([], 300).boxes).toEqual([]);
  });

  it('keeps every tile inside the plot', () => {
    checkLayouts(({ boxes, width }) =>
      expectBoxesInside(boxes.map(toBounds), { left: 0, top: 0, right: width, bottom: HEIGHT }),
    );
  });

  it('never overlaps tiles', () => {
    checkLayouts(({ boxes }) => {
      const bounds = boxes.map(toBounds);
      const overlapping = bounds.filter((box, index) =>
        bounds
          .slice(0, index)
          .some(
            (other) =>
              box.left < other.right &&
              other.left < box.right &&
              box.top < other.bottom &&
              other.top < box.bottom,
          ),
      );
      expect(overlapping).toEqual([]);
    });
  });

  it('makes every tile large enough to press', () => {
    checkLayouts(({ boxes }) => {
      expect(boxes.filter((box) => Math.min(box.width, box.height) < 44)).toEqual([]);
    });
  });

  it('accounts for every item with a positive size', () => {
    checkLayouts(({ sizes, tiles, remainder }) => {
      expect(tiles.length + (remainder?.tiles.length ?? 0)).toBe(
        sizes.filter((size) => size > 0).length,
      );
    });
  });
});
