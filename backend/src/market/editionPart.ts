import {
  buildDailySummary,
  buildMarketToday,
  computeBoardFigures,
  type DailySummary,
  getCalendarPreviewRange,
  getIndexQuote,
  type IndexDay,
  listNewStreaks,
  listSkippedMarketDays,
  type MarketContext,
  type MarketStock,
  toEarlierMarketStock,
  toMarketStock,
} from '@sanwen/core';
import { listCalendarEvents } from '../calendar/events';
import type { Queryable } from '../database/pool';
import { writeDocument } from '../publish/documents';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import { MARKET_TODAY_KEY } from './documentKeys';
import { generateListDocuments } from './listDocuments';
import { readExchangeTotals, readRecentIndexDays } from './marketHistory';
import { writeSummary } from './summaries';

interface TradingDay {
  market: MarketContext;
  stocks: MarketStock[];
}

export function createMarketPart(context: EditionContext): EditionPart {
  const { editionId, stamp, previousEdition, historyDatabase } = context;
  const latestDay: TradingDay = { market: context.market, stocks: [] };
  const skippedDays = listSkippedMarketDays(context.market, previousEdition?.asOf).map(
    (market): TradingDay => ({ market, stocks: [] }),
  );

  async function publishSummary(
    client: Queryable,
    { market, stocks }: TradingDay,
    indexDays: IndexDay[],
  ): Promise<DailySummary> {
    const dayStamp = { ...stamp, asOf: market.asOf };
    const figures = {
      index: getIndexQuote(indexDays, market),
      ...computeBoardFigures(stocks, await readExchangeTotals(historyDatabase, market.asOf)),
    };
    const newStreaks = listNewStreaks(stocks);
    const summary = buildDailySummary(dayStamp, figures, stocks, newStreaks);
    await writeSummary(client, summary, { ...dayStamp, ...newStreaks });
    return summary;
  }

  return {
    addStock({ history, snapshot }) {
      const stock = toMarketStock(history, snapshot);
      if (stock) latestDay.stocks.push(stock);
      for (const day of skippedDays) {
        const earlierStock = toEarlierMarketStock(history, day.market);
        if (earlierStock) day.stocks.push(earlierStock);
      }
    },

    async write(client) {
      const indexDays = await readRecentIndexDays(historyDatabase, stamp.asOf);
      for (const day of skippedDays) await publishSummary(client, day, indexDays);
      const summary = await publishSummary(client, latestDay, indexDays);

      const events = await listCalendarEvents(historyDatabase, getCalendarPreviewRange(stamp.asOf));
      const today = buildMarketToday(summary, latestDay.stocks, indexDays, events);
      await writeDocument(client, editionId, MARKET_TODAY_KEY, today);
      for (const { key, value } of generateListDocuments(latestDay.stocks, context)) {
        await writeDocument(client, editionId, key, value);
      }
    },
  };
}
