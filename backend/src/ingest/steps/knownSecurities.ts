import type { Market } from '@sanwen/core';
import type { HistoryRows, HistoryTable } from '../../history/tables';
import { type HistoryWriter, readKnownCodes } from '../../history/writer';
import { findSecurityKind } from '../../sources/securityKind';

/** Keeps the last of the rows that share a key. */
export function deduplicateRows<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

/** Adds the securities that the ISIN register lacks: those delisted, and those listed today. */
export async function insertUnknownSecurities(
  writer: HistoryWriter,
  market: Market,
  rows: { code: string; name: string }[],
): Promise<number> {
  const knownCodes = await readKnownCodes(writer);
  const securities = deduplicateRows(rows, ({ code }) => code)
    .filter(({ code }) => !knownCodes.has(code))
    .map(({ code, name }) => ({ code, name: name || code, market, kind: findSecurityKind(code) }));
  return writer.upsertRows('securities', securities);
}

/** Upserts the rows of stored securities. Reports also list companies that are not traded. */
export async function upsertKnownRows<Table extends HistoryTable>(
  writer: HistoryWriter,
  table: Table,
  rows: (Partial<HistoryRows[Table]> & { code: string })[],
): Promise<number> {
  const knownCodes = await readKnownCodes(writer);
  return writer.upsertRows(
    table,
    rows.filter(({ code }) => knownCodes.has(code)),
  );
}
