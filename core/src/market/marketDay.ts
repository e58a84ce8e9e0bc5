import { sum } from 'd3-array';
import type { IndexDay, MarketTotals } from '../history';
import { toEpochDay } from '../stocks/epochDays';
import { mapInvestors } from '../stocks/institutions/dailyFlows';
import type { MarketContext } from '../stocks/marketContext';
import { computeChangePct, toFigure } from '../stocks/numbers';
import { MAIN_BOARDS, type MainBoard, type MarketWindow } from './filters';
import type { MarketStock } from './marketStock';
import type { IndexQuote, InstitutionTotals, MarketBreadth, MarketDayFigures } from './replies';

interface Board {
  stocks: MarketStock[];
  exchangeTotals: MarketTotals | undefined;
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

function sumInstitutionTotals(boards: (InstitutionTotals | null)[]): InstitutionTotals | null {
  if (boards.length === 0 || !boards.every((board) => board !== null)) return null;
  return {
    ...mapInvestors((investor) => sum(boards, (board) => board[investor])),
    isEstimate: boards.some((board) => board.isEstimate),
  };
}

/**
 * Takes each board's figures from its exchange where history has them, and otherwise derives them
 * from its stocks. `instTotals` is null when a board has neither totals nor a stock report.
 */
export function computeBoardFigures(
  stocks: MarketStock[],
  exchangeTotals: MarketTotals[],
): Omit<MarketDayFigures, 'index'> {
  const getBoard = (market: MainBoard): Board => ({
    stocks: stocks.filter((stock) => stock.market === market),
    exchangeTotals: exchangeTotals.find((totals) => totals.market === market),
  });
  const twse = getBoard('TWSE');
  const tpex = getBoard('TPEx');
  const breadthByBoard = { TWSE: getBoardBreadth(twse), TPEx: getBoardBreadth(tpex) };
  const boardsWithStocks = [twse, tpex].filter((board) => board.stocks.length > 0);
  return {
    breadth: {
      advancers: breadthByBoard.TWSE.advancers + breadthByBoard.TPEx.advancers,
      decliners: breadthByBoard.TWSE.decliners + breadthByBoard.TPEx.decliners,
      unchanged: breadthByBoard.TWSE.unchanged + breadthByBoard.TPEx.unchanged,
    },
    breadthByBoard,
    instTotals: sumInstitutionTotals(boardsWithStocks.map(getBoardInstitutionTotals)),
    instTotalsByBoard: {
      TWSE: getBoardInstitutionTotals(twse),
      TPEx: getBoardInstitutionTotals(tpex),
    },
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
export function listUnreportedBoards(stocks: MarketStock[], window: MarketWindow): MainBoard[] {
  return MAIN_BOARDS.filter((board) =>
    stocks.some(
      ({ market, kind, activity }) =>
        market === board && kind === 'stock' && activity.all.totals[window] === null,
    ),
  );
}
