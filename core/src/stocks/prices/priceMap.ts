import { createAbsentSection } from '../absence';
import type { MarketContext } from '../marketContext';
import { computeChangePct, getLastValue, getValueAt, roundFigure, toFigure } from '../numbers';
import type { FreeStockPage } from '../schemas/page';
import { PRICE_LEVEL_IDS, type PriceLevelId, type PriceMapSection } from '../schemas/priceSections';
import type { BarColumns } from '../stockHistory';
import { BOLLINGER_BANDS, RECENT_RANGE_TRADING_DAYS } from '../thresholds';
import { computeBollingerBands, computeMovingAverage } from './indicators';
import { hasJumpAfter, type UnexplainedJump } from './jumps';
import { findTradingRange } from './tradingRange';

/** Each level's price, and the index of the first bar that it depends on. */
type PriceLevels = Record<PriceLevelId, { price: number; startIndex: number }>;

export function computePriceMapFields(
  bars: BarColumns,
  market: MarketContext,
  jumps: UnexplainedJump[],
): Pick<FreeStockPage, PriceLevelId | 'priceMap'> {
  const levels = computeLevels(bars, market);
  return {
    ma20: toFigure(levels.ma20.price),
    ma60: toFigure(levels.ma60.price),
    ma120: toFigure(levels.ma120.price),
    bollUpper: toFigure(levels.bollUpper.price),
    bollLower: toFigure(levels.bollLower.price),
    high60: toFigure(levels.high60.price),
    low60: toFigure(levels.low60.price),
    priceMap:
      bars.days.length === 0 ? createAbsentSection('no_prices') : buildSection(bars, levels, jumps),
  };
}

function computeLevels(bars: BarColumns, market: MarketContext): PriceLevels {
  const { closes } = bars;
  const computeAverageLevel = (period: number): PriceLevels[PriceLevelId] => ({
    price: computeMovingAverage(closes, period),
    startIndex: closes.length - period,
  });
  const bands = computeBollingerBands(closes);
  const bandStartIndex = closes.length - BOLLINGER_BANDS.period;
  const range = findTradingRange(bars, market, RECENT_RANGE_TRADING_DAYS);
  return {
    ma20: computeAverageLevel(20),
    ma60: computeAverageLevel(60),
    ma120: computeAverageLevel(120),
    bollUpper: { price: bands.upper, startIndex: bandStartIndex },
    bollLower: { price: bands.lower, startIndex: bandStartIndex },
    high60: { price: range.high, startIndex: range.startIndex },
    low60: { price: range.low, startIndex: range.startIndex },
  };
}

function buildSection(
  bars: BarColumns,
  levels: PriceLevels,
  jumps: UnexplainedJump[],
): PriceMapSection {
  return {
    isAvailable: true,
    levels: PRICE_LEVEL_IDS.filter((id) => !Number.isNaN(levels[id].price)).map((id) => ({
      id,
      price: roundFigure(levels[id].price),
      distancePct: roundFigure(computeChangePct(levels[id].price, getLastValue(bars.closes))),
      spansUnexplainedJump: hasJumpAfter(jumps, getValueAt(bars.days, levels[id].startIndex)),
    })),
  };
}
