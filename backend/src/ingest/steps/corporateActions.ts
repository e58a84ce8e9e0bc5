import { addDays, type IsoDate, type Market, type SourceFailure } from '@sanwen/core';
import type { HistoryWriter } from '../../history/writer';
import {
  tpexReductionsReport,
  twseReductionDetailReport,
  twseReductionsReport,
} from '../../sources/events/capitalReductions';
import {
  type ActionDetail,
  assertActionsInYear,
  computeFactor,
  type CorporateAction,
} from '../../sources/events/corporateAction';
import {
  tpexExRightsReport,
  twseExRightsDetailReport,
  twseExRightsReport,
} from '../../sources/events/exRights';
import { tpexSplitReports, twseSplitReports } from '../../sources/events/splits';
import { requireRows } from '../../sources/formats/table';
import type { Report } from '../../sources/report';
import { SourceError } from '../../sources/sourceError';
import { getYearEndTime } from '../periods';
import type { ReportFetcher } from '../reportFetcher';
import type { IngestRun } from '../run';
import { awaitAll, type Step } from '../step';
import { listTradingDays } from '../tradingCalendar';
import { deduplicateRows, insertUnknownSecurities, upsertKnownRows } from './knownSecurities';

interface BoardReports {
  market: Market;
  exRights: Report<CorporateAction>;
  rareEvents: Report<CorporateAction>[];
}

const BOARD_REPORTS: BoardReports[] = [
  {
    market: 'TWSE',
    exRights: twseExRightsReport,
    rareEvents: [twseReductionsReport, ...twseSplitReports],
  },
  {
    market: 'TPEx',
    exRights: tpexExRightsReport,
    rareEvents: [tpexReductionsReport, ...tpexSplitReports],
  },
];

/** A detail never changes, so it is requested once. */
const DETAIL_CACHED_SINCE = new Date(0);

function applyDetail(action: CorporateAction, [detail]: ActionDetail[]): CorporateAction {
  if (detail?.code !== action.code) {
    throw new SourceError('invalid_rows', `requested ${action.code}, received ${detail?.code}`);
  }
  return computeFactor({ ...action, cashPerShare: detail.cashPerShare });
}

/** Whether an action on `exDate` sets the reference price of the run's last trading day. */
async function affectsLastDay({ pool, toDate }: IngestRun, exDate: IsoDate): Promise<boolean> {
  return (
    exDate >= addDays(toDate, -14) && (await listTradingDays(pool, exDate, toDate)).length === 1
  );
}

/** Returns `action` with its cash dividend; unchanged if its detail failed and can wait. */
async function completeAction(
  fetcher: ReportFetcher,
  run: IngestRun,
  action: CorporateAction,
): Promise<CorporateAction> {
  const { code, kind, exDate, detailDate } = action;
  if (!detailDate) return action;
  const report = kind === 'ex_rights' ? twseExRightsDetailReport : twseReductionDetailReport;
  const query = { market: 'TWSE', period: detailDate, code } as const;
  const options = {
    cachedSince: DETAIL_CACHED_SINCE,
    validate: (details: ActionDetail[]) => void applyDetail(action, details),
  };
  const details = (await affectsLastDay(run, exDate))
    ? await fetcher.fetchRows(report, query, options)
    : await fetcher.fetchOptionalRows(report, query, options);
  return details ? applyDetail(action, details) : action;
}

async function fetchBoardActions(
  fetcher: ReportFetcher,
  run: IngestRun,
  { market, exRights, rareEvents }: BoardReports,
  year: number,
): Promise<{ market: Market; actions: CorporateAction[] }> {
  const query = { market, period: String(year) };
  const actions: CorporateAction[] = [];
  for (const report of [exRights, ...rareEvents]) {
    // Some ETF pays a dividend every month, so after January an empty list is a failure.
    const mayBeEmpty = report !== exRights || run.toDate < `${year}-02-01`;
    const emptyOn: SourceFailure[] = mayBeEmpty ? ['not_published'] : [];
    const listedActions = await fetcher.fetchRows(report, query, {
      emptyOn,
      validate: (rows) => assertActionsInYear(requireRows(rows), query.period),
    });
    for (const action of listedActions) actions.push(await completeAction(fetcher, run, action));
  }
  return { market, actions };
}

/**
 * Stores the year's dated dividends in place of the same stocks' undated, declared total, and of
 * any dividend stored under a date that the exchange does not list.
 */
async function storeDividends(
  writer: HistoryWriter,
  year: number,
  actions: CorporateAction[],
): Promise<number> {
  const dividends = deduplicateRows(
    actions.flatMap(({ code, exDate, cashPerShare }) =>
      cashPerShare ? [{ code, year, exDate, cashPerShare }] : [],
    ),
    ({ code, exDate }) => `${code} ${exDate}`,
  );
  const superseded = await writer.client.query(
    `DELETE FROM history.dividends WHERE year = $1 AND code = ANY ($2)
       AND (ex_date IS NULL OR (code, ex_date) NOT IN (SELECT * FROM unnest($3::text[], $4::date[])))`,
    [
      year,
      dividends.map(({ code }) => code),
      actions.map(({ code }) => code),
      actions.map(({ exDate }) => exDate),
    ],
  );
  return (superseded.rowCount ?? 0) + (await upsertKnownRows(writer, 'dividends', dividends));
}

/** Stores the year's share events, replacing any copy under another date or another kind. */
async function storeShareEvents(
  writer: HistoryWriter,
  year: number,
  actions: CorporateAction[],
): Promise<number> {
  const events = deduplicateRows(
    actions.flatMap(({ code, exDate, kind, factor }) =>
      kind && factor ? [{ code, exDate, kind, factor }] : [],
    ),
    ({ code, exDate, kind }) => `${code} ${exDate} ${kind}`,
  );
  const superseded = await writer.client.query(
    `WITH fetched AS (
       SELECT * FROM json_to_recordset($2) AS action (code text, "exDate" date, kind text))
     DELETE FROM history.share_events stored USING fetched
     WHERE extract(year FROM stored.ex_date) = $1 AND stored.code = fetched.code
       AND (stored.kind = fetched.kind OR stored.ex_date = fetched."exDate")
       AND (stored.code, stored.ex_date, stored.kind) NOT IN (SELECT * FROM fetched)`,
    [year, JSON.stringify(actions.filter(({ kind }) => kind))],
  );
  return (superseded.rowCount ?? 0) + (await upsertKnownRows(writer, 'shareEvents', events));
}

/**
 * A whole year's dividends and share events: only a whole year can replace a declared total.
 * Securities with an action since `fromDate` are added, since their prices will follow.
 */
export function createActionsStep(year: number, fromDate: IsoDate): Step {
  const coversWholeYear = fromDate <= `${year}-01-01`;
  return {
    key: `corporate actions ${year}${coversWholeYear ? '' : ' of stored securities'}`,
    freshAfter: getYearEndTime(year),
    requestCount: 150,
    async fetchReports(fetcher, run) {
      const boards = await awaitAll(
        BOARD_REPORTS.map((reports) => fetchBoardActions(fetcher, run, reports, year)),
      );
      const allActions = boards.flatMap(({ actions }) => actions);
      return async (writer) => {
        let changedRowCount = 0;
        for (const { market, actions } of boards) {
          const actionsInScope = actions.filter(
            ({ exDate }) => exDate >= fromDate && exDate <= run.toDate,
          );
          changedRowCount += await insertUnknownSecurities(writer, market, actionsInScope);
        }
        changedRowCount += await storeDividends(writer, year, allActions);
        return changedRowCount + (await storeShareEvents(writer, year, allActions));
      };
    },
  };
}
