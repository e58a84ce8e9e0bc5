import { pipeline } from 'node:stream/promises';
import { backfillRequestSchema, ingestRequestSchema, type IngestRunSummary } from '@sanwen/core';
import type { Command } from 'commander';
import { omitEmptyVariables } from '../environment';
import { parseInput } from '../http/endpointRouter';
import { runBackfill } from '../ingest/backfill';
import { runIngest } from '../ingest/nightly';
import { createIngestOptions, ingestSettingsSchema } from '../ingest/options';
import type { IngestServices } from '../ingest/run';
import { readIngestStatus } from '../ingest/status';
import { formatRun, formatStatus } from '../ingest/statusText';
import { systemClock } from '../services';
import { REPORTS } from '../sources/reports';
import { parseSavedReply } from '../sources/savedReply';
import { parseDateOption } from './dateOption';
import { runWithProgress } from './progressReporter';
import { resolveUserPath } from './resolveUserPath';
import { runWithDatabase } from './runWithDatabase';
import { createShutdownSignal } from './shutdownSignal';

/** Prints the run's outcome, and sets exit code 1 unless everything due was stored. */
async function runAndReport(
  startRun: (services: IngestServices) => Promise<IngestRunSummary>,
): Promise<void> {
  const setVariables = omitEmptyVariables(process.env);
  const ingest = createIngestOptions(parseInput(ingestSettingsSchema, setVariables, 'environment'));
  await runWithDatabase(async (pool) => {
    const run = await runWithProgress((onProgress) =>
      startRun({ pool, clock: systemClock, ingest, onProgress, signal: createShutdownSignal() }),
    );
    console.log(formatRun(run));
    if (run.outcome !== 'complete' && run.outcome !== 'closed') process.exitCode = 1;
  });
}

async function printRows(reportName: string, filePath: string): Promise<void> {
  const rows = await parseSavedReply(reportName, filePath);
  const text = rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  await pipeline([text], process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe early.
    if (error.code !== 'EPIPE') throw error;
  });
}

export function addIngestCommands(program: Command): void {
  program
    .command('ingest')
    .description('Fetch every trading day since the last stored one, and publish any change.')
    .option(
      '--date <YYYY-MM-DD>',
      'the last day to fetch, even if it is stored already (default: the latest day due)',
      parseDateOption,
    )
    .action((options: unknown) => {
      const request = parseInput(ingestRequestSchema, options, 'options');
      return runAndReport((services) => runIngest(services, request));
    });

  program
    .command('backfill')
    .description('Fetch history, newest first, publishing as it goes. Repeat it to resume.')
    .requiredOption('--from <YYYY-MM-DD>', 'the earliest day, in 2005 or later', parseDateOption)
    .option('--to <YYYY-MM-DD>', 'the latest day (default: the latest day due)', parseDateOption)
    .action((options: unknown) => {
      const request = parseInput(backfillRequestSchema, options, 'options');
      return runAndReport((services) => runBackfill(services, request));
    });

  program
    .command('status')
    .description('Show freshness, runs, report outcomes, missing days and unexplained price jumps.')
    .option('--json', 'print the reply of GET /admin/status')
    .action(({ json }: { json?: boolean }) =>
      runWithDatabase(async (pool) => {
        const status = await readIngestStatus(pool, systemClock.now());
        console.log(json ? JSON.stringify(status, null, 2) : formatStatus(status));
      }),
    );

  program
    .command('parse')
    .description("Print a saved reply's rows as JSON lines. Needs no database.")
    .argument('<report>', `one of: ${REPORTS.map(({ name }) => name).join(', ')}`)
    .argument('<file>', 'the reply, plain or .gz; for tifrs, one filing or a .zip', resolveUserPath)
    .action(printRows);
}
