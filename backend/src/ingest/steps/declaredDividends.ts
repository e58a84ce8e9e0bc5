import { type Dividend, getTaipeiDate, type Market } from '@sanwen/core';
import type { HistoryWriter } from '../../history/writer';
import {
  type DeclaredDividend,
  declaredDividendsReport,
  sumCashAmounts,
} from '../../sources/companies/declaredDividends';
import type { Step } from '../step';

function sumByCode(resolutions: DeclaredDividend[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { code, cashPerShare } of resolutions) {
    totals.set(code, sumCashAmounts([totals.get(code) ?? 0, cashPerShare]));
  }
  return totals;
}

/** Stores totals only for companies that the exchanges' dated reports did not yet cover in `year`. */
async function storeTotals(
  writer: HistoryWriter,
  year: number,
  totals: Map<string, number>,
): Promise<number> {
  const uncovered = await writer.client.query<{ code: string }>(
    `SELECT code FROM history.securities
     WHERE code = ANY ($1) AND (market = 'emerging' OR listed_date >= make_date($2, 1, 1))
       AND NOT EXISTS (SELECT FROM history.dividends
                       WHERE code = securities.code AND ex_date IS NOT NULL AND year <= $2)`,
    [[...totals.keys()], year],
  );
  const dividends = uncovered.rows.map(({ code }): Partial<Dividend> => ({
    code,
    year,
    exDate: null,
    cashPerShare: totals.get(code),
  }));
  return writer.upsertRows('dividends', dividends);
}

/** The undated dividends paid in `year`, which come from that year's and the previous year's earnings. */
export function createDeclaredDividendsStep(market: Market, year: number, freshAfter: Date): Step {
  return {
    key: `declared dividends ${market} ${year}`,
    freshAfter,
    requestCount: 3,
    async fetchReports(fetcher, { clock }) {
      const resolutions: DeclaredDividend[] = [];
      for (const earningsYear of [year - 1, year]) {
        // Shareholders meet by the end of June, after which an empty reply is a failure.
        const mayBeEmpty = getTaipeiDate(clock.now()) <= `${earningsYear + 1}-06-30`;
        const rows = await fetcher.fetchRows(
          declaredDividendsReport,
          { market, period: String(earningsYear) },
          { emptyOn: mayBeEmpty ? ['not_published'] : [], cachedSince: freshAfter },
        );
        resolutions.push(...rows.filter((row) => row.year === year));
      }
      return (writer) => storeTotals(writer, year, sumByCode(resolutions));
    },
  };
}
