import { getSharedPath, hasSharedData } from '@sanwen/backend/test/support/sharedData';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createRecordedReplies } from '../../server/ingest/recordedReplies';
import { type Harness, startHarness } from './harness';

describe.runIf(hasSharedData('recordings'))('replaying 2023-01-30 over HTTP', () => {
  let harness: Harness;
  beforeAll(async () => {
    harness = await startHarness({
      replies: await createRecordedReplies(getSharedPath('recordings')),
    });
    harness.advanceTo('2023-01-30');
    await harness.runIngest();
  });
  afterAll(() => harness.stop());

  test("serves 2330's close, P/E and foreign net shares", async () => {
    const page = await harness.readStockPage('2330');
    expect(page).toMatchObject({ asOf: '2023-01-30', close: 543, valuation: { pe: 15.88 } });
    expect(page.institutions.daily.foreign.at(-1)).toBe(80_641_049);
  });

  test('serves 764 TWSE advancers', async () => {
    expect((await harness.readMarketPage()).breadthByBoard.TWSE.advancers).toBe(764);
  });

  test("serves that day's index, although the month's reply runs to the 31st", async () => {
    expect((await harness.readMarketPage()).index).toMatchObject({
      close: 15493.82,
      change: 560.89,
    });
  });
});
