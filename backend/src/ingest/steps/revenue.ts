import type { Market } from '@sanwen/core';
import { revenueReport } from '../../sources/companies/revenue';
import { getMonthStartTime } from '../periods';
import type { Step } from '../step';
import { deduplicateRows, upsertKnownRows } from './knownSecurities';

/** A month is re-read for corrections during this many following months. */
export const REVENUE_CORRECTION_MONTH_COUNT = 3;

export function createRevenueStep(market: Market, month: string): Step {
  return {
    key: `revenue ${market} ${month}`,
    freshAfter: getMonthStartTime(month, REVENUE_CORRECTION_MONTH_COUNT + 1),
    requestCount: 1,
    async fetchReports(fetcher, { clock }) {
      // The file does not exist until the first company has filed, early in the next month.
      const isFilingMonth = clock.now() < getMonthStartTime(month, 2);
      const revenues = await fetcher.fetchRows(
        revenueReport,
        { market, period: month },
        { emptyOn: isFilingMonth ? ['not_published', 'not_found'] : [] },
      );
      const rows = deduplicateRows(revenues, ({ code }) => code);
      return (writer) => upsertKnownRows(writer, 'revenue', rows);
    },
  };
}
