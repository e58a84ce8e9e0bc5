import type { Readable } from 'node:stream';
import type { Market } from '@sanwen/core';

/** A request to a publisher, reduced to what selects its reply. */
export interface StandInRequest {
  report: string;
  market: Market;
  /** `YYYY-MM-DD`, `YYYY-MM`, `YYYYQn`, `YYYY` or `latest`. */
  period: string;
  code?: string;
}

/** An array holds the CSV exports of one MOPS page. */
export type StandInReply = string | Buffer | Readable | (string | Buffer)[];

/** Returning undefined sends the site's own "no data" reply. */
export type ReplySource = (
  request: StandInRequest,
) => StandInReply | undefined | Promise<StandInReply | undefined>;

type Parameters = Partial<Record<string, string>>;

const MARKETS_BY_TOKEN: Record<string, Market> = {
  tpex: 'TPEx',
  otc: 'TPEx',
  O: 'TPEx',
  4: 'TPEx',
  emerging: 'emerging',
  rotc: 'emerging',
  R: 'emerging',
  5: 'emerging',
};

/** Reports that take a whole date but answer for its month or year. */
const PERIOD_LENGTHS: Record<string, number> = { FMTQIK: 7, holidaySchedule: 4 };

function convertRocYear(rocYear: string): number {
  return Number(rocYear) + 1911;
}

function readPeriod(report: string, parameters: Parameters): string {
  const { startDate, season, month, year = parameters.YEAR } = parameters;
  const date = parameters.date ?? parameters.dayDate ?? parameters.T1 ?? parameters.FILE_DATE;
  if (date) return date.replace(/^(\d{4})\/?(\d\d)\/?/, '$1-$2-').slice(0, PERIOD_LENGTHS[report]);
  if (startDate) return startDate.slice(0, 4);
  if (!year) return 'latest';
  if (season) return `${convertRocYear(year)}Q${Number(season)}`;
  return month ? `${convertRocYear(year)}-${month.padStart(2, '0')}` : `${convertRocYear(year)}`;
}

/** `path` starts with the site's name. */
export function identifyRequest(path: string, parameters: Parameters): StandInRequest {
  const tokens = [...path.split(/[/_]/), parameters.TYPEK ?? parameters.strMode ?? ''];
  const market = tokens.map((token) => MARKETS_BY_TOKEN[token]).findLast(Boolean) ?? 'TWSE';

  const [, year, month] = /t21sc03_(\d+)_(\d+)\.csv$/.exec(path) ?? [];
  if (year) return { report: 't21sc03', market, period: readPeriod('t21sc03', { year, month }) };
  const [, quarter] = /^tifrs-(\w+)\.zip$/.exec(parameters.fileName ?? '') ?? [];
  if (quarter) return { report: 'tifrs', market, period: quarter };

  const report = path.replace(/^.*\/(ajax_|mopsfin_)?|(_[LOR]|sub|\.jsp)$/g, '');
  return { report, market, period: readPeriod(report, parameters), code: parameters.STK_NO };
}

/** Formats a request as `report market period`, then its code if it has one. */
export function formatRequest({ report, market, period, code }: StandInRequest): string {
  return [report, market, period, code].join(' ').trimEnd();
}
