import { calendarEndpoints, type CalendarEventType } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { mountCalendarRoutes } from '../../src/calendar/routes';
import { writeHistory } from '../../src/history/writer';
import { publishEdition } from '../../src/publish/publishEdition';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { writeTestMarket } from '../support/testMarket';

let database: ScratchDatabase;

function getCalendar(query = '', pool = database.pool) {
  const api = createTestApi(createTestServices(pool), mountCalendarRoutes);
  return request(api).get(`/calendar${query}`);
}

async function listEvents(month: string, type: CalendarEventType) {
  const response = await getCalendar(`?month=${month}`);
  const { events } = calendarEndpoints.getMonth.response.parse(response.body);
  return events.filter((event) => event.type === type);
}

beforeAll(async () => {
  database = await createScratchDatabase();
  await writeTestMarket(database.pool, [
    { code: '1101' },
    {
      code: '2330',
      name: '台積電',
      nameEn: 'TSMC',
      dividends: [{ year: 2026, exDate: '2026-09-17', cashPerShare: 6 }],
    },
  ]);
  await writeHistory(database.pool, 'real', async (writer) => {
    await writer.upsertRows('holidays', [{ date: '2026-10-21', name: '國慶日' }]);
    await writer.upsertRows('conferences', [
      { code: '2330', date: '2026-08-31', endDate: '2026-09-02', time: '09:00' },
      { code: '1101', date: '2026-07-16', endDate: null, time: '15:00' },
      { code: '2330', date: '2026-07-16', endDate: null, time: '14:00' },
    ]);
  });
  await publishEdition(database.pool);
});

afterAll(() => database.drop());

describe('GET /calendar', () => {
  it("defaults to the edition's month", async () => {
    const response = await getCalendar();

    expect(response.body).toMatchObject({ asOf: '2026-08-21', isSample: false, month: '2026-08' });
  });

  it("orders one day's conferences by time", async () => {
    expect(await listEvents('2026-07', 'conference')).toMatchObject([
      { code: '2330', title: '台積電', titleEn: 'TSMC', time: '14:00', endDate: '2026-07-16' },
      { code: '1101', time: '15:00' },
    ]);
  });

  it.each(['2026-08', '2026-09'])(
    'lists a conference that spans two months in %s',
    async (month) => {
      expect(await listEvents(month, 'conference')).toMatchObject([
        { date: '2026-08-31', endDate: '2026-09-02' },
      ]);
    },
  );

  it('lists an announced ex-dividend date', async () => {
    expect(await listEvents('2026-09', 'ex_dividend')).toMatchObject([
      { code: '2330', date: '2026-09-17', cashPerShare: 6 },
    ]);
  });

  it('moves a future settlement past a scheduled holiday', async () => {
    expect(await listEvents('2026-10', 'futures_settlement')).toMatchObject([
      { date: '2026-10-22' },
    ]);
  });

  it('answers 304 to its own ETag', async () => {
    const { headers } = await getCalendar();

    const response = await getCalendar().set('If-None-Match', headers.etag!);

    expect(response.status).toBe(304);
  });

  it.each(['2026-13', '2026-2', '2026-02-01', '%00', '2026-01&month=2026-02'])(
    'refuses month=%s and names the parameter',
    async (month) => {
      const response = await getCalendar(`?month=${month}`);

      expect(response.status).toBe(400);
      expect(response.body.error.message).toContain('query.month');
    },
  );

  it('answers 404 for a month outside the published range', async () => {
    const response = await getCalendar('?month=2030-01');

    expect(response.status).toBe(404);
    expect(response.body.error.message).toContain('2030-01 is outside the calendar');
  });

  it('answers no_edition before the first publication', async () => {
    const emptyDatabase = await createScratchDatabase();
    onTestFinished(() => emptyDatabase.drop());

    const response = await getCalendar('', emptyDatabase.pool);

    expect(response.body.error.code).toBe('no_edition');
  });
});
