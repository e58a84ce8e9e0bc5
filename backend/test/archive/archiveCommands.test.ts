import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  openRealMarket,
  REAL_MARKET_TIMEOUT_MS,
  type RealMarket,
  runMarketCommand,
} from '../support/realMarket';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { hasSharedData } from '../support/sharedData';
import { clearHistory, FIXTURE_FILES, writeArchive } from './archiveFixture';

let database: ScratchDatabase;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());
beforeEach(() => clearHistory(database.pool));

it('prints the row counts of an import', async () => {
  const { stdout } = await runMarketCommand(
    database.url,
    'import',
    await writeArchive(FIXTURE_FILES),
  );
  expect(stdout).toMatch(/^prices +5 rows, 5 changed$/m);
});

it('prints the size of an export', async () => {
  await runMarketCommand(database.url, 'import', await writeArchive(FIXTURE_FILES));
  const directory = await writeArchive();
  const { stdout } = await runMarketCommand(database.url, 'export', directory);
  expect(stdout).toBe(`Exported 25 rows of real history to 13 files in ${directory}.\n`);
});

it('exits with status 1 and one error line for a bad archive', async () => {
  const directory = await writeArchive({ 'index.csv': '' });
  await expect(runMarketCommand(database.url, 'import', directory)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/error: index\.csv: the file is empty; expected a header row\n$/),
  });
});

describe.runIf(hasSharedData('market'))('the real archive', () => {
  let realMarket: RealMarket;
  beforeAll(async () => {
    realMarket = await openRealMarket();
  }, REAL_MARKET_TIMEOUT_MS);
  afterAll(() => realMarket.close());

  it.each([
    ['securities', 2860],
    ['prices', 4_966_331],
    ['pe', 5_854_165],
    ['flows', 325_892],
    ['statements', 45_322],
    ['dividends', 15_561],
  ])('gives %s its %i rows', async (tableName, expectedCount) => {
    const result = await realMarket.pool.query(`SELECT count(*) FROM history.${tableName}`);
    expect(result.rows).toEqual([{ count: expectedCount }]);
  });
});
