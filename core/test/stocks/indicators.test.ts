import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { decodeDates, KD_SETTINGS, RSI_SETTINGS } from '../../src';
import { computeMovingAverage } from '../../src/stocks/prices/indicators';
import { getOscillatorZone } from '../../src/stocks/prices/technicals';
import { createHistory, createPage, listDates, repeatValue, requireAvailable } from './fixtures';

describe('averages and bands', () => {
  it('skips a day without a trade', () => {
    const { bars } = createHistory({ closes: [12.1, 12.2, 12.5, undefined, 12.05, 11.9] });
    expect(computeMovingAverage(bars.closes, 5)).toBeCloseTo(12.15, 10);
  });

  it('uses the population deviation for Bollinger bands', () => {
    expect(createPage({ closes: range(1, 21) })).toMatchObject({
      ma20: 10.5,
      bollUpper: 22.0326,
      bollLower: -1.0326,
    });
  });

  it('gives null with too few bars', () => {
    expect(createPage({ closes: range(1, 20) })).toMatchObject({
      ma20: null,
      bollUpper: null,
      macd: null,
    });
  });

  it('lists only the levels that exist, each with its distance from the close', () => {
    const { levels } = requireAvailable(createPage({ closes: [105, 98, 100] }).priceMap);
    expect(levels).toMatchObject([
      { id: 'high60', price: 105, distancePct: 5 },
      { id: 'low60', price: 98, distancePct: -2 },
    ]);
  });
});

describe('oscillators', () => {
  const createBar = (close: number) => ({ high: 200, low: 100, close });

  it.each([
    [[180], 60, 53.3333],
    [[180, 120], 46.6667, 51.1111],
  ])('smooths K and D from 50 after the closes %j', (closes, k, d) => {
    const page = createPage({ closes: [...repeatValue(150, 8), ...closes].map(createBar) });
    expect(page).toMatchObject({ k, d });
  });

  it('reads 50 on flat prices', () => {
    expect(createPage({ closes: repeatValue(100, 30) })).toMatchObject({ rsi14: 50, k: 50, d: 50 });
  });

  it('reads 50 on prices that are flat once adjusted', () => {
    const page = createPage({
      closes: [...repeatValue(101, 28), 10.1, 10.1],
      shareEvents: [{ exDate: '2026-08-20', kind: 'split', factor: 0.1 }],
    });
    expect(page).toMatchObject({ rsi14: 50, k: 50, d: 50, tenYearPosition: null });
  });

  it("applies Wilder's smoothing to RSI", () => {
    // Fourteen gains of 1, then a loss of 13: both averages become 13 ÷ 14.
    expect(createPage({ closes: [...range(100, 115), 101] }).rsi14).toBe(50);
  });

  it.each([
    [70, RSI_SETTINGS, 'overbought'],
    [69.99, RSI_SETTINGS, 'neutral'],
    [30, RSI_SETTINGS, 'oversold'],
    [80, KD_SETTINGS, 'overbought'],
    [20.01, KD_SETTINGS, 'neutral'],
    [20, KD_SETTINGS, 'oversold'],
  ])('puts %d under %j in the %s zone', (value, settings, expected) => {
    expect(getOscillatorZone(value, settings)).toBe(expected);
  });
});

describe('MACD', () => {
  it('is the difference of the two lags on a straight line', () => {
    // An n-bar average lags a line of slope 1 by (n − 1) ÷ 2: 12.5 − 5.5.
    expect(createPage({ closes: range(100, 140) })).toMatchObject({ macd: 7, macdSignal: 7 });
  });

  it('has no signal before the 34th bar', () => {
    expect(createPage({ closes: range(100, 133) })).toMatchObject({ macd: 7, macdSignal: null });
  });

  it.each([
    [101, 'above_signal'],
    [100, 'at_signal'],
    [99, 'below_signal'],
  ])('after flat prices of 100, a close of %d is %s', (close, expected) => {
    const { technicals } = createPage({ closes: [...repeatValue(100, 40), close] });
    expect(requireAvailable(technicals).zones.macd).toBe(expected);
  });
});

it('charts the last 60 bars of each indicator', () => {
  const { series } = requireAvailable(createPage({ closes: range(100, 900) }).technicals);
  expect(decodeDates(series.dayDeltas)).toEqual(listDates(60));
  expect(series).toMatchObject({
    rsi: repeatValue(100, 60),
    k: repeatValue(100, 60),
    macd: repeatValue(7, 60),
  });
});
