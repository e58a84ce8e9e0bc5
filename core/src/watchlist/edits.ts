import { z } from 'zod';
import { stockCodeSchema } from '../api/commonSchemas';

export const MAX_WATCHLIST_SIZE = 100;

export const watchlistAdditionSchema = z.object({
  code: stockCodeSchema,
  /** The zero-based index to insert at; by default, the end. */
  position: z.int().min(0).max(MAX_WATCHLIST_SIZE).optional(),
});

export const watchlistRemovalSchema = z.object({ code: stockCodeSchema });

export const watchlistOrderSchema = z.object({
  codes: z.array(stockCodeSchema).max(MAX_WATCHLIST_SIZE),
});

export const watchlistEditSchema = z.discriminatedUnion('type', [
  watchlistAdditionSchema.extend({ type: z.literal('add') }),
  watchlistRemovalSchema.extend({ type: z.literal('remove') }),
  watchlistOrderSchema.extend({ type: z.literal('reorder') }),
]);
export type WatchlistEdit = z.infer<typeof watchlistEditSchema>;

/**
 * Returns `codes` after `edit`. Every edit is idempotent. A reorder never changes membership, since
 * its sender may not know of other devices' edits: unknown codes are ignored and omitted codes go
 * last. The caller enforces MAX_WATCHLIST_SIZE.
 */
export function applyWatchlistEdit(codes: string[], edit: WatchlistEdit): string[] {
  switch (edit.type) {
    case 'add': {
      if (codes.includes(edit.code)) return codes;
      const index = edit.position ?? codes.length;
      return [...codes.slice(0, index), edit.code, ...codes.slice(index)];
    }
    case 'remove':
      return codes.filter((code) => code !== edit.code);
    case 'reorder':
      return [...new Set([...edit.codes.filter((code) => codes.includes(code)), ...codes])];
  }
}
