import { registerIngestJobs } from '@sanwen/backend/ingest/jobs';
import { mountIngestRoutes } from '@sanwen/backend/ingest/routes';
import { type OperatorAlert, runScheduledIngest } from '@sanwen/backend/ingest/scheduledRun';
import { createTestApi, TEST_ADMIN_SECRET } from '@sanwen/backend/test/support/testApi';
import { ingestStatusSchema } from '@sanwen/core';
import request from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDevApi } from '../../server/devApi';
import { editReply, FAULTS } from '../../server/ingest/faults';
import { type Harness, MONDAY, prepareMondayEdition, startTestHarness, TUESDAY } from './harness';

const JOB_TIMEOUT_MS = 45_000;

const startAfterMonday = prepareMondayEdition();

async function startWorkers({ services, queryRows }: Harness) {
  await services.jobQueue.start();
  onTestFinished(async () => {
    // pg-boss records a job's end without awaiting it, which would outlive the pool.
    const selectOpenJobs = `SELECT FROM pgboss.job WHERE state IN ('created', 'active') AND name NOT LIKE '%pgboss%'`;
    await vi.waitUntil(async () => (await queryRows(selectOpenJobs)).length === 0, JOB_TIMEOUT_MS);
    await services.jobQueue.stop();
  });
  await registerIngestJobs(services);
}

async function runScheduled({ services }: Harness) {
  const alerts: OperatorAlert[] = [];
  await runScheduledIngest(services, async (alert) => void alerts.push(alert));
  return alerts.map(({ subject }) => subject);
}

function createOperatorClient({ services }: Harness) {
  return request
    .agent(createTestApi(services, mountIngestRoutes))
    .auth(TEST_ADMIN_SECRET, { type: 'bearer' });
}

describe('the schedule', () => {
  test('is 18:00 and 21:00 in Taipei', async () => {
    const harness = await startTestHarness();
    harness.services.ingest.isScheduled = true;
    await startWorkers(harness);
    expect(await harness.services.jobQueue.getSchedules()).toMatchObject([
      { cron: '0 18,21 * * *', timezone: 'Asia/Taipei' },
    ]);
  });

  test('runs once when several servers take the same time', async () => {
    const harness = await startAfterMonday(TUESDAY);
    await Promise.all([runScheduled(harness), runScheduled(harness), runScheduled(harness)]);
    expect(harness.source.requests.filter((label) => label === `T86 TWSE ${TUESDAY}`)).toHaveLength(
      1,
    );
  });

  test('requests nothing before the first edition', async () => {
    const harness = await startTestHarness();
    await runScheduled(harness);
    expect(harness.source.requests).toEqual([]);
  });

  test('requests nothing for the sample market', async () => {
    const harness = await startAfterMonday(TUESDAY);
    await harness.queryRows('UPDATE editions SET is_sample = true');
    await runScheduled(harness);
    expect(harness.source.requests).toEqual([]);
  });
});

describe('operator mail', () => {
  test('follows a missed 21:00 run that a starting server cannot complete', async () => {
    const harness = await startAfterMonday();
    harness.advanceTo(TUESDAY, '23:30');
    harness.source.injectFault(/^T86/, FAULTS.serverError);
    harness.services.ingest.isScheduled = true;
    await startWorkers(harness);
    expect(await vi.waitUntil(() => harness.services.mailer.sentMail[0], JOB_TIMEOUT_MS)).toEqual({
      to: 'operator@example.com',
      subject: `Sanwen: no edition for ${TUESDAY}`,
      text: expect.stringContaining(`T86 TWSE ${TUESDAY}: unavailable`),
    });
  });

  test('is not sent at 18:00, when a retry remains', async () => {
    const harness = await startAfterMonday(TUESDAY);
    harness.source.injectFault(/^T86/, FAULTS.noData);
    expect(await runScheduled(harness)).toEqual([]);
  });

  test('is not sent on a holiday', async () => {
    const harness = await startAfterMonday();
    harness.market.holidays.push(TUESDAY);
    harness.advanceTo(TUESDAY, '21:00');
    expect(await runScheduled(harness)).toEqual([]);
  });

  test('reports a block at once', async () => {
    const harness = await startAfterMonday(TUESDAY);
    harness.source.injectFault(/^FMTQIK/, FAULTS.blockPage);
    expect(await runScheduled(harness)).toEqual(['Sanwen: a publisher has blocked this server']);
  });
});

describe('the admin endpoints', () => {
  test('are closed when no secret is set', async () => {
    const harness = await startTestHarness();
    Object.assign(harness.services.http, { adminSecret: undefined });
    const client = createOperatorClient(harness);
    await client.get('/admin/status').expect(401);
    await client.post('/admin/ingest').expect(401);
    await client.post('/admin/backfill').send({ from: MONDAY }).expect(401);
  });

  test.each([
    ['ingest', undefined, TUESDAY],
    ['backfill', { from: '2006-03-01', to: '2006-03-01' }, '2006-03-01'],
  ])('start a run of kind %s', async (kind, body, toDate) => {
    const harness = await startAfterMonday(TUESDAY);
    await startWorkers(harness);
    await createOperatorClient(harness).post(`/admin/${kind}`).send(body).expect(200);
    await expect
      .poll(async () => (await harness.readStatus()).runs[0], {
        timeout: JOB_TIMEOUT_MS,
        interval: 500,
      })
      .toMatchObject({ kind, toDate, outcome: 'complete' });
  });

  test.each([
    ['ingest', { date: TUESDAY }, `date: ${TUESDAY} is after today in Taipei`],
    ['backfill', { from: '2004-12-31' }, 'body.from: Expected 2005-01-01 or later'],
    ['backfill', { from: MONDAY, to: '2026-01-01' }, 'body.to: Expected a date on or after "from"'],
  ])('refuse %s with %j', async (kind, body, expectedMessage) => {
    const response = await createOperatorClient(await startAfterMonday())
      .post(`/admin/${kind}`)
      .send(body)
      .expect(400);
    expect(response.body.error.message).toContain(expectedMessage);
  });

  test('refuse a run on sample history', async () => {
    const harness = await startAfterMonday();
    await harness.queryRows('UPDATE history.origin SET is_sample = true');
    const response = await createOperatorClient(harness).post('/admin/ingest').expect(400);
    expect(response.body.error.message).toContain('sample history');
  });

  test("report each report's rows, and that the edition is stale", async () => {
    const response = await createOperatorClient(await startAfterMonday(TUESDAY)).get(
      '/admin/status',
    );
    const status = ingestStatusSchema.parse(response.body);
    expect(status).toMatchObject({
      edition: { asOf: MONDAY },
      expectedDate: TUESDAY,
      isCurrent: false,
    });
    expect(status.reports).toContainEqual(
      expect.objectContaining({ report: 'T86', period: MONDAY, outcome: 'ok', rowCount: 10 }),
    );
  });

  test('report a price jump that no event explains', async () => {
    const harness = await startAfterMonday('2026-08-27');
    harness.source.injectFault(
      /^MI_INDEX TWSE 2026-08-27/,
      editReply((text) =>
        text.replace('"103.70","104.70","102.70","103.70"', '"51.8","51.8","51.8","51.8"'),
      ),
    );
    await harness.runIngest();
    expect((await harness.readStatus()).unexplainedJumps.items).toEqual([
      { code: '1101', date: '2026-08-27', changePct: -50 },
    ]);
  });
});

test('the dev entry serves every source from its own loopback address, unscheduled', async () => {
  const { database } = await startTestHarness();
  const api = await startDevApi({ databaseUrl: database.url });
  onTestFinished(api.stop);
  const { baseUrls, isScheduled } = api.services.ingest;
  expect(new Set(Object.values(baseUrls).map((url) => new URL(url).hostname))).toEqual(
    new Set(['localhost']),
  );
  expect(isScheduled).toBe(false);
});
