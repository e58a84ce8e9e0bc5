import {
  buildJson,
  buildTable,
  type Cell,
  HEADERS,
} from '@sanwen/backend/test/support/sourceReplies';
import { type IsoDate, toEpochDay } from '@sanwen/core';
import type { StandInRequest } from '../standInRequest';
import { getClose, isTradingDay, type SyntheticMarket } from './market';

type Figures = Record<
  | 'code'
  | 'name'
  | 'close'
  | 'high'
  | 'low'
  | 'volume'
  | 'pe'
  | 'foreign'
  | 'trust'
  | 'dealer'
  | 'total',
  string
>;

/** Every report differs from day to day, as real ones do. */
function getFigures(code: string, date: IsoDate): Figures {
  const close = getClose(code, date);
  const epochDay = toEpochDay(date);
  return {
    code,
    name: `公司${code}`,
    close: close.toFixed(2),
    high: (close + 1).toFixed(2),
    low: (close - 1).toFixed(2),
    volume: String(100 * epochDay),
    pe: (epochDay / 1000).toFixed(3),
    foreign: String(epochDay),
    trust: '2,000',
    dealer: '-500',
    total: String(epochDay + 1500),
  };
}

/** Builds a table in which `getCells` fills columns by header or index, and the rest hold filler. */
function buildFigureTable(
  headers: string,
  rows: Figures[],
  getCells: (figures: Figures) => Record<string | number, Cell>,
): object {
  const fields = headers.split(' ');
  const data = rows.map((figures) => {
    const cells: Record<string | number, Cell> = {
      0: figures.code,
      1: figures.name,
      ...getCells(figures),
    };
    return fields.map((header, index) => cells[header] ?? cells[index] ?? '1,000.00');
  });
  return { ...buildTable(headers, data), total: data.length };
}

function buildTables(market: SyntheticMarket, request: StandInRequest): object[] | undefined {
  const { report, period: date } = request;
  const rows = market.codes[request.market].map((code) => getFigures(code, date));
  switch (report) {
    case 'MI_INDEX':
      return [
        buildTable(HEADERS.twseBreadth, [
          ['上漲(漲停)', '900(9)', '6(1)'],
          ['下跌(跌停)', '800(8)', '3(0)'],
          ['持平', '70', '1'],
        ]),
        buildFigureTable(HEADERS.twseQuotes, rows, ({ volume, close, high, low, pe }) => ({
          成交股數: volume,
          開盤價: close,
          最高價: high,
          最低價: low,
          收盤價: close,
          本益比: pe,
        })),
      ];
    case 'dailyQuotes': {
      const warrants = Array.from({ length: market.warrantCount }, (_, index) =>
        getFigures(String(700_000 + index), date),
      );
      return [
        buildFigureTable(
          HEADERS.tpexQuotes,
          [...rows, ...warrants],
          ({ volume, close, high, low }) => ({
            成交股數: volume,
            開盤: close,
            最高: high,
            最低: low,
            收盤: close,
          }),
        ),
      ];
    }
    case 'des010':
      return [
        buildFigureTable(HEADERS.emergingQuotes, rows, ({ volume, close, high, low }) => ({
          成交量: volume,
          最高: high,
          最低: low,
          日均價: close,
        })),
      ];
    case 'BWIBBU_d':
    case 'peQryDate':
      return [buildFigureTable(HEADERS.pe, rows, ({ pe }) => ({ 本益比: pe }))];
    case 'T86':
      return [
        buildFigureTable(HEADERS.twseFlows, rows, ({ foreign, trust, dealer, total }) => ({
          4: foreign,
          10: trust,
          11: dealer,
          18: total,
        })),
      ];
    case 'dailyTrade':
    case 'dailyTradeHis':
      return [
        buildFigureTable(HEADERS.tpexFlows, rows, ({ foreign, trust, dealer, total }) => ({
          4: foreign,
          13: trust,
          22: dealer,
          23: total,
        })),
      ];
    case 'BFI82U':
    case 'summary': {
      const { foreign, trust, dealer, total } = getFigures('0', date);
      return [
        buildTable(HEADERS.totals, [
          ['外資', foreign],
          ['投信', trust],
          ['自營商', dealer],
          ['合計', total],
        ]),
      ];
    }
    case 'highlight':
      return [buildTable(HEADERS.tpexBreadth, [[5, 0, 4, 0, 1]])];
    default:
      return undefined;
  }
}

export function buildDailyReply(
  market: SyntheticMarket,
  request: StandInRequest,
): string | undefined {
  const isDay = /^\d{4}-\d\d-\d\d$/.test(request.period) && isTradingDay(market, request.period);
  const tables = isDay ? buildTables(market, request) : undefined;
  return tables && buildJson({ date: request.period.replaceAll('-', ''), tables });
}
