import { LRUCache } from 'lru-cache';
import { type Queryable, queryOne } from '../database/pool';
import { PreparedJson } from '../http/preparedJson';

/** Holds both cuts of every page of one edition. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** A gzip stream ends with its content's CRC-32 and length, which serve as the ETag. */
const GZIP_TRAILER_BYTES = 8;

interface PageKey {
  editionId: number;
  code: string;
  cut: 'free' | 'paid';
}

export interface PageCache {
  readPage(key: PageKey): Promise<PreparedJson>;
}

/** An edition's pages never change, so an entry cannot go stale. */
export function createPageCache(database: Queryable): PageCache {
  const cache = new LRUCache<string, PreparedJson>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page) => page.gzippedJson.length,
  });
  return {
    async readPage(key) {
      const cacheKey = `${key.editionId}/${key.code}/${key.cut}`;
      const page = cache.get(cacheKey) ?? (await loadPage(database, key));
      cache.set(cacheKey, page);
      return page;
    },
  };
}

async function loadPage(
  database: Queryable,
  { editionId, code, cut }: PageKey,
): Promise<PreparedJson> {
  const { body } = await queryOne<{ body: Buffer }>(
    database,
    `SELECT ${cut}_gzipped_json AS body FROM stock_pages WHERE edition_id = $1 AND code = $2`,
    [editionId, code],
  );
  return new PreparedJson(body, `W/"${body.subarray(-GZIP_TRAILER_BYTES).toString('hex')}"`);
}
