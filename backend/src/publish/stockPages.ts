import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import {
  buildPeerGroup,
  buildPeersSection,
  type IsoDate,
  type PaidStockFields,
  type PeerSource,
  type PriceMark,
  type StockHeader,
  type StockSnapshot,
  type TechnicalFields,
} from '@sanwen/core';
import type { Queryable } from '../database/pool';

const gzip = promisify(zlib.gzip);

const INSERT_BATCH_SIZE = 32;
/** Enough to keep the thread pool compressing while a batch is inserted. */
const COMPRESSION_CONCURRENCY = 2 * INSERT_BATCH_SIZE;
/** A quarter faster than the default level, for 3% more bytes. */
const GZIP_OPTIONS = { level: 4 };

/** A page that waits for its peers. It retains none of the stock's history. */
interface PendingPage extends PeerSource {
  priceMarks: PriceMark[];
  freeJson: Buffer;
  technicalFields: TechnicalFields;
}

interface CompletePage extends PendingPage {
  peers: PaidStockFields['peers'];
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
  const pages = Readable.from(buildPages(snapshots));
  const batch: CompressedPage[] = [];
  for await (const page of pages.map(compressPage, { concurrency: COMPRESSION_CONCURRENCY })) {
    batch.push(page);
    if (batch.length === INSERT_BATCH_SIZE) await insertPages(database, editionId, batch.splice(0));
  }
  if (batch.length > 0) await insertPages(database, editionId, batch);
}

/** Lists each row's parameters, because pg sends a Buffer as binary only outside an array. */
async function insertPages(
  database: Queryable,
  editionId: number,
  pages: CompressedPage[],
): Promise<void> {
  const rows = pages.map(({ header, priceMarks, free, paid }) => [
    editionId,
    header.code,
    header,
    JSON.stringify(priceMarks),
    free,
    paid,
  ]);
  let parameterCount = 0;
  const tuples = rows.map((row) => `(${row.map(() => `$${++parameterCount}`).join()})`);
  await database.query(
    `INSERT INTO stock_pages
       (edition_id, code, header, price_marks, free_gzipped_json, paid_gzipped_json)
     VALUES ${tuples.join()}`,
    rows.flat(),
  );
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

async function* buildPages(snapshots: AsyncIterable<StockSnapshot>): AsyncGenerator<CompletePage> {
  for await (const pages of groupByIndustry(snapshots)) {
    const peerGroup = buildPeerGroup(pages);
    for (const page of pages) {
      yield { ...page, peers: buildPeersSection(page, peerGroup) };
      await setImmediate();
    }
  }
}

/** A page needs its whole industry's figures, so one industry at a time is held in memory. */
async function* groupByIndustry(
  snapshots: AsyncIterable<StockSnapshot>,
): AsyncGenerator<PendingPage[]> {
  let group: PendingPage[] = [];
  for await (const snapshot of snapshots) {
    const { industry } = snapshot.header;
    if (industry === null || industry !== group[0]?.header.industry) {
      yield group;
      group = [];
    }
    group.push(toPendingPage(snapshot));
  }
  yield group;
}

function toPendingPage(snapshot: StockSnapshot): PendingPage {
  const { header, page, technicalFields, pe, roePct, marketCap } = snapshot;
  const priceMarks = page.price.isAvailable ? page.price.marks : [];
  const freeJson = Buffer.from(JSON.stringify(page));
  return { header, priceMarks, freeJson, technicalFields, pe, roePct, marketCap };
}

async function compressPage(page: CompletePage): Promise<CompressedPage> {
  const { header, priceMarks, freeJson, technicalFields, peers } = page;
  const paidJson = appendJsonFields(freeJson, { ...technicalFields, peers });
  const [free, paid] = await Promise.all([
    gzip(freeJson, GZIP_OPTIONS),
    gzip(paidJson, GZIP_OPTIONS),
  ]);
  return { header, priceMarks, free, paid };
}

/** Adds `fields` to a serialised object without serialising it again. Neither may be empty. */
function appendJsonFields(objectJson: Buffer, fields: object): Buffer {
  const withoutClosingBrace = objectJson.subarray(0, -1);
  const withoutOpeningBrace = JSON.stringify(fields).slice(1);
  return Buffer.concat([withoutClosingBrace, Buffer.from(`,${withoutOpeningBrace}`)]);
}
