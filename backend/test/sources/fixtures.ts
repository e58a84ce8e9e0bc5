import { getReport } from '../../src/sources/reports';
import { buildJson, buildTable, type Cell } from '../support/sourceReplies';

export interface Fixture {
  report: string;
  /** What the parser must do with `reply`. */
  behavior: string;
  reply: string;
  expectedRows: object[];
}

export const DATE = '2025-03-05';

/** Builds a table from rows whose cells are separated by `|`. */
export function buildTextTable(headers: string, ...rows: string[]) {
  return buildTable(headers, splitRows(...rows));
}

export function splitRows(...rows: string[]): Cell[][] {
  return rows.map((row) => row.split('|'));
}

export function buildTableReply(headers: string, ...rows: string[]) {
  return buildJson({ date: '20250305', ...buildTextTable(headers, ...rows) });
}

export function parseReply(reportName: string, reply: string | Buffer) {
  return getReport(reportName).parseReply(Buffer.from(reply));
}
