import type {
  EditionStamp,
  IsoDate,
  MarketContext,
  StockHeader,
  StockHistory,
  StockSnapshot,
} from '@sanwen/core';
import type pg from 'pg';
import type { Queryable } from '../database/pool';

export interface EditionContext {
  editionId: number;
  stamp: EditionStamp;
  market: MarketContext;
  /** The edition being replaced. Its `asOf` may be the same day, or a later one. */
  previousEdition: { id: number; asOf: IsoDate } | null;
  /** Reads `history.*` on the database snapshot that the stocks came from. Use it in `write`. */
  historyDatabase: Queryable;
}

export interface PublishedStock {
  header: StockHeader;
  /** Holds nothing later than `asOf`, and flows of the last `FLOW_HISTORY_DAYS` only. */
  history: StockHistory;
  snapshot: StockSnapshot;
}

/** One area's share of an edition. */
export interface EditionPart {
  /** Called once for each security, by industry and then code. Keep only what `write` needs. */
  addStock(stock: PublishedStock): void;
  /** Runs in the edition's transaction, after its stock pages and before `current_edition` moves. */
  write(client: pg.PoolClient): Promise<void>;
}
