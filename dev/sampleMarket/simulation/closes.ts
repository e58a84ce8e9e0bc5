import type { DailyPe, Dividend } from '@sanwen/core';
import type { TradingDay } from '../marketModel';
import { getItem, roundToCents, sumValues } from '../numbers';
import { createRandom } from '../random';
import type { BusinessQuarter } from './earnings';
import { createPriceGrid } from './tickSizes';
import type { Timeline } from './timeline';

const DEVIATION_PERSISTENCE = 0.994;
const VOLATILITY_PERSISTENCE = 0.94;
const DIVIDEND_GAP_PERSISTENCE = 0.98;
const NEWS_PROBABILITY = 0.025;

export interface DailyClose {
  day: TradingDay;
  close: number;
  /** The previous close, less the day's dividend, times the day's share-event factor. */
  referencePrice: number;
}

/** Returns unadjusted closes on the tick grid and within the daily limit. */
export function simulateCloses(timeline: Timeline, dividends: Dividend[]): DailyClose[] {
  const { profile, shareEvent } = timeline;
  const grid = createPriceGrid(profile);
  const cashByExDate = new Map(dividends.map((row) => [row.exDate, row.cashPerShare]));

  // A price drops by its dividend on the ex-date, and recovers over the following months.
  let dividendGap = 0;
  const cumDividendPrices = scaleToLastPrice(simulatePriceLevels(timeline), profile.lastClose);
  const exDividendPrices = timeline.days.map(({ date }, index) => {
    const price = getItem(cumDividendPrices, index) / timeline.getAdjustment(date);
    dividendGap = DIVIDEND_GAP_PERSISTENCE * dividendGap + (cashByExDate.get(date) ?? 0) / price;
    return price * Math.exp(-dividendGap);
  });
  const { lastClose, lastDayReturn } = profile;
  const prices =
    lastDayReturn === undefined
      ? scaleToLastPrice(exDividendPrices, lastClose)
      : [
          ...scaleToLastPrice(exDividendPrices.slice(0, -1), lastClose / (1 + lastDayReturn)),
          lastClose,
        ];

  let close = grid.roundPrice(getItem(prices, 0));
  return timeline.days.map((day, index) => {
    const factor = day.date === shareEvent?.exDate ? shareEvent.factor : 1;
    const referencePrice = (close - (cashByExDate.get(day.date) ?? 0)) * factor;
    close = grid.limitPrice(getItem(prices, index), referencePrice, day.priceLimit);
    return { day, close, referencePrice };
  });
}

/** P/E is market cap over the profit of the last four filed quarters, and null for a loss. */
export function listPeRatios(
  timeline: Timeline,
  quarters: BusinessQuarter[],
  closes: DailyClose[],
): DailyPe[] {
  const { code, marketCap, lastClose } = timeline.profile;
  let filedCount = 0;
  let trailingEps = 0;
  return closes.map(({ day: { date }, close }) => {
    while (getItem(quarters, filedCount).filingDate <= date) {
      filedCount++;
      const trailing = quarters.slice(Math.max(0, filedCount - 4), filedCount);
      trailingEps = (sumValues(trailing, (quarter) => quarter.netIncome) * lastClose) / marketCap;
    }
    const adjustedClose = close * timeline.getAdjustment(date);
    return { code, date, pe: trailingEps > 0 ? roundToCents(adjustedClose / trailingEps) : null };
  });
}

/** The trend and the market's moves, plus a slowly reverting deviation with clustered volatility. */
function simulatePriceLevels(timeline: Timeline): number[] {
  const { code, industry, kind, beta, volatility } = timeline.profile;
  const random = createRandom(code, 'closes');
  const industryShocks = timeline.model.getIndustryShocks(industry ?? kind);
  let logVolatility = 0;
  let deviation = random.drawNormal(0, 8 * volatility);
  return timeline.days.map((day, index) => {
    logVolatility = random.drawNormal(VOLATILITY_PERSISTENCE * logVolatility, 0.11);
    const industryShock = 0.4 * getItem(industryShocks, timeline.firstDayIndex + index);
    const shock = random.drawNormal(
      industryShock,
      random.drawBoolean(NEWS_PROBABILITY) ? 2.4 : 0.7,
    );
    deviation = DEVIATION_PERSISTENCE * deviation + volatility * Math.exp(logVolatility) * shock;
    return Math.exp(timeline.getLogTrend(day.yearOffset) + beta * day.marketCycle + deviation);
  });
}

function scaleToLastPrice(levels: number[], lastPrice: number): number[] {
  const scale = lastPrice / getItem(levels, -1);
  return levels.map((level) => level * scale);
}
