import { addDays, type Market, MARKETS, type Statement } from '@sanwen/core';
import type { Queryable } from '../../database/pool';
import { type Filing, filingsReport } from '../../sources/companies/filings';
import {
  balanceSheetReport,
  cashFlowReport,
  incomeReport,
} from '../../sources/companies/statements';
import type { Report } from '../../sources/report';
import { SourceError } from '../../sources/sourceError';
import { getMonthStartTime } from '../periods';
import type { ReportFetcher } from '../reportFetcher';
import type { IngestRun } from '../run';
import { getFirstRunTime } from '../schedule';
import type { Step } from '../step';

type StatementPart = Omit<Partial<Statement>, 'period'> & { code: string };

/** A report's rows by code; undefined if the report failed. */
type PartsByCode = Map<string, StatementPart> | undefined;

/** What is stored for a security up to the quarter: its latest period, and that period's parts. */
interface StoredCompany {
  code: string;
  period: string | null;
  hasBalanceSheet: boolean;
  hasCashFlow: boolean;
  hasFiling: boolean;
}

/** A quarter is re-read for late filers and restatements during this many following months. */
export const STATEMENT_CORRECTION_MONTH_COUNT = 6;

function indexByCode(parts: StatementPart[] | undefined): PartsByCode {
  return parts && new Map(parts.map((part) => [part.code, part]));
}

async function readStoredCompanies(database: Queryable, period: string): Promise<StoredCompany[]> {
  const result = await database.query<StoredCompany>(
    `SELECT DISTINCT ON (securities.code) securities.code, period,
       total_assets IS NOT NULL AS "hasBalanceSheet",
       operating_cash_flow_ytd IS NOT NULL AS "hasCashFlow",
       interest_expense_ytd IS NOT NULL AS "hasFiling"
     FROM history.securities
     LEFT JOIN history.statements ON statements.code = securities.code AND period <= $1
     ORDER BY securities.code, period DESC`,
    [period],
  );
  return result.rows;
}

async function fetchBoardStatements(
  fetcher: ReportFetcher,
  market: Market,
  period: string,
  isSettled: boolean,
): Promise<Record<'income' | 'balanceSheet' | 'cashFlow', PartsByCode>> {
  // Emerging companies need not file the first and third quarters.
  const mayBeEmpty = !isSettled || (market === 'emerging' && /Q[13]$/.test(period));
  const fetchParts = async (report: Report<StatementPart>): Promise<PartsByCode> =>
    indexByCode(
      await fetcher.fetchOptionalRows(
        report,
        { market, period },
        { emptyOn: mayBeEmpty ? ['not_published'] : [] },
      ),
    );
  const income = await fetchParts(incomeReport);
  if (!income?.size) return { income, balanceSheet: undefined, cashFlow: undefined };
  return {
    income,
    balanceSheet: await fetchParts(balanceSheetReport),
    cashFlow: await fetchParts(cashFlowReport),
  };
}

/** The file is about 100 MB: it is fetched once a night while companies are filing, else weekly. */
async function fetchFilings(
  fetcher: ReportFetcher,
  { toDate }: IngestRun,
  period: string,
  hasNewFilers: boolean,
): Promise<PartsByCode> {
  const isInPeriod = (filing: Filing): boolean => filing.period === period;
  // One file covers every board.
  const filings = await fetcher.fetchOptionalRows(
    filingsReport,
    { market: 'TWSE', period },
    {
      cachedSince: getFirstRunTime(hasNewFilers ? toDate : addDays(toDate, -6)),
      validate(rows) {
        if (!rows.some(isInPeriod))
          throw new SourceError('wrong_period', `no filing is of ${period}`);
      },
    },
  );
  return indexByCode(filings?.filter(isInPeriod));
}

/**
 * The quarter that ends with `lastMonth`. A company's new quarter waits for every part that its
 * previous quarter has, since storing it without one would turn health checks into "no data".
 */
export function createStatementsStep(lastMonth: string): Step {
  const period = `${lastMonth.slice(0, 4)}Q${Number(lastMonth.slice(5)) / 3}`;
  const settledAt = getMonthStartTime(lastMonth, STATEMENT_CORRECTION_MONTH_COUNT + 1);
  return {
    key: `statements ${period}`,
    freshAfter: settledAt,
    requestCount: 60,
    async fetchReports(fetcher, run) {
      const isSettled = run.clock.now() >= settledAt;
      const companies = await readStoredCompanies(run.pool, period);
      const boards = [];
      for (const market of MARKETS) {
        const parts = await fetchBoardStatements(fetcher, market, period, isSettled);
        boards.push({ ...parts, filers: companies.filter(({ code }) => parts.income?.has(code)) });
      }
      const allFilers = boards.flatMap(({ filers }) => filers);
      const hasNewFilers = allFilers.some((company) => company.period !== period);
      const filings =
        allFilers.length > 0 ? await fetchFilings(fetcher, run, period, hasNewFilers) : undefined;

      const isAwaited = (parts: PartsByCode, code: string): boolean =>
        parts === undefined || (!isSettled && !parts.has(code));
      const batches = boards.flatMap(({ income, balanceSheet, cashFlow, filers }) => {
        const readyFilers = filers.filter((company) => {
          const isIncomplete =
            (company.hasBalanceSheet && isAwaited(balanceSheet, company.code)) ||
            (company.hasCashFlow && isAwaited(cashFlow, company.code)) ||
            (company.hasFiling && isAwaited(filings, company.code));
          return company.period === period || !isIncomplete;
        });
        return [income, balanceSheet, cashFlow, filings].map((parts) =>
          readyFilers
            .flatMap(({ code }) => parts?.get(code) ?? [])
            .map((part) => ({ ...part, period })),
        );
      });
      return async (writer) => {
        let changedRowCount = 0;
        for (const rows of batches) changedRowCount += await writer.upsertRows('statements', rows);
        return changedRowCount;
      };
    },
  };
}
