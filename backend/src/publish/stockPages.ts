import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import {
  buildPaidFields,
  buildPeerGroup,
  type FreeStockPage,
  type PaidStockFields,
  type PriceMark,
  type IsoDate,
  type StockHeader,
  type StockSnapshot,
} from '@sanwen/core';
import type { Queryable } from '../database/pool';

const gzip = promisify(zlib.gzip);

/** Enough to keep the thread pool compressing while this thread serialises. */
const COMPRESSION_CONCURRENCY = 16;
/** A quarter faster than the default level, for 3% more bytes. */
const GZIP_OPTIONS = { level: 4 };

interface PageCuts {
  header: StockHeader;
  free: FreeStockPage;
  paidFields: PaidStockFields;
}

interface CompressedPage {
  header: StockHeader;
  priceMarks: PriceMark[];
  free: Buffer;
  paid: Buffer;
}

/** Stores the pages of `snapshots`, which arrive grouped by industry. */
export async function writeStockPages(
  database: Queryable,
  editionId: number,
  snapshots: AsyncIterable<StockSnapshot>,
): Promise<void> {
  const pages: AsyncIterable<CompressedPage> = Readable.from(cutPages(snapshots)).map(
    compressPage,
    {
      concurrency: COMPRESSION_CONCURRENCY,
    },
  );
  for await (const { header, priceMarks, free, paid } of pages) {
    await database.query({
      name: 'insert-stock-page',
      text: `INSERT INTO stock_pages
               (edition_id, code, header, price_marks, free_gzipped_json, paid_gzipped_json)
             VALUES ($1, $2, $3, $4, $5, $6)`,
      values: [editionId, header.code, header, JSON.stringify(priceMarks), free, paid],
    });
  }
}

/** Lists the current edition's price jumps that no share event explains, latest first. */
export async function listUnexplainedJumps(
  database: Queryable,
): Promise<{ code: string; date: IsoDate; factor: number }[]> {
  const result = await database.query(
    `SELECT code, mark.date, mark.factor
     FROM current_edition JOIN stock_pages USING (edition_id),
          jsonb_to_recordset(price_marks) AS mark (kind text, date date, factor float8)
     WHERE mark.kind = 'unexplained_jump' ORDER BY mark.date DESC, code`,
  );
  return result.rows;
}

async function* cutPages(snapshots: AsyncIterable<StockSnapshot>): AsyncGenerator<PageCuts> {
  for await (const industry of groupByIndustry(snapshots)) {
    const peerGroup = buildPeerGroup(industry);
    for (const snapshot of industry) {
      yield {
        header: snapshot.header,
        free: snapshot.page,
        paidFields: buildPaidFields(snapshot, peerGroup),
      };
      await setImmediate();
    }
  }
}

/** A page needs its whole industry's figures, so one industry at a time is held in memory. */
async function* groupByIndustry(
  snapshots: AsyncIterable<StockSnapshot>,
): AsyncGenerator<StockSnapshot[]> {
  let group: StockSnapshot[] = [];
  for await (const snapshot of snapshots) {
    const { industry } = snapshot.header;
    if (industry === null || industry !== group[0]?.header.industry) {
      yield group;
      group = [];
    }
    group.push(snapshot);
  }
  yield group;
}

async function compressPage(cuts: PageCuts): Promise<CompressedPage> {
  const freeJson = Buffer.from(JSON.stringify(cuts.free));
  const paidJson = appendJsonFields(freeJson, cuts.paidFields);
  const [free, paid] = await Promise.all([
    gzip(freeJson, GZIP_OPTIONS),
    gzip(paidJson, GZIP_OPTIONS),
  ]);
  const { price } = cuts.free;
  return { header: cuts.header, priceMarks: price.isAvailable ? price.marks : [], free, paid };
}

/** Adds `fields` to a serialised object without serialising it again. Neither may be empty. */
function appendJsonFields(objectJson: Buffer, fields: object): Buffer {
  const withoutClosingBrace = objectJson.subarray(0, -1);
  const withoutOpeningBrace = JSON.stringify(fields).slice(1);
  return Buffer.concat([withoutClosingBrace, Buffer.from(`,${withoutOpeningBrace}`)]);
}
