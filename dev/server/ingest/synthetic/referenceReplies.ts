import {
  buildHtmlPage,
  buildHtmlTable,
  buildJson,
  buildTable,
  type Cell,
  HEADERS,
} from '@sanwen/backend/test/support/sourceReplies';
import { getMonthRange, listRangeDates, toEpochDay } from '@sanwen/core';
import type { StandInRequest } from '../standInRequest';
import { formatRocDate, isTradingDay, type SyntheticAction, type SyntheticMarket } from './market';

const MARKET_LABELS = { TWSE: '上市', TPEx: '上櫃', emerging: '興櫃' };
const CLOSE_BEFORE_ACTION = 100;

function buildActionCells(action: SyntheticAction, isTwse: boolean): Cell[] {
  const { code, exDate, cashPerShare, stockPerShare = 0 } = action;
  const referencePrice = (CLOSE_BEFORE_ACTION - cashPerShare) / (1 + stockPerShare);
  const value = (CLOSE_BEFORE_ACTION - referencePrice).toFixed(6);
  const type = stockPerShare > 0 ? '權息' : '息';
  const commonCells = [
    formatRocDate(exDate),
    code,
    `公司${code}`,
    CLOSE_BEFORE_ACTION,
    referencePrice.toFixed(2),
  ];
  return isTwse
    ? [...commonCells, value, type, `${code},${exDate.replaceAll('-', '')}`]
    : [...commonCells, cashPerShare, value, `除${type}`, cashPerShare];
}

/** Besides `market.actions`, each board's last security pays 1 TWD every January 2. */
function buildExRightsReply(market: SyntheticMarket, request: StandInRequest): string {
  const codes = market.codes[request.market];
  const isTwse = request.market === 'TWSE';
  const yearlyDividend = {
    code: codes.at(-1) ?? '',
    exDate: `${request.period}-01-02`,
    cashPerShare: 1,
  };
  const rows = [yearlyDividend, ...market.actions]
    .filter(({ code, exDate }) => codes.includes(code) && exDate.startsWith(request.period))
    .map((action) => buildActionCells(action, isTwse));
  return buildJson(buildTable(isTwse ? HEADERS.twseExRights : HEADERS.tpexExRights, rows));
}

/** The calendar, the lists of securities and corporate actions. */
export function buildReferenceReply(
  market: SyntheticMarket,
  request: StandInRequest,
): string | undefined {
  const { report, period } = request;
  const codes = market.codes[request.market];
  switch (report) {
    case 'FMTQIK': {
      const rows = listRangeDates(getMonthRange(period))
        .filter((date) => isTradingDay(market, date))
        .map((date) => [formatRocDate(date), '1,000', '300,000,000,000', toEpochDay(date)]);
      return buildJson(buildTable(HEADERS.tradingDays, rows));
    }
    case 'holidaySchedule': {
      const dates = [
        `${period}-01-01`,
        ...market.holidays.filter((date) => date.startsWith(period)),
      ];
      return buildJson(
        buildTable(
          HEADERS.holidays,
          dates.map((date) => [date, '國定假日', '']),
        ),
      );
    }
    case 't100sb02_1': {
      const row = [codes[0] ?? '', '公司', formatRocDate(`${period}-28`), '14:00'];
      return buildHtmlPage(buildHtmlTable(HEADERS.conferences, [row]));
    }
    case 'TWT49U':
    case 'exDailyQ':
      return buildExRightsReply(market, request);
    case 'TWT49UDetail': {
      const rows = market.actions
        .filter(({ code, exDate }) => code === request.code && exDate === period)
        .map(({ code, cashPerShare }) => [code, `${cashPerShare} 元／股`]);
      return buildJson(buildTable(HEADERS.exRightsDetail, rows));
    }
    case 'C_public': {
      const rows = codes.map((code) => [
        `${code}\u3000公司${code}`,
        '2001/02/05',
        MARKET_LABELS[request.market],
        '水泥工業',
      ]);
      return buildHtmlTable(HEADERS.listings, rows);
    }
    case 't187ap03':
      return JSON.stringify(
        codes.map((code) => ({
          Date: formatRocDate(market.lastDate),
          SecuritiesCompanyCode: code,
          Symbol: `CO${code}`,
          IssueShares: '50000000',
        })),
      );
    case 'suspendListing':
    case 'deListed':
      return buildJson(buildTable(HEADERS.twseDelistings, []));
    default:
      return undefined;
  }
}
