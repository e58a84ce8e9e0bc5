import type { Peer } from '@sanwen/core';
import { cross } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { placeLabels } from '@/features/stock/peers/labelPlacement';
import { createPeerAxis } from '@/features/stock/peers/peerAxis';
import { buildPeersGeometry, findTouchedBubble } from '@/features/stock/peers/peersGeometry';
import {
  createNumberArbitrary,
  expectBoxesInside,
  expectPointsInside,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

const PLOT = { left: 0, right: 216, top: 0, bottom: 278 };
const NO_MEDIANS = { pe: null, roePct: null, marketCap: null };

function createGeometry(peers: Partial<Peer>[], medians: Partial<Peer> = {}) {
  const companies = peers.map((peer, index) => ({
    code: String(1000 + index),
    name: '公司',
    nameEn: null,
    pe: 10,
    roePct: 10,
    marketCap: 1e9,
    ...peer,
  }));
  return buildPeersGeometry({ companies, medians: { ...NO_MEDIANS, ...medians } }, PLOT);
}

describe('buildPeersGeometry', () => {
  it.each(SERIES_CASES)('keeps %s series finite and inside the plot', (_, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, createNumberArbitrary(-50, 50), (values, median) => {
        const peers = values.map((value) => ({ pe: value, roePct: -value, marketCap: value }));
        const { bubbles, peAxis, roeAxis } = createGeometry(peers, { pe: median, roePct: median });
        const boxes = bubbles.map(({ x, y, radius }) => ({
          left: x - radius,
          right: x + radius,
          top: y - radius,
          bottom: y + radius,
        }));
        expectBoxesInside(boxes, PLOT);
        const gridPoints = cross(
          [median, ...peAxis.ticks],
          [median, ...roeAxis.ticks],
          (pe, roePct) => ({ x: peAxis.getPosition(pe), y: roeAxis.getPosition(roePct) }),
        );
        expectPointsInside(gridPoints, PLOT);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws no bubble for a company without a P/E or an ROE', () => {
    const { bubbles } = createGeometry([{ pe: null }, { roePct: null }, { code: '2330' }]);
    expect(bubbles.map(({ peer }) => peer.code)).toEqual(['2330']);
  });

  it('makes bubble area proportional to market cap', () => {
    const { bubbles } = createGeometry([16, 9, 4].map((marketCap) => ({ marketCap })));
    expect(bubbles.map(({ radius }) => radius)).toEqual([20, 15, 10]);
  });

  it('keeps sizes distinct beside one giant company', () => {
    const { bubbles } = createGeometry([10_000, 12, 9].map((marketCap) => ({ marketCap })));
    expect(bubbles.map(({ radius }) => Math.round(radius))).toEqual([20, 12, 10]);
  });
});

describe('createPeerAxis', () => {
  it('spreads typical values out beside one outlier', () => {
    const values = [10, 12, 14, 900];
    expect(values.map(createPeerAxis(values, 12, [0, 240]).getPosition)).toEqual([
      0, 100, 200, 240,
    ]);
  });

  it('puts a low outlier at the start of an inverted axis', () => {
    const values = [-400, 10, 12, 14];
    expect(values.map(createPeerAxis(values, 12, [240, 0]).getPosition)).toEqual([
      240, 200, 100, 0,
    ]);
  });

  it('labels an outlier band with a limit that all its values pass', () => {
    const { outlierBands } = createPeerAxis([10, 11, 12, 13, 14, 250.7, 900], 12, [0, 240]);
    expect(outlierBands).toEqual([{ side: 'high', limit: 250, position: 240, breakPosition: 220 }]);
  });

  it('does not call an ordinary value an outlier because the rest are alike', () => {
    expect(createPeerAxis([10, 10.1, 10.2, 15], 10, [0, 200]).isOutlier(15)).toBe(false);
  });

  it('extends the scale to an industry median beyond the peers', () => {
    expect(createPeerAxis([20, 25, 30], 10, [0, 200]).getPosition(20)).toBe(100);
  });
});

describe('findTouchedBubble', () => {
  const { bubbles } = createGeometry([
    { code: 'large', pe: 10, marketCap: 100 },
    { code: 'small', pe: 10.5, marketCap: 1 },
    { code: 'far', pe: 20, marketCap: 90 },
  ]);

  it('finds a small bubble that lies inside a large one', () => {
    expect(findTouchedBubble(bubbles, bubbles[1]!)?.peer.code).toBe('small');
  });

  it('finds nothing away from every bubble', () => {
    expect(findTouchedBubble(bubbles, { x: 100, y: 0 })).toBeUndefined();
  });
});

describe('placeLabels', () => {
  const circlesArbitrary = fc.array(
    fc.record({
      x: fc.integer({ min: 24, max: 120 }),
      y: fc.integer({ min: 24, max: 120 }),
      radius: fc.integer({ min: 4, max: 20 }),
      label: fc.constantFrom('2330', '聯電', '台新新光金'),
    }),
    { minLength: 1, maxLength: 12, size: 'max' },
  );

  it('keeps labels inside the plot', () => {
    fc.assert(
      fc.property(circlesArbitrary, (circles) => {
        expectBoxesInside(
          placeLabels(circles, PLOT).filter((box) => box !== null),
          PLOT,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never lets two labels overlap', () => {
    fc.assert(
      fc.property(circlesArbitrary, (circles) => {
        const boxes = placeLabels(circles, PLOT).filter((box) => box !== null);
        const overlaps = cross(boxes, boxes).filter(
          ([first, second]) =>
            first !== second &&
            Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
            Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top),
        );
        expect(overlaps).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('always labels the first circle', () => {
    fc.assert(
      fc.property(circlesArbitrary, (circles) => {
        expect(placeLabels(circles, PLOT)[0]).not.toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
