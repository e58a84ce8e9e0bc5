/** Rewinds inputs to what was known on an earlier day. */
import { addMonths, getYear, type IsoDate } from '../dates';
import type { Market } from '../history';
import { findDayIndex, toEpochDay } from './epochDays';
import type { BoardCoverage, MarketContext } from './marketContext';
import { toFigure } from './numbers';
import { computeShareCount } from './prices/adjustment';
import type { StockHistory } from './stockHistory';

/** History has no filing dates, so a filing is dated by its period and its general deadline. */
interface FilingWindow {
  /** The last month of the period, as `YYYY-MM`. Filing starts once it has ended. */
  lastMonth: string;
  deadline: IsoDate;
}

function getRevenueFilingWindow(month: string): FilingWindow {
  return { lastMonth: month, deadline: `${addMonths(month, 1)}-10` };
}

function getStatementFilingWindow(period: string): FilingWindow {
  const year = getYear(period);
  if (period.endsWith('Q1')) return { lastMonth: `${year}-03`, deadline: `${year}-05-15` };
  if (period.endsWith('Q2')) return { lastMonth: `${year}-06`, deadline: `${year}-08-14` };
  if (period.endsWith('Q3')) return { lastMonth: `${year}-09`, deadline: `${year}-11-14` };
  return { lastMonth: `${year}-12`, deadline: `${year + 1}-03-31` };
}

/** Drops the trailing `rows` that are not filed. Earlier periods are always filed first. */
function dropUnfiled<Row>(rows: Row[], isFiled: (row: Row) => boolean): Row[] {
  const unfiledCount = [...rows].reverse().findIndex(isFiled);
  return unfiledCount < 0 ? [] : rows.slice(0, rows.length - unfiledCount);
}

export function filterFilings(
  history: StockHistory,
  isFiled: (window: FilingWindow) => boolean,
): StockHistory {
  return {
    ...history,
    revenue: dropUnfiled(history.revenue, (row) => isFiled(getRevenueFilingWindow(row.month))),
    statements: dropUnfiled(history.statements, (row) =>
      isFiled(getStatementFilingWindow(row.period)),
    ),
  };
}

/** Drops the filings whose deadline is after `date`, since they may not have existed then. */
export function dropFilingsDueAfter(history: StockHistory, date: IsoDate): StockHistory {
  return filterFilings(history, ({ deadline }) => deadline <= date);
}

/** Drops everything dated after `date`, and the filings for periods that had not ended by then. */
export function truncateHistory(history: StockHistory, date: IsoDate): StockHistory {
  const { security, bars, pe, flows } = history;
  const day = toEpochDay(date);
  const [barCount, peCount, flowCount] = [bars, pe, flows].map(
    ({ days }) => findDayIndex(days, day) + 1,
  );
  const hasLaterShareCount = security.sharesDate !== null && security.sharesDate > date;
  return {
    ...filterFilings(history, ({ lastMonth }) => lastMonth < date.slice(0, 7)),
    security: hasLaterShareCount
      ? {
          ...security,
          sharesOutstanding: toFigure(computeShareCount(history, day), 0),
          sharesDate: date,
        }
      : security,
    bars: {
      days: bars.days.subarray(0, barCount),
      highs: bars.highs.subarray(0, barCount),
      lows: bars.lows.subarray(0, barCount),
      closes: bars.closes.subarray(0, barCount),
      volumeShares: bars.volumeShares.subarray(0, barCount),
    },
    pe: { days: pe.days.subarray(0, peCount), values: pe.values.subarray(0, peCount) },
    flows: {
      days: flows.days.subarray(0, flowCount),
      foreign: flows.foreign.subarray(0, flowCount),
      trust: flows.trust.subarray(0, flowCount),
      dealer: flows.dealer.subarray(0, flowCount),
    },
    dividends: history.dividends.filter(({ exDate, year }) =>
      exDate === null ? year <= getYear(date) : exDate <= date,
    ),
    shareEvents: history.shareEvents.filter((event) => event.exDate <= date),
  };
}

/** `date` is a trading day on or before `market.asOf`. */
export function truncateMarket(market: MarketContext, date: IsoDate): MarketContext {
  const day = toEpochDay(date);
  const truncateBoard = (name: Market): BoardCoverage => {
    const board = market.boards[name];
    return {
      ...board,
      latestPriceDay: board.latestPriceDay === null ? null : Math.min(board.latestPriceDay, day),
    };
  };
  return {
    asOf: date,
    isSample: market.isSample,
    tradingDays: market.tradingDays.subarray(0, findDayIndex(market.tradingDays, day) + 1),
    boards: {
      TWSE: truncateBoard('TWSE'),
      TPEx: truncateBoard('TPEx'),
      emerging: truncateBoard('emerging'),
    },
  };
}
