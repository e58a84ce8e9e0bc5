import {
  addDays,
  addMonths,
  getYear,
  type IngestRequest,
  type IngestRunSummary,
  type IsoDate,
  listRangeMonths,
} from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';
import { getMonth, listEndedMonths, listYears } from './periods';
import {
  planDeclaredDividendSteps,
  planHolidaySteps,
  planReferenceSteps,
  planRevenueSteps,
  planStatementSteps,
  planTpexDelistingSteps,
} from './plans';
import { findEditionStatus, publishChanges } from './publication';
import {
  assertRunAllowed,
  executeRun,
  type IngestRun,
  type IngestServices,
  type RunResult,
} from './run';
import type { RunScope } from './runLog';
import { getDueDate } from './schedule';
import { runStep, type Step } from './step';
import { createTradingDaysStep } from './steps/calendar';
import { createActionsStep } from './steps/corporateActions';
import { createDayStep, createEmergingDayStep } from './steps/days';
import { REVENUE_CORRECTION_MONTH_COUNT } from './steps/revenue';
import { STATEMENT_CORRECTION_MONTH_COUNT } from './steps/statements';
import {
  isKnownClosed,
  listMissingDays,
  listTradingDays,
  readStoredRange,
} from './tradingCalendar';

/** Later runs retry what an earlier run left out for this many days. */
const RETRY_DAY_COUNT = 30;

/** A run starts at the last stored day, whose evening revisions it may lack. */
async function readScope(database: Queryable, toDate: IsoDate): Promise<RunScope> {
  const { lastDate } = await readStoredRange(database);
  return { fromDate: lastDate !== null && lastDate < toDate ? lastDate : toDate, toDate };
}

/** Returns the earliest day that is in the scope of any recent run, including this one. */
async function readRetryStartDate({ pool, toDate }: IngestRun): Promise<IsoDate> {
  const { date } = await queryOne<{ date: IsoDate }>(
    pool,
    `SELECT min(from_date) AS date FROM ingest.runs WHERE kind = 'ingest' AND to_date BETWEEN $1 AND $2`,
    [addDays(toDate, -RETRY_DAY_COUNT), toDate],
  );
  return date;
}

function runReportedStep(run: IngestRun, step: Step): Promise<boolean> {
  run.onProgress?.({ label: 'Ingesting', detail: step.key });
  return runStep(run, step);
}

/**
 * Stores the run's trading days, oldest first, and returns whether the exchange's record was read.
 * It stops at a new day that fails, since the next day's change would be measured from the wrong
 * close, unless the operator named `toDate`, which is then also fetched again.
 */
async function ingestTradingDays(run: IngestRun, isDateExplicit: boolean): Promise<boolean> {
  const { pool, fromDate, toDate } = run;
  for (const month of listRangeMonths({ from: fromDate, to: toDate })) {
    if (!(await runReportedStep(run, createTradingDaysStep(month)))) return false;
  }
  for (const year of listYears(getYear(fromDate), getYear(toDate))) {
    if (!(await runReportedStep(run, createActionsStep(year, fromDate)))) return true;
  }
  for (const date of await listTradingDays(pool, fromDate, toDate)) {
    const step = createDayStep(date);
    if (isDateExplicit && date === toDate) delete step.freshAfter;
    const isStored = await runReportedStep(run, step);
    if (!isStored && date > fromDate && !isDateExplicit) break;
  }
  return true;
}

async function assessTradingDays(run: IngestRun, isRecordRead: boolean): Promise<RunResult> {
  const { pool, fromDate, toDate, failures } = run;
  if (!isRecordRead) return { outcome: 'failed', message: 'The trading days could not be read.' };
  const [lastTradingDay = toDate] = (await listTradingDays(pool, fromDate, toDate)).slice(-1);
  const missingDays = await listMissingDays(pool, fromDate, toDate);
  if (missingDays.includes(lastTradingDay)) {
    const isLate = failures.every(({ error }) => error.failure === 'not_published');
    return {
      outcome: isLate ? 'not_published' : 'failed',
      message: `The reports of ${missingDays[0]} are incomplete.`,
    };
  }
  if ((await listTradingDays(pool, toDate, toDate)).length > 0) return { outcome: 'complete' };
  return (await isKnownClosed(pool, toDate))
    ? { outcome: 'closed', message: `The market was closed on ${toDate}.` }
    : {
        outcome: 'not_published',
        message: `TWSE has no record of ${toDate} yet: it is late, or closed outside its schedule.`,
      };
}

/** The reports that prices do not wait for, and the days that earlier runs skipped. */
async function planSecondarySteps(run: IngestRun): Promise<Step[]> {
  const { pool, fromDate, toDate } = run;
  const startDate = await readRetryStartDate(run);
  const years = listYears(getYear(startDate), getYear(toDate));
  // One month more than the correction period, so that each period is read once after it settles.
  const listRecentMonths = (correctionMonthCount: number): string[] =>
    listEndedMonths(addMonths(getMonth(startDate), -correctionMonthCount - 1), toDate);
  return [
    ...(await listMissingDays(pool, startDate, addDays(fromDate, -1))).map(createDayStep),
    ...(await listTradingDays(pool, startDate, toDate)).reverse().map(createEmergingDayStep),
    ...planReferenceSteps(toDate),
    ...planTpexDelistingSteps(years),
    ...planRevenueSteps(listRecentMonths(REVENUE_CORRECTION_MONTH_COUNT)),
    ...planStatementSteps(listRecentMonths(STATEMENT_CORRECTION_MONTH_COUNT)),
    ...planDeclaredDividendSteps(years, toDate),
  ];
}

async function ingestNight(run: IngestRun, isDateExplicit: boolean): Promise<RunResult> {
  // Only known securities get dividends, so an empty database reads the lists first.
  const isEmpty = (await readStoredRange(run.pool)).lastDate === null;
  const firstSteps = [
    ...planHolidaySteps(run.toDate),
    ...(isEmpty ? planReferenceSteps(run.toDate) : []),
  ];
  for (const step of firstSteps) await runReportedStep(run, step);
  const result = await assessTradingDays(run, await ingestTradingDays(run, isDateExplicit));

  const { lastDate } = await readStoredRange(run.pool);
  const edition = await findEditionStatus(run.pool);
  const isUpToDate = result.outcome === 'complete' || result.outcome === 'closed';
  // A run that fails still publishes the whole days that it caught up on.
  if (isUpToDate || lastDate !== edition?.asOf) await publishChanges(run);
  if (!isUpToDate) return result;

  for (const step of await planSecondarySteps(run)) await runReportedStep(run, step);
  await publishChanges(run);
  return result;
}

/** Brings history up to `date`, by default the latest day that is due, and publishes any change. */
export async function runIngest(
  services: IngestServices,
  { date }: IngestRequest = {},
): Promise<IngestRunSummary> {
  await assertRunAllowed(services, { date });
  return executeRun(
    services,
    'ingest',
    () => readScope(services.pool, date ?? getDueDate(services.clock.now())),
    (run) => ingestNight(run, date !== undefined),
  );
}
