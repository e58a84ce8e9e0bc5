import { bisectRight, sum } from 'd3-array';
import type { Market, SecurityKind } from '../history';
import { truncateHistory } from '../stocks/asOf';
import {
  alignFlows,
  computeFlowStreak,
  type DailyFlows,
  mapInvestors,
} from '../stocks/institutions/dailyFlows';
import type { MarketContext } from '../stocks/marketContext';
import { computeChangePct, getLastValue, roundFigure, toFigure } from '../stocks/numbers';
import { computeMarketCap, computeReferencePrice } from '../stocks/prices/adjustment';
import type { StockSnapshot } from '../stocks/snapshot';
import type { BarColumns, StockHistory } from '../stocks/stockHistory';
import { type InvestorFilter, MARKET_WINDOWS, type MarketWindow } from './filters';
import type { FlowRow, RankingRow, StockQuote } from './replies';

/** A streak is new on the day that it reaches this length. */
export const NEW_STREAK_DAYS = 3;

const LONGEST_WINDOW = Math.max(...MARKET_WINDOWS);

type FlowTotal = Pick<FlowRow, 'netShares' | 'netAmount'>;

interface InvestorActivity {
  streak: Pick<RankingRow, 'streakDays' | 'isStreakLowerBound'>;
  /** By window length. Null when the window lacks an institutional report. */
  totals: Record<MarketWindow | typeof NEW_STREAK_DAYS, FlowTotal | null>;
}

/** The inputs to the market figures for one security listed on TWSE or TPEx. */
export interface MarketStock {
  quote: StockQuote;
  market: Market;
  kind: SecurityKind;
  industry: string | null;
  marketCap: number | null;
  activity: Record<InvestorFilter, InvestorActivity>;
  /** Null without a P/E percentile, or with a short history. */
  valuation: { pe: number | null; percentile: number } | null;
  /** Null without a health verdict. */
  health: { passedCount: number; roe: number | null } | null;
}

/** `nets` and `closes` both end on `asOf`. */
function summarizeActivity(nets: (number | null)[], closes: number[]): InvestorActivity {
  function sumWindow(dayCount: number): FlowTotal | null {
    const windowNets = nets.slice(-dayCount).filter((net) => net !== null);
    if (windowNets.length < dayCount) return null;
    const amount = sum(windowNets, (net, index) => net * (closes.at(index - dayCount) ?? 0));
    return { netShares: sum(windowNets), netAmount: roundFigure(amount, 0) };
  }
  const { direction, dayCount, isLowerBound } = computeFlowStreak(nets);
  return {
    streak: {
      streakDays: direction === 'selling' ? -dayCount : dayCount,
      isStreakLowerBound: isLowerBound,
    },
    totals: { 1: sumWindow(1), 3: sumWindow(3), 5: sumWindow(5), 20: sumWindow(20) },
  };
}

/**
 * Values each day's net shares at that day's unadjusted close, so a split inside a window does not
 * distort its amount. Odd-lot trades on a day without a bar take the latest earlier close.
 */
export function computeActivity(
  flows: DailyFlows,
  bars: Pick<BarColumns, 'days' | 'closes'>,
): MarketStock['activity'] {
  const closes = flows.days
    .slice(-LONGEST_WINDOW)
    .map((day) => bars.closes[bisectRight(bars.days, day) - 1] ?? 0);
  const combinedNets = flows.foreign.map((net, index) =>
    net === null ? null : net + (flows.trust[index] ?? 0) + (flows.dealer[index] ?? 0),
  );
  return {
    ...mapInvestors((investor) => summarizeActivity(flows[investor], closes)),
    all: summarizeActivity(combinedNets, closes),
  };
}

function toUnassessedStock(history: StockHistory, dailyFlows: DailyFlows): MarketStock {
  const { code, name, nameEn, market, kind, industry } = history.security;
  const { days, closes } = history.bars;
  const close = getLastValue(closes);
  const hasTraded = getLastValue(days) === getLastValue(dailyFlows.days);
  const referencePrice = hasTraded ? computeReferencePrice(history, days.length - 1) : NaN;
  const changePct = toFigure(computeChangePct(close, referencePrice));
  return {
    quote: { code, name, nameEn, close: toFigure(close), changePct },
    market,
    kind,
    industry,
    marketCap: computeMarketCap(history),
    activity: computeActivity(dailyFlows, history.bars),
    valuation: null,
    health: null,
  };
}

/** Returns null for a delisted, emerging or never-traded security. */
export function toMarketStock(history: StockHistory, snapshot: StockSnapshot): MarketStock | null {
  const { header, page, dailyFlows } = snapshot;
  if (!dailyFlows) return null;
  const hasLongPeHistory = page.valuation.isAvailable && !page.valuation.isShortHistory;
  return {
    ...toUnassessedStock(history, dailyFlows),
    valuation:
      hasLongPeHistory && page.pePercentile !== null
        ? { pe: snapshot.pe, percentile: page.pePercentile }
        : null,
    health:
      header.verdicts.health !== null && header.healthPassed !== null
        ? { passedCount: header.healthPassed, roe: snapshot.roePct }
        : null,
  };
}

/** Like `toMarketStock`, as of `earlierMarket.asOf` and without valuation or health. */
export function toEarlierMarketStock(
  history: StockHistory,
  earlierMarket: MarketContext,
): MarketStock | null {
  const earlierHistory = truncateHistory(history, earlierMarket.asOf);
  const dailyFlows = alignFlows(earlierHistory, earlierMarket);
  return dailyFlows && toUnassessedStock(earlierHistory, dailyFlows);
}
