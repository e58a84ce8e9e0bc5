import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { writeHistory } from '../../src/history/writer';
import { publishEdition } from '../../src/publish/publishEdition';
import { readWatchlist } from '../../src/watchlist/readWatchlist';
import { editWatchlist } from '../../src/watchlist/watchItems';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestServices } from '../support/testApi';
import { repeatValue, type TestStock, writeTestMarket } from '../support/testMarket';
import { signInTestUser } from '../support/testUser';

/** Fair on the second-last day, expensive on the last. */
const PE_TURNING_EXPENSIVE = [10, 20, 10, 20, 15, 30];
const VALUATION_CHANGE = { type: 'valuation', before: 'fair', after: 'expensive' };

let database: ScratchDatabase;

beforeEach(async () => {
  database = await createScratchDatabase();
});

afterEach(() => database.drop());

async function writeStock(stock: Partial<TestStock>) {
  await writeTestMarket(database.pool, [{ code: '2330', ...stock }]);
}

async function publishDates(...dates: string[]) {
  for (const date of dates) await publishEdition(database.pool, { date });
}

/** Returns the changes that a user who watches 2330 sees, by date. */
async function getChangesByDate() {
  const services = createTestServices(database.pool);
  const { userId } = await signInTestUser(services);
  await editWatchlist(services, userId, { type: 'add', code: '2330' });
  const { recentChanges } = await readWatchlist(database.pool, userId);
  return Object.fromEntries(recentChanges.map(({ date, changes }) => [date, changes]));
}

describe('a publication records', () => {
  it('a verdict before and after', async () => {
    await writeStock({ pe: PE_TURNING_EXPENSIVE });

    await publishDates('2026-08-20', '2026-08-21');

    expect((await getChangesByDate())['2026-08-21']).toEqual([VALUATION_CHANGE]);
  });

  it('a verdict change even when it is the first publication', async () => {
    await writeStock({ pe: PE_TURNING_EXPENSIVE });

    await publishDates('2026-08-21');

    expect(await getChangesByDate()).toEqual({ '2026-08-21': [VALUATION_CHANGE] });
  });

  it('a health check that a new statement flips', async () => {
    await writeStock({
      statements: [{ period: '2026Q1', totalAssets: 100, totalLiabilities: 50 }],
    });
    await publishDates('2026-08-20');
    await writeStock({
      statements: [{ period: '2026Q2', totalAssets: 100, totalLiabilities: 70 }],
    });

    await publishDates('2026-08-21');

    expect(await getChangesByDate()).toEqual({
      '2026-08-21': [{ type: 'health_check', checkId: 'debtRatio', isPassed: false }],
    });
  });

  it('new monthly revenue with its growth', async () => {
    await writeStock({ revenue: { '2025-07': 100, '2026-06': 110 } });
    await publishDates('2026-08-20');
    await writeStock({ revenue: { '2026-07': 125 } });

    await publishDates('2026-08-21');

    expect(await getChangesByDate()).toEqual({
      '2026-08-21': [{ type: 'revenue', month: '2026-07', revenueTwd: 125_000, growthPct: 25 }],
    });
  });

  it('a streak on its third day only', async () => {
    await writeStock({ flows: [{ trust: 5 }, ...repeatValue({ trust: -1000 }, 4)] });

    await publishDates('2026-08-19', '2026-08-20', '2026-08-21');

    expect(await getChangesByDate()).toEqual({
      '2026-08-20': [{ type: 'streak', investor: 'trust', direction: 'selling', netShares: -3000 }],
    });
  });

  it('an ex-dividend date once, a week ahead', async () => {
    await writeStock({ dividends: [{ year: 2026, exDate: '2026-08-27', cashPerShare: 6 }] });

    await publishDates('2026-08-19', '2026-08-20', '2026-08-21');

    expect(await getChangesByDate()).toEqual({
      '2026-08-20': [{ type: 'ex_dividend', eventDate: '2026-08-27', cashPerShare: 6 }],
    });
  });

  it('an ex-dividend date that follows a closure at the end of the week ahead', async () => {
    await writeStock({ dividends: [{ year: 2026, exDate: '2026-08-31', cashPerShare: 6 }] });
    await writeHistory(database.pool, 'real', (writer) =>
      writer.upsertRows('holidays', [{ date: '2026-08-28', name: '休市' }]),
    );

    await publishDates('2026-08-21');

    expect(await getChangesByDate()).toMatchObject({ '2026-08-21': [{ eventDate: '2026-08-31' }] });
  });

  it('a conference announced at short notice', async () => {
    await writeStock({});
    await publishDates('2026-08-20');
    await writeHistory(database.pool, 'real', (writer) =>
      writer.upsertRows('conferences', [
        { code: '2330', date: '2026-08-24', endDate: null, time: '14:00' },
      ]),
    );

    await publishDates('2026-08-21');

    expect(await getChangesByDate()).toEqual({
      '2026-08-21': [{ type: 'conference', eventDate: '2026-08-24', time: '14:00' }],
    });
  });

  it('the change of a trading day that was never published', async () => {
    await writeStock({ pe: [...PE_TURNING_EXPENSIVE, 31] });

    await publishDates('2026-08-19', '2026-08-21');

    expect((await getChangesByDate())['2026-08-21']).toEqual([VALUATION_CHANGE]);
  });
});

describe('republishing a day', () => {
  it('neither repeats nor loses its changes', async () => {
    await writeStock({ pe: PE_TURNING_EXPENSIVE });

    await publishDates('2026-08-21', '2026-08-21', '2026-08-21');

    expect(await getChangesByDate()).toEqual({ '2026-08-21': [VALUATION_CHANGE] });
  });

  it('adds what arrived in between', async () => {
    await writeStock({ pe: PE_TURNING_EXPENSIVE, revenue: { '2026-06': 110 } });
    await publishDates('2026-08-21');
    await writeStock({ revenue: { '2026-07': 125 } });

    await publishDates('2026-08-21');

    expect((await getChangesByDate())['2026-08-21']).toMatchObject([
      VALUATION_CHANGE,
      { type: 'revenue' },
    ]);
  });
});

describe('a recorded change', () => {
  beforeEach(async () => {
    // The verdict changes on 2026-08-14, and then stays.
    await writeStock({ pe: [...PE_TURNING_EXPENSIVE, 31, 32, 33, 34, 35] });
  });

  it('outlives its edition', async () => {
    await publishDates('2026-08-14', '2026-08-18', '2026-08-19', '2026-08-20');

    expect(await getChangesByDate()).toEqual({ '2026-08-14': [VALUATION_CHANGE] });
  });

  it('leaves the watchlist after a week', async () => {
    await publishDates('2026-08-14', '2026-08-21');

    expect(await getChangesByDate()).toEqual({});
  });

  it('is hidden while an earlier day is the current edition', async () => {
    await publishDates('2026-08-14', '2026-08-13');

    expect(await getChangesByDate()).not.toHaveProperty('2026-08-14');
  });
});
