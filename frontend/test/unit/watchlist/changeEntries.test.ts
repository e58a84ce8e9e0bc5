import type { StockChange, WatchlistItem } from '@sanwen/core';
import { describe, expect, it } from 'vitest';
import { listChangeEntries } from '@/features/watchlist/changes/changeEntries';

const STREAK: StockChange = {
  type: 'streak',
  investor: 'dealer',
  direction: 'buying',
  netShares: 1,
};
const VERDICT: StockChange = { type: 'valuation', before: 'fair', after: 'cheap' };

const WATCHLIST = {
  items: [
    { code: '2330', name: '台積電' },
    { code: '1101', name: '台泥' },
  ] as WatchlistItem[],
  recentChanges: [
    { code: '2330', date: '2026-08-21', changes: [STREAK] },
    { code: '1101', date: '2026-08-21', changes: [VERDICT] },
    { code: '2330', date: '2026-08-20', changes: [VERDICT] },
  ],
};

describe('listChangeEntries', () => {
  it('orders by day, and within a day by importance', () => {
    expect(listChangeEntries(WATCHLIST, ['2330', '1101'])).toMatchObject([
      { name: '台泥', date: '2026-08-21' },
      { name: '台積電', date: '2026-08-21' },
      { name: '台積電', date: '2026-08-20' },
    ]);
  });

  it('omits a stock that was removed after the reply', () => {
    expect(listChangeEntries(WATCHLIST, ['1101'])).toMatchObject([{ code: '1101' }]);
  });
});
