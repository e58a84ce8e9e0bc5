import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runWithLock } from '../../src/ingest/advisoryLock';
import { startRunRecord } from '../../src/ingest/runLog';
import { publishEdition } from '../../src/publish/publishEdition';
import { sendDailyMessages } from '../../src/push/dailyMessages';
import { DAILY_PUSH_QUEUE, registerPushJobs } from '../../src/push/jobs';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { writeTestMarket } from '../support/testMarket';
import { createPushTestServer, INVALID_TOKEN, type PushTestServer } from './pushTestServer';

const SUMMARY_OPT_IN = { token: 'phone', dailySummary: true };
const DIGEST_OPT_IN = { token: 'phone', watchlistDigest: true };

let database: ScratchDatabase;
let server: PushTestServer;

beforeAll(async () => {
  database = await createScratchDatabase();
  await writeTestMarket(database.pool, [
    {
      code: '2330',
      name: '台積電',
      nameEn: 'TSMC',
      closes: [100, 101],
      pe: [10, 20, 10, 20, 15, 30],
    },
    { code: '2498', pe: [10, 20, 10, 20, 15, null] },
    { code: '1101' },
  ]);
});

beforeEach(async () => {
  await database.pool.query('DELETE FROM users');
  await publishEdition(database.pool);
  server = createPushTestServer(database.pool);
});

afterAll(() => database.drop());

/** Runs the job once and returns the messages of that run. */
async function runPushJob() {
  await sendDailyMessages(server.services);
  return server.sentMessages.splice(0);
}

async function runEvening(date: string) {
  await publishEdition(database.pool, { date });
  server.services.clock.setTime(`${date}T18:05:00+08:00`);
  return runPushJob();
}

describe('the daily summary', () => {
  it("reaches each of an account's devices in that device's language", async () => {
    await server.signInDevice('mei', { ...SUMMARY_OPT_IN, language: 'zh-TW' });
    await server.signInDevice('mei', { token: 'tablet', language: 'en' });

    const messages = await runPushJob();

    expect(Object.fromEntries(messages.map(({ token, title }) => [token, title]))).toEqual({
      phone: '8/21 盤後摘要',
      tablet: 'Market summary, Aug 21',
    });
  });

  it("targets that day's summary screen", async () => {
    await server.signInDevice('mei', SUMMARY_OPT_IN);

    expect(await runPushJob()).toMatchObject([{ data: { screen: 'summary', date: '2026-08-21' } }]);
  });

  it('skips a user who opted out', async () => {
    const device = await server.signInDevice('mei', SUMMARY_OPT_IN);
    await device.updatePush({ dailySummary: false });

    expect(await runPushJob()).toEqual([]);
  });
});

describe('the watchlist digest', () => {
  it("describes the changes of the user's stocks", async () => {
    const device = await server.signInDevice('mei', { ...DIGEST_OPT_IN, language: 'en' });
    await device.watchStock('1101');
    await device.watchStock('2330');

    expect(await runPushJob()).toEqual([
      {
        token: 'phone',
        title: '1 of your stocks changed today',
        body: 'TSMC: valuation fair → expensive',
        data: { screen: 'watchlist', date: '2026-08-21' },
      },
    ]);
  });

  it('waits until the ingest run has ended', async () => {
    const device = await server.signInDevice('mei', DIGEST_OPT_IN);
    await device.watchStock('2330');
    const scope = { fromDate: '2026-08-20', toDate: '2026-08-21' };
    await startRunRecord(database.pool, 'ingest', scope, server.services.clock.now());

    const messagesDuringRun = await runWithLock(database.pool, 'ingest', undefined, runPushJob);

    expect(messagesDuringRun).toEqual([]);
    await expect.poll(runPushJob, { timeout: 30_000 }).toHaveLength(1);
  });

  it('is not sent when no watched stock changed', async () => {
    const device = await server.signInDevice('mei', DIGEST_OPT_IN);
    await device.watchStock('1101');

    expect(await runPushJob()).toEqual([]);
  });

  it('is not sent for a verdict that became unavailable', async () => {
    const device = await server.signInDevice('mei', DIGEST_OPT_IN);
    await device.watchStock('2498');

    expect(await runPushJob()).toEqual([]);
  });
});

describe('a trading day', () => {
  beforeEach(async () => {
    await server.signInDevice('mei', SUMMARY_OPT_IN);
  });

  it('is not sent again after a second publication', async () => {
    await runEvening('2026-08-21');

    expect(await runEvening('2026-08-21')).toEqual([]);
  });

  it('is not sent again after a new sign-in', async () => {
    await runPushJob();
    await server.signInDevice('mei', SUMMARY_OPT_IN);

    expect(await runPushJob()).toEqual([]);
  });

  it('is not sent again after a provider call with an unknown outcome', async () => {
    vi.spyOn(server.services.pushSender, 'sendMessages').mockRejectedValueOnce(
      new Error('Timeout'),
    );
    await expect(runPushJob()).rejects.toThrow('Timeout');

    expect(await runPushJob()).toEqual([]);
  });

  it('is sent once by several servers', async () => {
    const servers = Array.from({ length: 4 }, () => createPushTestServer(database.pool));

    await Promise.all(servers.map(({ services }) => sendDailyMessages(services)));

    expect(servers.flatMap(({ sentMessages }) => sentMessages)).toHaveLength(1);
  });

  it('is sent although the previous one was', async () => {
    const messages = [...(await runEvening('2026-08-20')), ...(await runEvening('2026-08-21'))];

    expect(messages.map((message) => message.data.date)).toEqual(['2026-08-20', '2026-08-21']);
  });

  it('is not sent after midnight in Taipei', async () => {
    server.services.clock.setTime('2026-08-22T00:00:00+08:00');

    expect(await runPushJob()).toEqual([]);
  });

  it('is not sent when it is backfilled', async () => {
    await publishEdition(database.pool, { date: '2026-08-20' });

    expect(await runPushJob()).toEqual([]);
  });
});

describe('a device token', () => {
  it('receives nothing after sign-out', async () => {
    const device = await server.signInDevice('mei', SUMMARY_OPT_IN);
    await device.signOut();

    expect(await runPushJob()).toEqual([]);
  });

  it('receives nothing after its session expires', async () => {
    server.services.clock.setTime('2025-01-01T12:00:00+08:00');
    await server.signInDevice('mei', SUMMARY_OPT_IN);

    expect(await runEvening('2026-08-21')).toEqual([]);
  });

  it('follows the account that registered it last', async () => {
    await server.signInDevice('mei', SUMMARY_OPT_IN);
    const device = await server.signInDevice('wen', DIGEST_OPT_IN);
    await device.watchStock('2330');

    expect(await runPushJob()).toMatchObject([{ token: 'phone', data: { screen: 'watchlist' } }]);
  });

  it('replaces the earlier token of its device', async () => {
    const device = await server.signInDevice('mei', SUMMARY_OPT_IN);
    await device.updatePush({ token: 'rotated' });

    expect(await runPushJob()).toMatchObject([{ token: 'rotated' }]);
  });

  it('is dropped once the provider reports it invalid', async () => {
    await server.signInDevice('mei', SUMMARY_OPT_IN);
    await server.signInDevice('mei', { token: INVALID_TOKEN });
    await runEvening('2026-08-20');

    expect(await runEvening('2026-08-21')).toMatchObject([{ token: 'phone' }]);
  });
});

describe('the push queue', () => {
  async function startQueue() {
    const { jobQueue } = server.services;
    await jobQueue.start();
    onTestFinished(() => jobQueue.stop({ graceful: false }));
    await registerPushJobs(server.services);
    return jobQueue;
  }

  it('is scheduled every minute', async () => {
    const jobQueue = await startQueue();

    expect(await jobQueue.getSchedules()).toMatchObject([
      { name: DAILY_PUSH_QUEUE, cron: '* * * * *' },
    ]);
  });

  it('sends the messages when its job runs', async () => {
    await server.signInDevice('mei', SUMMARY_OPT_IN);
    const jobQueue = await startQueue();

    await jobQueue.send(DAILY_PUSH_QUEUE, {});

    await expect.poll(() => server.sentMessages, { timeout: 30_000 }).toHaveLength(1);
  });
});
