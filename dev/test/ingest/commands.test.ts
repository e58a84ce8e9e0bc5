import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { parseSavedReply } from '@sanwen/backend/sources/savedReply';
import {
  buildCsv,
  buildFact,
  buildFiling,
  ERROR_PAGES,
  HEADERS,
} from '@sanwen/backend/test/support/sourceReplies';
import { expect, onTestFinished, test } from 'vitest';
import { ZipFile } from 'yazl';
import { FAULTS } from '../../server/ingest/faults';
import { type Harness, MONDAY, startTestHarness } from './harness';

const COMMAND_PATH = fileURLToPath(new URL('../../../backend/src/cli/market.ts', import.meta.url));

function runMarketCommand(args: string[], environment: NodeJS.ProcessEnv = {}) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...args], {
    env: { ...process.env, DATABASE_URL: '', ...environment },
  });
}

function buildEnvironment({ database, source }: Harness) {
  const { baseUrls } = source.options;
  return {
    DATABASE_URL: database.url,
    TWSE_BASE_URL: baseUrls.twse,
    TPEX_BASE_URL: baseUrls.tpex,
    MOPS_BASE_URL: baseUrls.mops,
    ISIN_BASE_URL: baseUrls.isin,
    TWSE_OPEN_API_BASE_URL: baseUrls.twseOpenApi,
    TPEX_OPEN_API_BASE_URL: baseUrls.tpexOpenApi,
  };
}

async function writeTemporaryFile(name: string, content: Parameters<typeof writeFile>[1]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sanwen-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, name), content);
  return path.join(directory, name);
}

test('parse prints a gzipped reply as JSON lines, without a database', async () => {
  const csv = buildCsv(HEADERS.cashFlow, [
    [114, 1, '1111', 5],
    [114, 1, '2222', '--'],
  ]);
  const { stdout } = await runMarketCommand([
    'parse',
    't163sb20',
    await writeTemporaryFile('reply.csv.gz', gzipSync(csv)),
  ]);
  expect(stdout).toBe(
    '{"code":"1111","period":"2025Q1","operatingCashFlowYtd":5}\n' +
      '{"code":"2222","period":"2025Q1","operatingCashFlowYtd":null}\n',
  );
});

test('parse names the reason for a refusal and exits with 1', async () => {
  const filePath = await writeTemporaryFile('reply.html', ERROR_PAGES.throttled);
  await expect(runMarketCommand(['parse', 't86', filePath])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('error: throttled:'),
  });
});

test("a ZIP file's consolidated filing wins over an individual one on either side", async () => {
  const zipFile = new ZipFile();
  for (const [name, amount] of [
    ['m1-ci-ir', 1],
    ['m1-ci-cr', 2],
    ['m2-ci-ir', 3],
  ] as const) {
    const filing = buildFiling(
      '1111',
      '2025Q1',
      buildFact('FinanceCosts', 'From20250101To20250331', amount),
    );
    zipFile.addBuffer(Buffer.from(filing), `tifrs-fr1-${name}-1111-2025Q1.html`);
  }
  zipFile.end();
  const filePath = await writeTemporaryFile('filings.zip', zipFile.outputStream);
  expect(await parseSavedReply('tifrs', filePath)).toEqual([
    { code: '1111', period: '2025Q1', interestExpenseYtd: 2 },
  ]);
});

test('ingest exits with 1 at a block page, which status then shows', async () => {
  const harness = await startTestHarness();
  harness.source.injectFault(/./, FAULTS.blockPage);
  await expect(
    runMarketCommand(['ingest', '--date', MONDAY], buildEnvironment(harness)),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('): blocked'),
  });
  const { stdout } = await runMarketCommand(['status'], buildEnvironment(harness));
  expect(stdout).toMatch(/Failing requests: 1\n {2}holidaySchedule +TWSE +2026 +blocked:/);
});
