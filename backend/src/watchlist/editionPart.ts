import { WATCHLIST_SPARKLINE_BARS } from '@sanwen/core';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import { createChangeRecorder } from './changeRecorder';

export function createWatchlistPart(context: EditionContext): EditionPart {
  const changeRecorder = createChangeRecorder(context);
  const sparklines: Record<string, number[]> = {};

  return {
    addStock(stock) {
      const closes = stock.snapshot.adjustedBars.closes.subarray(-WATCHLIST_SPARKLINE_BARS);
      sparklines[stock.header.code] = Array.from(closes, (close) => Math.round(close * 100) / 100);
      changeRecorder.addStock(stock);
    },
    async write(client) {
      await client.query(
        'INSERT INTO sparklines (edition_id, code, closes) SELECT $1, key, value FROM json_each($2)',
        [context.editionId, sparklines],
      );
      await changeRecorder.write(client);
    },
  };
}
