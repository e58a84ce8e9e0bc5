import { sum } from 'd3-array';
import type { IndexDay, Market, MarketTotals } from '../history';
import { toEpochDay } from '../stocks/epochDays';
import type { MarketContext } from '../stocks/marketContext';
import { computeChangePct, toFigure } from '../stocks/numbers';
import type { MarketWindow } from './filters';
import type { MarketStock } from './marketStock';
import type { IndexQuote, InstitutionTotals, MarketBreadth } from './replies';

const MAIN_BOARDS = ['TWSE', 'TPEx'] as const;

interface Board {
  stocks: MarketStock[];
  exchangeTotals: MarketTotals | undefined;
}

function splitByBoard(stocks: MarketStock[], exchangeTotals: MarketTotals[]): Board[] {
  return MAIN_BOARDS.map((market) => ({
    stocks: stocks.filter((stock) => stock.market === market),
    exchangeTotals: exchangeTotals.find((totals) => totals.market === market),
  })).filter((board) => board.stocks.length > 0);
}

function getBoardBreadth({ stocks, exchangeTotals }: Board): MarketBreadth {
  const { advancers = null, decliners = null, unchanged = null } = exchangeTotals ?? {};
  if (advancers !== null && decliners !== null && unchanged !== null) {
    return { advancers, decliners, unchanged };
  }
  const changes = stocks.flatMap(({ kind, quote }) =>
    kind === 'stock' && quote.changePct !== null ? [quote.changePct] : [],
  );
  return {
    advancers: changes.filter((change) => change > 0).length,
    decliners: changes.filter((change) => change < 0).length,
    unchanged: changes.filter((change) => change === 0).length,
  };
}

/** Sums both boards. A board without its exchange's counts is counted from its common stocks. */
export function computeBreadth(
  stocks: MarketStock[],
  exchangeTotals: MarketTotals[],
): MarketBreadth {
  const boards = splitByBoard(stocks, exchangeTotals).map(getBoardBreadth);
  return {
    advancers: sum(boards, (board) => board.advancers),
    decliners: sum(boards, (board) => board.decliners),
    unchanged: sum(boards, (board) => board.unchanged),
  };
}

function getBoardInstitutionTotals({ stocks, exchangeTotals }: Board): InstitutionTotals | null {
  const {
    foreignNetTwd: foreign = null,
    trustNetTwd: trust = null,
    dealerNetTwd: dealer = null,
  } = exchangeTotals ?? {};
  if (foreign !== null && trust !== null && dealer !== null) {
    return { foreign, trust, dealer, isEstimate: false };
  }
  if (stocks.every(({ activity }) => activity.all.totals[1] === null)) return null;
  return {
    foreign: sum(stocks, ({ activity }) => activity.foreign.totals[1]?.netAmount),
    trust: sum(stocks, ({ activity }) => activity.trust.totals[1]?.netAmount),
    dealer: sum(stocks, ({ activity }) => activity.dealer.totals[1]?.netAmount),
    isEstimate: true,
  };
}

/** Sums both boards. Null when a board has neither its exchange's totals nor a stock report. */
export function computeInstitutionTotals(
  stocks: MarketStock[],
  exchangeTotals: MarketTotals[],
): InstitutionTotals | null {
  const boards = splitByBoard(stocks, exchangeTotals).map(getBoardInstitutionTotals);
  if (boards.length === 0 || !boards.every((board) => board !== null)) return null;
  return {
    foreign: sum(boards, (board) => board.foreign),
    trust: sum(boards, (board) => board.trust),
    dealer: sum(boards, (board) => board.dealer),
    isEstimate: boards.some((board) => board.isEstimate),
  };
}

/** Null when history lacks the index on `asOf`. The change needs the trading day before it. */
export function getIndexQuote(
  indexDays: IndexDay[],
  market: Pick<MarketContext, 'asOf' | 'tradingDays'>,
): IndexQuote | null {
  const latest = indexDays.find((day) => day.date === market.asOf);
  if (!latest) return null;
  const previousDay = market.tradingDays.at(-2);
  const previousClose = indexDays.find((day) => toEpochDay(day.date) === previousDay)?.close ?? NaN;
  return {
    close: latest.close,
    change: toFigure(latest.close - previousClose),
    changePct: toFigure(computeChangePct(latest.close, previousClose)),
    turnover: latest.turnoverTwd,
  };
}

/** Lists the boards whose stocks have no total for `window`, because a report is missing. */
export function listUnreportedBoards(stocks: MarketStock[], window: MarketWindow): Market[] {
  return MAIN_BOARDS.filter((board) =>
    stocks.some(
      ({ market, kind, activity }) =>
        market === board && kind === 'stock' && activity.all.totals[window] === null,
    ),
  );
}
