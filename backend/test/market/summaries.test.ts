import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { writeHistory } from '../../src/history/writer';
import { readSummary } from '../../src/market/summaries';
import { publishEdition } from '../../src/publish/publishEdition';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { writeTestMarket } from '../support/testMarket';

describe('daily summaries', () => {
  let database: ScratchDatabase;

  async function publishDates(...dates: string[]) {
    for (const date of dates) await publishEdition(database.pool, { date });
  }

  beforeEach(async () => {
    database = await createScratchDatabase();
    const flows = [17, 18, 19, 20, 21].map((foreign) => ({ foreign }));
    await writeTestMarket(database.pool, [
      { code: '2330', flows, closes: [98, 99, 100, 100, 103, 101, 104] },
    ]);
  });

  afterEach(() => database.drop());

  it("keeps a day's summary after its edition is pruned", async () => {
    await publishDates('2026-08-18', '2026-08-19', '2026-08-20', '2026-08-21');
    expect(await readSummary(database.pool, '2026-08-18')).toMatchObject({
      asOf: '2026-08-18',
      instTotals: { foreign: 1800 },
    });
  });

  it('links the adjacent days', async () => {
    await publishDates('2026-08-14', '2026-08-17', '2026-08-18');
    expect(await readSummary(database.pool, '2026-08-17')).toMatchObject({
      previousDate: '2026-08-14',
      nextDate: '2026-08-18',
    });
  });

  it('gives a skipped day the summary that publishing it would give', async () => {
    await publishDates('2026-08-21');
    const skippedDaySummary = await readSummary(database.pool, '2026-08-19');
    await publishDates('2026-08-19', '2026-08-20');
    expect(skippedDaySummary).toEqual(await readSummary(database.pool, '2026-08-19'));
  });

  it('refuses a day without a summary', async () => {
    await publishDates('2026-08-21');
    await expect(readSummary(database.pool, '2026-08-17')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('withdraws later days when an earlier one is published', async () => {
    await publishDates('2026-08-21', '2026-08-20');
    expect(await readSummary(database.pool)).toMatchObject({ asOf: '2026-08-20', nextDate: null });
  });

  it("replaces estimates with the exchange's totals when the day is published again", async () => {
    await publishDates('2026-08-21');
    const breadth = { advancers: 764, decliners: 150, unchanged: 50 };
    const amounts = { foreignNetTwd: 7, trustNetTwd: 8, dealerNetTwd: -9 };
    await writeHistory(database.pool, 'real', (writer) =>
      writer.upsertRows('marketTotals', [
        { date: '2026-08-21', market: 'TWSE', ...breadth, ...amounts },
      ]),
    );
    await publishDates('2026-08-21');
    expect(await readSummary(database.pool)).toMatchObject({
      breadth,
      instTotals: { foreign: 7, trust: 8, dealer: -9, isEstimate: false },
    });
  });
});
