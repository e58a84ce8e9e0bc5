import { calendarEndpoints, isEventOnDate } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { mountCalendarRoutes } from '../../src/calendar/routes';
import { openRealMarket, REAL_MARKET_TIMEOUT_MS, type RealMarket } from '../support/realMarket';
import { hasSharedData } from '../support/sharedData';
import { createTestApi, createTestServices } from '../support/testApi';

describe.runIf(hasSharedData('market'))('the calendar on real history', () => {
  let market: RealMarket;

  beforeAll(async () => {
    market = await openRealMarket();
  }, REAL_MARKET_TIMEOUT_MS);

  afterAll(() => market.close());

  async function listEventTypes(date: string) {
    const api = createTestApi(createTestServices(market.pool), mountCalendarRoutes);
    const response = await request(api)
      .get('/calendar')
      .query({ month: date.slice(0, 7) });
    const { events } = calendarEndpoints.getMonth.response.parse(response.body);
    return events.filter((event) => isEventOnDate(event, date)).map((event) => event.type);
  }

  it.each(['2026-02-23', '2023-01-30', '2024-02-21', '2026-10-21'])(
    'settles futures on %s',
    async (date) => {
      expect(await listEventTypes(date)).toContain('futures_settlement');
    },
  );

  it('has 79 conferences on 2026-03-18', async () => {
    const types = await listEventTypes('2026-03-18');

    expect(types.filter((type) => type === 'conference')).toHaveLength(79);
  });

  it('shows the typhoon closure of 2026-07-10', async () => {
    expect(await listEventTypes('2026-07-10')).toContain('holiday');
  });
});
