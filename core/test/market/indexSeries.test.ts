import { describe, expect, it } from 'vitest';
import { buildIndexSeries } from '../../src';

describe('index series', () => {
  const { ranges } = buildIndexSeries([
    { date: '2026-07-16', close: 90 },
    { date: '2026-07-17', close: 100 },
    { date: '2026-07-20', close: 104 },
    { date: '2026-08-19', close: 110 },
  ]);

  it('starts a range at the last close before a closed start day', () => {
    expect(ranges['1M']).toEqual({ startIndex: 1, changePct: 10 });
  });

  it('gives no change for a range longer than history', () => {
    expect(ranges['1Y']).toEqual({ startIndex: 0, changePct: null });
  });
});
