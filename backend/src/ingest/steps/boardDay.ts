import type { DailyPe, InstitutionalFlow, IsoDate, Market, MarketTotals } from '@sanwen/core';
import type { Queryable } from '../../database/pool';
import { tpexEarlyFlowsReport, tpexFlowsReport, twseFlowsReport } from '../../sources/daily/flows';
import {
  tpexBreadthReport,
  tpexTotalsReport,
  twseTotalsReport,
} from '../../sources/daily/marketTotals';
import { tpexPeReport, twsePeReport } from '../../sources/daily/pe';
import {
  emergingQuotesReport,
  type Quote,
  tpexQuotesReport,
  twseQuotesReport,
} from '../../sources/daily/quotes';
import { coversPeriod } from '../../sources/report';
import { SourceError } from '../../sources/sourceError';
import type { FetchOptions, ReportFetcher } from '../reportFetcher';
import { assertFlowsFitVolumes, assertPlausibleDay, assertUniqueCodes } from '../validation';

/** One board's validated reports for one day. */
export interface BoardDay {
  market: Market;
  quotes: Quote[];
  pe: DailyPe[];
  flows: InstitutionalFlow[];
  /** Breadth and institutional totals, as far as the day has them. */
  totals: Partial<MarketTotals>[];
}

const MIN_ROW_RATIO = 0.8;
/** Which stocks the institutions trade varies more, above all on Saturday sessions. */
const MIN_FLOW_ROW_RATIO = 0.6;

function createDayChecks<Row extends object>(
  database: Queryable,
  minRowRatio = MIN_ROW_RATIO,
  assertRows?: (rows: Row[]) => void,
): FetchOptions<Row> {
  return {
    async validate(rows, key) {
      assertUniqueCodes(rows.filter((row): row is Row & { code: string } => 'code' in row));
      assertRows?.(rows);
      await assertPlausibleDay(database, key, rows, minRowRatio);
    },
  };
}

function createFlowChecks(database: Queryable, quotes: Quote[]): FetchOptions<InstitutionalFlow> {
  return createDayChecks(database, MIN_FLOW_ROW_RATIO, (flows) =>
    assertFlowsFitVolumes(flows, quotes),
  );
}

export async function fetchTwseDay(
  fetcher: ReportFetcher,
  database: Queryable,
  date: IsoDate,
): Promise<BoardDay> {
  const query = { market: 'TWSE', period: date } as const;
  const assertBreadth = (rows: object[]): void => {
    if (coversPeriod(twseTotalsReport, date) && !rows.some((row) => 'advancers' in row)) {
      throw new SourceError('changed_format', 'the reply has no breadth table');
    }
  };
  const quotesAndBreadth = await fetcher.fetchRows(
    twseQuotesReport,
    query,
    createDayChecks(database, MIN_ROW_RATIO, assertBreadth),
  );
  const quotes = quotesAndBreadth.filter((row) => 'code' in row);
  const breadth = quotesAndBreadth.filter((row) => 'advancers' in row);
  const pe = coversPeriod(twsePeReport, date)
    ? await fetcher.fetchRows(twsePeReport, query, createDayChecks(database))
    : quotes.map((quote) => ({ code: quote.code, date, pe: quote.pe ?? null }));
  const flows = await fetcher.fetchRows(twseFlowsReport, query, createFlowChecks(database, quotes));
  const totals = await fetcher.fetchRows(twseTotalsReport, query, createDayChecks(database));
  return { market: query.market, quotes, pe, flows, totals: [...breadth, ...totals] };
}

export async function fetchTpexDay(
  fetcher: ReportFetcher,
  database: Queryable,
  date: IsoDate,
): Promise<BoardDay> {
  const query = { market: 'TPEx', period: date } as const;
  const quotes = await fetcher.fetchRows(tpexQuotesReport, query, createDayChecks(database));
  const pe = await fetcher.fetchRows(tpexPeReport, query, createDayChecks(database));
  const flowChecks = createFlowChecks(database, quotes);
  // No window reaches back to the early report, so its failure need not discard the day's P/E.
  const flows = coversPeriod(tpexFlowsReport, date)
    ? await fetcher.fetchRows(tpexFlowsReport, query, flowChecks)
    : ((await fetcher.fetchOptionalRows(tpexEarlyFlowsReport, query, flowChecks)) ?? []);
  const breadth = await fetcher.fetchRows(tpexBreadthReport, query);
  const totals = await fetcher.fetchRows(tpexTotalsReport, query, createDayChecks(database));
  return { market: query.market, quotes, pe, flows, totals: [...breadth, ...totals] };
}

export async function fetchEmergingDay(
  fetcher: ReportFetcher,
  database: Queryable,
  date: IsoDate,
): Promise<BoardDay> {
  const query = { market: 'emerging', period: date } as const;
  const quotes = await fetcher.fetchRows(emergingQuotesReport, query, createDayChecks(database));
  return { market: query.market, quotes, pe: [], flows: [], totals: [] };
}
