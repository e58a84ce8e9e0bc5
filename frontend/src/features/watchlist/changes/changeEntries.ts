import { STOCK_CHANGE_TYPES, type StockDayChanges, type Watchlist } from '@sanwen/core';
import { ascending, descending, sort } from 'd3-array';

export interface ChangeEntry extends StockDayChanges {
  name: string;
  nameEn: string | null;
}

/** Lower is more important. */
function getEntryRank({ changes }: StockDayChanges): number {
  return Math.min(...changes.map((change) => STOCK_CHANGE_TYPES.indexOf(change.type)));
}

/** Lists the changes of `watchedCodes`: newest day first, and within a day by importance. */
export function listChangeEntries(
  { items, recentChanges }: Pick<Watchlist, 'items' | 'recentChanges'>,
  watchedCodes: string[],
): ChangeEntry[] {
  const watchedItems = items.filter((item) => watchedCodes.includes(item.code));
  const entries = watchedItems.flatMap(({ code, name, nameEn }) =>
    recentChanges
      .filter((entry) => entry.code === code)
      .map((entry) => ({ ...entry, name, nameEn })),
  );
  return sort(
    entries,
    (left, right) =>
      descending(left.date, right.date) || ascending(getEntryRank(left), getEntryRank(right)),
  );
}
