import type pg from 'pg';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate';
import { createPool, runInTransaction } from '../../src/database/pool';
import { createLogger } from '../../src/logger';
import { publishTestMarket, writeTestMarket } from '../support/testMarket';
import { signInTestUser } from '../support/testUser';
import { systemClock } from '../../src/services';
import { findPostgresPrograms, startScratchCluster } from './scratchCluster';
import { type ServerProcess, startServerProcess } from './serverProcess';
import { startTraffic } from './trafficGenerator';

const CODES = Array.from({ length: 100 }, (_, index) => String(1101 + index));
const FIRST_EDITION = '"asOf":"2026-08-20","close":100';
const SECOND_EDITION = '"asOf":"2026-08-21","close":105';
const POLL_OPTIONS = { timeout: 40_000, interval: 100 };
const programDirectory = findPostgresPrograms();

describe.runIf(programDirectory)('two server processes under load', { timeout: 120_000 }, () => {
  let cluster: Awaited<ReturnType<typeof startScratchCluster>>;
  let pool: pg.Pool;
  let servers: [ServerProcess, ServerProcess];
  let traffic: ReturnType<typeof startTraffic>;

  beforeEach(async () => {
    cluster = await startScratchCluster(programDirectory!);
    pool = createPool(cluster.url, createLogger('silent'));
    await migrateDatabase(pool);
    await publishTestMarket(
      pool,
      CODES.map((code) => ({ code })),
      '2026-08-20',
    );
    await writeTestMarket(
      pool,
      CODES.map((code) => ({ code, closes: [105] })),
      '2026-08-21',
    );
    const startServer = () =>
      startServerProcess(new URL('publishingServer.ts', import.meta.url), cluster.url);
    servers = await Promise.all([startServer(), startServer()]);
    const users = await Promise.all(
      Array.from({ length: 8 }, () => signInTestUser({ pool, clock: systemClock })),
    );
    traffic = startTraffic(
      servers.map((server) => server.url),
      users,
      CODES,
    );
    await vi.waitUntil(() => traffic.record.acknowledgedWrites.size > 20, POLL_OPTIONS);
  });

  afterEach(async () => {
    await traffic.stop();
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await pool.end();
    await cluster.remove();
  });

  /** Stops the traffic, then returns its lost writes, mixed replies and unexpected statuses. */
  async function collectViolations(allowedStatuses = [200, 204]) {
    await traffic.stop();
    const { rows } = await pool.query("SELECT user_id || ' ' || code AS write FROM watch_items");
    const storedWrites = new Set(rows.map((row) => row.write));
    const { acknowledgedWrites, replyEditions, statuses } = traffic.record;
    return [
      ...[...acknowledgedWrites].filter((write) => !storedWrites.has(write)),
      ...[...replyEditions].filter((edition) => ![FIRST_EDITION, SECOND_EDITION].includes(edition)),
      ...[...statuses].filter((status) => !allowedStatuses.includes(status)),
    ];
  }

  /** Locks the edition pointer, so that the kill comes after the pages are written and before the switch. */
  async function killWhilePublishing(server: ServerProcess) {
    await runInTransaction(pool, async (client) => {
      const { rows } = await client.query(
        'SELECT pg_backend_pid() AS pid FROM current_edition FOR UPDATE',
      );
      server.child.send('publish');
      const isBlocked = async () =>
        (
          await pool.query('SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [
            rows[0].pid,
          ])
        ).rowCount;
      await vi.waitUntil(isBlocked, POLL_OPTIONS);
      await server.stop('SIGKILL');
    });
  }

  test('recover by themselves from a PostgreSQL crash', async () => {
    await cluster.restart();
    traffic.record.replyEditions.clear();
    await expect
      .poll(() => [...traffic.record.replyEditions], POLL_OPTIONS)
      .toEqual([FIRST_EDITION]);
    for (const { url } of servers) expect((await fetch(`${url}/ready`)).status).toBe(200);
    expect(await collectViolations([200, 204, 503])).toEqual([]);
  });

  test('keep the last edition when one is killed while publishing, until the other publishes', async () => {
    await killWhilePublishing(servers[0]);
    expect(await (await fetch(`${servers[1].url}/market/today`)).json()).toMatchObject({
      asOf: '2026-08-20',
    });
    servers[1].child.send('publish');
    await expect
      .poll(() => [...traffic.record.replyEditions], POLL_OPTIONS)
      .toContain(SECOND_EDITION);
    expect(await collectViolations()).toEqual([]);
  });

  test('finish their requests and exit with 0 on SIGTERM', async () => {
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
    expect(await collectViolations()).toEqual([]);
  });
});
