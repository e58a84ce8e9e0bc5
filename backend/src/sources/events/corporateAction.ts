import type { IsoDate, ShareEventKind } from '@sanwen/core';
import { getSinglePeriod, parseDate } from '../formats/dates';
import { assertRowWidths, getRows, readExchangeReply } from '../formats/json';
import {
  CODE_COLUMN,
  type Column,
  NAME_COLUMN,
  requireRows,
  selectCoveredRows,
  type TableRow,
} from '../formats/table';
import type { ParsedReply } from '../report';
import { SourceError } from '../sourceError';

/** A cash dividend, a share-count event, or both on one day. */
export interface CorporateAction {
  code: string;
  name: string;
  exDate: IsoDate;
  /** Null for a cash dividend alone. */
  kind: ShareEventKind | null;
  previousClose: number;
  referencePrice: number;
  /** Null when only the detail report states it. */
  cashPerShare: number | null;
  /** Null without `kind`, or until `cashPerShare` is known. */
  factor: number | null;
  /** The date by which to request the detail report. */
  detailDate?: IsoDate;
}

/** The cash dividend that a detail report states. */
export interface ActionDetail {
  code: string;
  cashPerShare: number;
}

type ActionTerms = Pick<CorporateAction, 'kind' | 'cashPerShare' | 'detailDate'> &
  Partial<Pick<CorporateAction, 'referencePrice'>>;

const DATE_COLUMN = ['資料日期', '除權息日期', '恢復買賣日期'];
const PREVIOUS_CLOSE_COLUMN = ['除權息前收盤價', '停止買賣前收盤價格', '最後交易日之收盤價格'];
const REFERENCE_PRICE_COLUMN = [
  '除權息參考價',
  '恢復買賣參考價',
  '恢復買賣開始參考價',
  '減資恢復買賣開始日參考價格',
];

/** Sets `factor` to reference price ÷ (previous close − same-day cash dividend). */
export function computeFactor(action: Omit<CorporateAction, 'factor'>): CorporateAction {
  const { code, kind, previousClose, referencePrice, cashPerShare } = action;
  if (kind === null || cashPerShare === null) return { ...action, factor: null };
  const factor = Number((referencePrice / (previousClose - cashPerShare)).toFixed(6));
  if (!Number.isFinite(factor) || factor <= 0) {
    throw new SourceError(
      'invalid_rows',
      `${code}: reference price ${referencePrice}, previous close ${previousClose} and cash dividend ${cashPerShare} give no positive factor`,
    );
  }
  return { ...action, factor };
}

/** Reads a list of actions. `readTerms` reads the columns particular to the report. */
export function parseActionList(
  body: Buffer,
  readTerms: (row: TableRow) => ActionTerms,
): ParsedReply<CorporateAction> {
  const { rows, isPartial } = getRows(readExchangeReply(body), CODE_COLUMN);
  assertRowWidths(rows);
  const actions = selectCoveredRows(rows).flatMap((row) => {
    const previousClose = row.findPositiveNumber(PREVIOUS_CLOSE_COLUMN);
    const referencePrice = row.findPositiveNumber(REFERENCE_PRICE_COLUMN);
    // A future action is listed before its prices exist.
    if (previousClose === null || referencePrice === null) return [];
    const identity = {
      code: row.getCode(),
      name: row.getText(NAME_COLUMN),
      exDate: row.getDate(DATE_COLUMN),
    };
    return [computeFactor({ ...identity, previousClose, referencePrice, ...readTerms(row) })];
  });
  return { rows: actions, isPartial };
}

/** Lists can span any range, so a request for one year is checked against the rows' dates. */
export function assertActionsInYear(actions: CorporateAction[], year: string): void {
  getSinglePeriod([year, ...actions.map(({ exDate }) => exDate.slice(0, 4))]);
}

/** Reads the date from a TWSE detail argument such as `1720,20260723`. */
export function readDetailDate(row: TableRow): IsoDate {
  const text = row.getText('詳細資料');
  return parseDate(/\d{8}/.exec(text)?.[0] ?? text);
}

export function parseActionDetail(body: Buffer, cashColumn: Column): ParsedReply<ActionDetail> {
  const { rows } = getRows(readExchangeReply(body), CODE_COLUMN);
  return {
    rows: requireRows(selectCoveredRows(rows)).map((row) => ({
      code: row.getCode(),
      cashPerShare: row.getLeadingNumber(cashColumn),
    })),
  };
}
