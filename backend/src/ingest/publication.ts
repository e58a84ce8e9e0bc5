import type { IngestStatus } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { writeHistory } from '../history/writer';
import { publishEdition } from '../publish/publishEdition';
import type { IngestRun } from './run';
import { recordStep } from './step';
import { applyDelistings } from './steps/securities';
import { readStoredRange } from './tradingCalendar';

export async function findEditionStatus(database: Queryable): Promise<IngestStatus['edition']> {
  const result = await database.query<{ asOf: string; isSample: boolean; publishedAt: Date }>(
    `SELECT as_of AS "asOf", is_sample AS "isSample", published_at AS "publishedAt"
     FROM current_edition JOIN editions ON id = edition_id`,
  );
  const [edition] = result.rows;
  return edition ? { ...edition, publishedAt: edition.publishedAt.toISOString() } : null;
}

/** Publishes unless the edition has the last stored day and every change, even a killed run's. */
export async function publishChanges(run: IngestRun): Promise<void> {
  const { pool, clock } = run;
  const { lastDate } = await readStoredRange(pool);
  if (lastDate === null) return;
  await writeHistory(pool, 'real', async (writer) => {
    const changedRowCount = await applyDelistings(writer, lastDate);
    await recordStep(writer.client, 'delisted dates', clock.now(), changedRowCount);
  });

  const unpublished = await pool.query(
    'SELECT key, revision FROM ingest.steps WHERE revision > published_revision',
  );
  const edition = await findEditionStatus(pool);
  if (unpublished.rows.length === 0 && edition?.asOf === lastDate) return;
  await publishEdition(pool, { clock });
  await pool.query(
    `UPDATE ingest.steps SET published_revision = published.revision
     FROM json_to_recordset($1) AS published (key text, revision integer)
     WHERE steps.key = published.key`,
    [JSON.stringify(unpublished.rows)],
  );
  await pool.query('UPDATE ingest.runs SET edition_count = edition_count + 1 WHERE id = $1', [
    run.id,
  ]);
}
