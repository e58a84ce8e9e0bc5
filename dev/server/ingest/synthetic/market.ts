import { type IsoDate, isWeekday, type Market } from '@sanwen/core';

export interface SyntheticAction {
  code: string;
  exDate: IsoDate;
  cashPerShare: number;
  /** New shares for each share held. */
  stockPerShare?: number;
}

/** The facts behind the synthetic replies. Changing a field changes later replies. */
export interface SyntheticMarket {
  codes: Record<Market, string[]>;
  /** TPEx's quotes also list warrants. */
  warrantCount: number;
  /** The last day that the exchanges have published. */
  lastDate: IsoDate;
  holidays: IsoDate[];
  /** Closed days that the schedule does not list. */
  typhoonDates: IsoDate[];
  actions: SyntheticAction[];
  /** The approximate uncompressed size of each XBRL filing. */
  filingBytes: number;
}

function listCodes(firstCode: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(firstCode + index));
}

/** Ten securities a board, from 1101 on TWSE, 5101 on TPEx and 7101 on the emerging board. */
export function createSmallMarket(lastDate: IsoDate): SyntheticMarket {
  return {
    codes: { TWSE: listCodes(1101, 10), TPEx: listCodes(5101, 10), emerging: listCodes(7101, 10) },
    warrantCount: 2,
    lastDate,
    holidays: [],
    typhoonDates: [],
    actions: [],
    filingBytes: 0,
  };
}

/** The real market's size: 2,750 securities, and about 2 GB of filings a quarter. */
export function createFullSizeMarket(lastDate: IsoDate): SyntheticMarket {
  return {
    ...createSmallMarket(lastDate),
    codes: {
      TWSE: listCodes(1101, 1380),
      TPEx: listCodes(5101, 1010),
      emerging: listCodes(7101, 360),
    },
    warrantCount: 10_000,
    filingBytes: 750_000,
  };
}

export function isTradingDay(market: SyntheticMarket, date: IsoDate): boolean {
  const isClosed = market.holidays.includes(date) || market.typhoonDates.includes(date);
  return date <= market.lastDate && isWeekday(date) && !isClosed;
}

/** 100, plus the code's last digit, plus a tenth of the day of the month. */
export function getClose(code: string, date: IsoDate): number {
  return (1000 + 10 * Number(code.at(-1)) + Number(date.slice(8))) / 10;
}

/** Converts `YYYY[-MM[-DD]]` to a Republic of China `YYY[/MM[/DD]]`. */
export function formatRocDate(date: string): string {
  return Number(date.slice(0, 4)) - 1911 + date.slice(4).replaceAll('-', '/');
}
