import { getTaipeiDate, type IsoDate, type StockChange } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { listRecentRuns } from '../ingest/runLog';
import { readSummary } from '../market/summaries';
import type { BaseServices } from '../services';
import { type ChangedStock, composeDigestText, type DigestChange } from './digestText';
import type { PushMessage, PushSender } from './pushSender';
import { type Audience, claimRecipients, type Recipient } from './recipients';
import { composeSummaryText } from './summaryText';

type PushServices = BaseServices & { pushSender: PushSender };

async function isCurrentEditionDate(database: Queryable, date: IsoDate): Promise<boolean> {
  const result = await database.query(
    'SELECT FROM current_edition JOIN editions ON editions.id = edition_id WHERE as_of = $1',
    [date],
  );
  return result.rowCount === 1;
}

async function isIngestRunning({ pool, clock }: BaseServices): Promise<boolean> {
  const runs = await listRecentRuns(pool, clock.now());
  return runs.some((run) => run.kind === 'ingest' && run.outcome === 'running');
}

/** A verdict that appears or disappears often reflects a late report, not the stock. */
function isDigestChange(change: StockChange): change is DigestChange {
  return !('after' in change) || (change.before !== null && change.after !== null);
}

async function readChangedStocks(database: Queryable, date: IsoDate): Promise<ChangedStock[]> {
  const result = await database.query<Omit<ChangedStock, 'change'> & { changes: StockChange[] }>(
    `SELECT code, name, name_en AS "nameEn", changes
     FROM stock_changes JOIN history.securities USING (code)
     WHERE date = $1`,
    [date],
  );
  return result.rows.flatMap(({ changes, ...stock }) => {
    const change = changes.find(isDigestChange);
    return change ? [{ ...stock, change }] : [];
  });
}

async function sendToAudience(
  services: PushServices,
  audience: Audience,
  composeMessage: (recipient: Recipient) => PushMessage,
): Promise<void> {
  const { pool, logger, pushSender } = services;
  let recipients = await claimRecipients(services, audience);
  while (recipients.length > 0) {
    const { invalidTokens } = await pushSender.sendMessages(recipients.map(composeMessage));
    await pool.query('DELETE FROM push_devices WHERE token = ANY ($1)', [invalidTokens]);
    logger.info(
      {
        topic: audience.topic,
        messageCount: recipients.length,
        invalidTokenCount: invalidTokens.length,
      },
      'Sent push messages',
    );
    recipients = await claimRecipients(services, audience);
  }
}

async function sendSummaries(services: PushServices, date: IsoDate): Promise<void> {
  const summary = await readSummary(services.pool, date);
  await sendToAudience(services, { topic: 'dailySummary', date }, ({ token, language }) => ({
    token,
    ...composeSummaryText(summary, language),
    data: { screen: 'summary', date },
  }));
}

async function sendDigests(services: PushServices, date: IsoDate): Promise<void> {
  const changedStocks = await readChangedStocks(services.pool, date);
  const stocksByCode = new Map(changedStocks.map((stock) => [stock.code, stock]));
  const audience: Audience = { topic: 'watchlistDigest', date, codes: [...stocksByCode.keys()] };
  await sendToAudience(services, audience, ({ token, language, watchedCodes }) => {
    const watchedStocks = watchedCodes.flatMap((code) => stocksByCode.get(code) ?? []);
    return {
      token,
      ...composeDigestText(watchedStocks, language),
      data: { screen: 'watchlist', date },
    };
  });
}

/**
 * Sends today's summary and digest to each subscriber who has not had them. It does nothing unless
 * the current edition is of today in Taipei, so a stale or backfilled day is never sent.
 */
export async function sendDailyMessages(services: PushServices): Promise<void> {
  const today = getTaipeiDate(services.clock.now());
  if (!(await isCurrentEditionDate(services.pool, today))) return;
  await sendSummaries(services, today);
  // An ingest run publishes prices first and company figures last; the digest covers both.
  if (!(await isIngestRunning(services))) await sendDigests(services, today);
}
