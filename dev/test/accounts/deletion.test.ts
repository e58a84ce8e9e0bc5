import type { Mail } from '@sanwen/backend/mail/mailer';
import { createAccountClient } from '@sanwen/backend/test/accounts/support/accountClient';
import { WAIT_OPTIONS } from '@sanwen/backend/test/accounts/support/smtpInbox';
import { createSoftwareAuthenticator } from '@sanwen/backend/test/accounts/support/softwareAuthenticator';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { publishTestMarket } from '@sanwen/backend/test/support/testMarket';
import { beforeAll, expect, test } from 'vitest';
import { type DevApi, startDevApi } from '../../server/devApi';

let api: DevApi;

beforeAll(async () => {
  const database = await createScratchDatabase();
  await publishTestMarket(database.pool, [{ code: '2330', closes: [100, 101] }]);
  api = await startDevApi({ databaseUrl: database.url });
  return async () => {
    await api.stop();
    await database.drop();
  };
});

/** The user's addresses and push token contain the user id, so one search finds every row. */
async function createActiveUser() {
  const client = createAccountClient(api.url);
  const { token, account } = await client.registerAndSignIn(createSoftwareAuthenticator(api.url));
  const http = client.useToken(token);

  for (const email of [`old-${account.id}@example.com`, `new-${account.id}@example.com`]) {
    await http.post('/me/email/code').send({ email }).expect(204);
    const mail = (await http.get('/dev/mail')).body.find(({ to }: Mail) => to === email);
    await http
      .post('/me/email')
      .send({ email, code: /\d{8}/.exec(mail.text)![0] })
      .expect(200);
  }
  await http.get('/stocks/2330/snapshot').expect(200);
  await http.post('/watchlist').send({ code: '2330' });
  await http
    .post('/scenarios')
    .send({ code: '2330', targetMonthly: 10_000, dividendPerShare: 4 })
    .expect(200);
  await http
    .put('/me/push')
    .send({ token: `push-${account.id}`, language: 'en', dailySummary: true })
    .expect(200);
  return { id: account.id, http };
}

/** Searches every table of the app and of the job queue. */
async function listTablesContaining(text: string) {
  const { pool } = api.services;
  const tables = await pool.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss')`,
  );
  const matchingTables = [];
  for (const { name } of tables.rows) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount) matchingTables.push(name);
  }
  return matchingTables;
}

const USER_TABLES = ['users', 'sessions', 'passkeys', 'view_logs', 'watch_items', 'scenarios'].map(
  (table) => `public.${table}`,
);

test('deletion leaves no row with the user’s id, addresses or push token', async () => {
  const user = await createActiveUser();
  await user.http.delete('/me').expect(204);

  await expect.poll(() => listTablesContaining(user.id), WAIT_OPTIONS).toEqual([]);
});

test('deletion keeps the rows of other users', async () => {
  const otherUser = await createActiveUser();
  await (await createActiveUser()).http.delete('/me').expect(204);

  expect(await listTablesContaining(otherUser.id)).toEqual(expect.arrayContaining(USER_TABLES));
});

test('every user_id column cascades from users', async () => {
  const { rows } = await api.services.pool.query(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name LIKE '%user_id' AND NOT EXISTS (
       SELECT FROM pg_constraint
       WHERE conrelid = to_regclass(table_name) AND conkey = ARRAY[ordinal_position::smallint]
         AND confrelid = 'users'::regclass AND confdeltype = 'c')`,
  );
  expect(rows).toEqual([]);
});
