import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';
import { PreparedJson, prepareJson } from '../http/preparedJson';

export async function writeDocument(
  database: Queryable,
  editionId: number,
  key: string,
  value: object,
): Promise<void> {
  const { etag, gzippedJson } = await prepareJson(value);
  await database.query(
    'INSERT INTO edition_documents (edition_id, key, etag, gzipped_json) VALUES ($1, $2, $3, $4)',
    [editionId, key, etag, gzippedJson],
  );
}

/**
 * Reads the current edition's document with `key`; undefined if that edition has none.
 * Throws `no_edition` before the first publication.
 */
export async function findDocument(
  database: Queryable,
  key: string,
): Promise<PreparedJson | undefined> {
  const result = await database.query<{ etag: string; gzipped_json: Buffer | null }>({
    name: 'find-document',
    text: `SELECT etag, gzipped_json FROM current_edition
           LEFT JOIN edition_documents document
             ON document.edition_id = current_edition.edition_id AND key = $1`,
    values: [key],
  });
  const [row] = result.rows;
  if (!row) throw new ApiError('no_edition', 'No edition has been published yet');
  return row.gzipped_json ? new PreparedJson(row.gzipped_json, row.etag) : undefined;
}

/** Like `findDocument`, but throws `not_found` when the edition has no document with `key`. */
export async function readDocument(database: Queryable, key: string): Promise<PreparedJson> {
  const document = await findDocument(database, key);
  if (!document) throw new ApiError('not_found', `The current edition has no document "${key}"`);
  return document;
}
