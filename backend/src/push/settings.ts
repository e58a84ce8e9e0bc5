import { PUSH_TOPICS, type PushOptIns, type PushTopic, type PushUpdate } from '@sanwen/core';
import type pg from 'pg';
import { type Queryable, runInTransaction } from '../database/pool';
import { ApiError } from '../http/apiError';

export async function readPushOptIns(database: Queryable, userId: string): Promise<PushOptIns> {
  const result = await database.query<{ topic: PushTopic }>(
    'SELECT topic FROM push_subscriptions WHERE user_id = $1 AND is_enabled',
    [userId],
  );
  const topics = result.rows.map((row) => row.topic);
  return {
    dailySummary: topics.includes('dailySummary'),
    watchlistDigest: topics.includes('watchlistDigest'),
  };
}

/** Makes `token` the session's only token, and takes it from any session that held it. */
async function bindToken(
  client: Queryable,
  sessionTokenHash: Buffer,
  token: string,
): Promise<void> {
  // Two sessions that claim one token at once would otherwise violate its primary key.
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`push:${token}`]);
  await client.query('DELETE FROM push_devices WHERE token = $1 AND session_token_hash <> $2', [
    token,
    sessionTokenHash,
  ]);
  await client.query(
    `INSERT INTO push_devices (token, session_token_hash) VALUES ($1, $2)
     ON CONFLICT (session_token_hash) DO UPDATE SET token = excluded.token`,
    [token, sessionTokenHash],
  );
}

export async function updatePushSettings(
  pool: pg.Pool,
  userId: string,
  sessionTokenHash: Buffer,
  update: PushUpdate,
): Promise<void> {
  await runInTransaction(pool, async (client) => {
    // The locks keep a simultaneous sign-out or account deletion from breaking the foreign keys.
    const session = await client.query(
      `SELECT FROM users JOIN sessions ON sessions.user_id = users.id
       WHERE token_hash = $1 FOR KEY SHARE`,
      [sessionTokenHash],
    );
    if (session.rowCount === 0) throw new ApiError('unauthorized', 'The session has ended');

    if (update.token) await bindToken(client, sessionTokenHash, update.token);
    if (update.language) {
      await client.query('UPDATE push_devices SET language = $1 WHERE session_token_hash = $2', [
        update.language,
        sessionTokenHash,
      ]);
    }
    for (const topic of PUSH_TOPICS) {
      if (update[topic] === undefined) continue;
      await client.query(
        `INSERT INTO push_subscriptions (user_id, topic, is_enabled) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, topic) DO UPDATE SET is_enabled = excluded.is_enabled`,
        [userId, topic, update[topic]],
      );
    }
  });
}
