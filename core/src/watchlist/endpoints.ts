import { z } from 'zod';
import { editionStampSchema } from '../api/commonSchemas';
import { defineEndpoints } from '../api/endpoint';
import { stockHeaderSchema } from '../stocks/header';
import { stockDayChangesSchema } from './changes';
import { watchlistAdditionSchema, watchlistOrderSchema, watchlistRemovalSchema } from './edits';

export const WATCHLIST_ERROR_STATUSES = { watchlist_full: 409 } as const;

export const WATCHLIST_SPARKLINE_BARS = 20;

const watchlistItemSchema = stockHeaderSchema.extend({
  /** The latest closes, oldest first, adjusted for share events. */
  sparkline: z.array(z.number()),
});
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;

/** The user's stocks, in order. */
const watchlistCodesSchema = z.object({ codes: z.array(z.string()) });

export const watchlistSchema = editionStampSchema.extend({
  ...watchlistCodesSchema.shape,
  /** In the order of `codes`. A code that the current edition lacks has no item. */
  items: z.array(watchlistItemSchema),
  /** The changes of the week up to `asOf`: newest day first, then in the order of `codes`. */
  recentChanges: z.array(stockDayChangesSchema),
});
export type Watchlist = z.infer<typeof watchlistSchema>;

export const watchlistEndpoints = defineEndpoints({
  getWatchlist: {
    method: 'GET',
    path: '/watchlist',
    summary: "List the user's stocks and their changes of the last week. Uses no view.",
    access: 'user',
    response: watchlistSchema,
  },
  addStock: {
    method: 'POST',
    path: '/watchlist',
    summary: 'Add a stock, unless it is already listed',
    access: 'user',
    body: watchlistAdditionSchema,
    response: watchlistCodesSchema,
  },
  removeStock: {
    method: 'DELETE',
    path: '/watchlist/:code',
    summary: 'Remove a stock, if it is listed',
    access: 'user',
    params: watchlistRemovalSchema,
    response: watchlistCodesSchema,
  },
  reorderStocks: {
    method: 'PUT',
    path: '/watchlist/order',
    summary: 'Reorder the listed stocks. Omitted stocks go last; none is added or removed.',
    access: 'user',
    body: watchlistOrderSchema,
    response: watchlistCodesSchema,
  },
});
