import type { IsoDate, PushLanguage, PushTopic } from '@sanwen/core';
import type { BaseServices } from '../services';

const USERS_PER_BATCH = 500;

export interface Audience {
  topic: PushTopic;
  date: IsoDate;
  /** If set, only users who watch one of these stocks. */
  codes?: string[];
}

export interface Recipient {
  token: string;
  language: PushLanguage;
  /** Those of the audience's `codes` that the user watches, in watchlist order. */
  watchedCodes: string[];
}

/**
 * Marks the next batch of the audience as sent for `date` and returns their signed-in devices.
 * Concurrent callers receive different users. An empty result means that no user is left.
 */
export async function claimRecipients(
  { pool, clock }: BaseServices,
  { topic, date, codes }: Audience,
): Promise<Recipient[]> {
  const result = await pool.query<Recipient>(
    `WITH devices AS NOT MATERIALIZED (
       SELECT user_id, token, language
       FROM push_devices JOIN sessions ON sessions.token_hash = session_token_hash
       WHERE sessions.expires_at > $3
     ), watched AS NOT MATERIALIZED (
       SELECT user_id, code, position FROM watch_items WHERE code = ANY ($4::text[])
     ), due AS (
       SELECT user_id, topic FROM push_subscriptions subscription
       WHERE topic = $1 AND is_enabled AND last_sent_date < $2
         AND EXISTS (SELECT FROM devices WHERE user_id = subscription.user_id)
         AND ($4 IS NULL OR EXISTS (SELECT FROM watched WHERE user_id = subscription.user_id))
       LIMIT $5 FOR UPDATE SKIP LOCKED
     ), claimed AS (
       UPDATE push_subscriptions SET last_sent_date = $2
       WHERE (user_id, topic) IN (SELECT user_id, topic FROM due)
       RETURNING user_id
     )
     SELECT token, language,
            ARRAY(SELECT code FROM watched WHERE user_id = claimed.user_id ORDER BY position)
              AS "watchedCodes"
     FROM claimed JOIN devices USING (user_id)`,
    [topic, date, clock.now(), codes, USERS_PER_BATCH],
  );
  return result.rows;
}
