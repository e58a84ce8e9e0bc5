import {
  addMonths,
  type BackfillRequest,
  getYear,
  type IngestRunSummary,
  type IsoDate,
  listRangeMonths,
} from '@sanwen/core';
import { vacuumHistory } from '../history/writer';
import { getMonth, listEndedMonths, listYears } from './periods';
import {
  planDeclaredDividendSteps,
  planHolidaySteps,
  planReferenceSteps,
  planRevenueSteps,
  planStatementSteps,
  planTpexDelistingSteps,
} from './plans';
import { publishChanges } from './publication';
import {
  assertRunAllowed,
  executeRun,
  type IngestRun,
  type IngestServices,
  type RunResult,
} from './run';
import type { RunScope } from './runLog';
import { getDueDate, getFirstRunTime } from './schedule';
import { runStep, selectPendingSteps, type Step } from './step';
import { createTradingDaysStep } from './steps/calendar';
import { createActionsStep } from './steps/corporateActions';
import { createDayStep, createEmergingDayStep } from './steps/days';
import { listMissingDays, listTradingDays, readStoredRange } from './tradingCalendar';

interface BackfillStep extends Step {
  /** Its failure ends the backfill, because later steps would store or publish wrong figures. */
  isRequired?: boolean;
}

// What the first edition needs for the 60-day windows and all nine health checks.
const FIRST_STAGE_DAY_COUNT = 60;
const REVENUE_MONTH_COUNT = 26;
const STATEMENT_MONTH_COUNT = 33;
const DIVIDEND_YEAR_COUNT = 6;

/** The latest day and the one that its change is measured from. */
const REQUIRED_DAY_COUNT = 2;

function requireStep(step: Step): BackfillStep {
  return { ...step, isRequired: true };
}

function planDaySteps(dates: IsoDate[]): Step[] {
  return dates.flatMap((date) => [createDayStep(date), createEmergingDayStep(date)]);
}

/** Returns the steps in stages, each of which ends with an edition. `dates` is newest first. */
function planStages({ fromDate, toDate }: RunScope, dates: IsoDate[]): BackfillStep[][] {
  const lastYear = getYear(toDate);
  const recentYears = listYears(lastYear - DIVIDEND_YEAR_COUNT + 1, lastYear).reverse();
  const listRecentMonths = (monthCount: number): string[] =>
    listEndedMonths(addMonths(getMonth(toDate), -monthCount), toDate);

  const firstStage = [
    ...planHolidaySteps(toDate),
    ...planReferenceSteps(toDate),
    ...recentYears.map((year) => requireStep(createActionsStep(year, fromDate))),
    ...dates.slice(0, REQUIRED_DAY_COUNT).map((date) => requireStep(createDayStep(date))),
    ...planDaySteps(dates.slice(0, FIRST_STAGE_DAY_COUNT)),
    ...planTpexDelistingSteps(recentYears),
    ...planRevenueSteps(listRecentMonths(REVENUE_MONTH_COUNT).reverse()),
    // Oldest first, since a quarter is checked for completeness against the previous one.
    ...planStatementSteps(listRecentMonths(STATEMENT_MONTH_COUNT)),
    ...planDeclaredDividendSteps(recentYears, toDate),
  ];
  const allMonths = listEndedMonths(getMonth(fromDate), toDate).reverse();
  const yearStages = listYears(getYear(fromDate), lastYear)
    .reverse()
    .map((year) => {
      const months = allMonths.filter((month) => getYear(month) === year);
      return [
        requireStep(createActionsStep(year, fromDate)),
        ...planDaySteps(dates.filter((date) => getYear(date) === year)),
        ...planTpexDelistingSteps([year]),
        ...planRevenueSteps(months),
        ...planStatementSteps(months),
      ];
    });
  return dropRepeatedSteps([firstStage, ...yearStages]);
}

function dropRepeatedSteps(stages: BackfillStep[][]): BackfillStep[][] {
  const firstSteps = new Map(
    stages
      .flat()
      .reverse()
      .map((step) => [step.key, step]),
  );
  return stages.map((steps) => steps.filter((step) => firstSteps.get(step.key) === step));
}

/** A backfill accepts whatever was fetched since its last day was due; revisions are nightly work. */
async function selectUnfetchedSteps(
  run: IngestRun,
  steps: BackfillStep[],
): Promise<BackfillStep[]> {
  const dueTime = getFirstRunTime(run.toDate);
  const resumableSteps = steps.map((step) =>
    step.freshAfter && step.freshAfter < dueTime ? step : { ...step, freshAfter: dueTime },
  );
  return selectPendingSteps(run, resumableSteps);
}

async function runBackfillStep(run: IngestRun, step: BackfillStep): Promise<void> {
  const isStored = await runStep(run, step);
  if (!isStored && step.isRequired) throw new Error(`Stopped at the required step "${step.key}".`);
}

async function loadTradingDays(run: IngestRun): Promise<IsoDate[]> {
  const months = listRangeMonths({ from: run.fromDate, to: run.toDate }).reverse();
  const steps = await selectUnfetchedSteps(run, months.map(createTradingDaysStep));
  for (const [index, step] of steps.entries()) {
    run.onProgress?.({ label: 'Reading trading days', completed: index, total: steps.length });
    await runBackfillStep(run, requireStep(step));
  }
  return listTradingDays(run.pool, run.fromDate, run.toDate);
}

async function backfillHistory(run: IngestRun): Promise<RunResult> {
  const dates = (await loadTradingDays(run)).reverse();
  const stages: BackfillStep[][] = [];
  for (const steps of planStages(run, dates)) stages.push(await selectUnfetchedSteps(run, steps));

  const total = stages.flat().reduce((sum, { requestCount }) => sum + requestCount, 0);
  let completed = 0;
  for (const steps of stages) {
    for (const step of steps) {
      run.onProgress?.({ label: 'Backfilling', completed, total, detail: step.key });
      await runBackfillStep(run, step);
      completed += step.requestCount;
      await run.pool.query('UPDATE ingest.runs SET progress = $2 WHERE id = $1', [
        run.id,
        completed / total,
      ]);
    }
    if (steps.length > 0) await vacuumHistory(run.pool);
    await publishChanges(run);
  }

  const missingDays = await listMissingDays(run.pool, run.fromDate, run.toDate);
  if (missingDays.length === 0) return { outcome: 'complete' };
  return {
    outcome: 'failed',
    message: `Missing trading days: ${missingDays.length}. Repeat the backfill to retry them.`,
  };
}

/** Loads `from` through `to`, newest first. Repeating it resumes where it stopped. */
export async function runBackfill(
  services: IngestServices,
  { from, to }: BackfillRequest,
): Promise<IngestRunSummary> {
  await assertRunAllowed(services, { from, to });
  async function readScope(): Promise<RunScope> {
    const toDate = to ?? getDueDate(services.clock.now());
    // Starting after the last stored day would leave a gap that no nightly run fills.
    const { lastDate } = await readStoredRange(services.pool);
    const [fromDate = from] = [from, toDate, lastDate ?? from].sort();
    return { fromDate, toDate };
  }
  return executeRun(services, 'backfill', readScope, backfillHistory);
}
