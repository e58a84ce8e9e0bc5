import {
  buildDailySummary,
  buildMarketToday,
  computeBoardFigures,
  getCalendarPreviewRange,
  getIndexQuote,
  listNewStreaks,
  type MarketStock,
  toMarketStock,
} from '@sanwen/core';
import { listCalendarEvents } from '../calendar/events';
import { writeDocument } from '../publish/documents';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import { MARKET_TODAY_KEY } from './documentKeys';
import { generateListDocuments } from './listDocuments';
import { readExchangeTotals, readRecentIndexDays } from './marketHistory';
import { writeSummary } from './summaries';

export function createMarketPart(context: EditionContext): EditionPart {
  const { editionId, stamp, market, historyDatabase } = context;
  const stocks: MarketStock[] = [];
  return {
    addStock({ snapshot, history }) {
      const stock = toMarketStock(snapshot, history.bars);
      if (stock) stocks.push(stock);
    },

    async write(client) {
      const indexDays = await readRecentIndexDays(historyDatabase, stamp.asOf);
      const exchangeTotals = await readExchangeTotals(historyDatabase, stamp.asOf);
      const events = await listCalendarEvents(historyDatabase, getCalendarPreviewRange(stamp.asOf));

      const figures = {
        index: getIndexQuote(indexDays, market),
        ...computeBoardFigures(stocks, exchangeTotals),
      };
      const newStreaks = listNewStreaks(stocks);
      const summary = buildDailySummary(stamp, figures, stocks, newStreaks);
      const today = buildMarketToday(summary, stocks, indexDays, events);

      await writeSummary(client, summary, { ...stamp, ...newStreaks });
      await writeDocument(client, editionId, MARKET_TODAY_KEY, today);
      for (const { key, value } of generateListDocuments(stocks, context)) {
        await writeDocument(client, editionId, key, value);
      }
    },
  };
}
