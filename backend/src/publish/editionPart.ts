import type { EditionStamp, StockHeader } from '@sanwen/core';
import type pg from 'pg';

export interface EditionContext {
  editionId: number;
  stamp: EditionStamp;
}

export interface PublishedStock {
  header: StockHeader;
}

/** One area's share of an edition. */
export interface EditionPart {
  /** Called once for each security, in code order. Keep only what `write` needs. */
  addStock(stock: PublishedStock): void;
  /** Runs in the edition's transaction, before `current_edition` moves. */
  write(client: pg.PoolClient): Promise<void>;
}
