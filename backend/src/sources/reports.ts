import { conferencesReport } from './calendar/conferences';
import { holidaysReport } from './calendar/holidays';
import { tradingDaysReport } from './calendar/tradingDays';
import { declaredDividendsReport } from './companies/declaredDividends';
import { filingsReport } from './companies/filings';
import { revenueReport } from './companies/revenue';
import { balanceSheetReport, cashFlowReport, incomeReport } from './companies/statements';
import { tpexEarlyFlowsReport, tpexFlowsReport, twseFlowsReport } from './daily/flows';
import { tpexBreadthReport, tpexTotalsReport, twseTotalsReport } from './daily/marketTotals';
import { tpexPeReport, twsePeReport } from './daily/pe';
import { emergingQuotesReport, tpexQuotesReport, twseQuotesReport } from './daily/quotes';
import {
  tpexReductionsReport,
  twseReductionDetailReport,
  twseReductionsReport,
} from './events/capitalReductions';
import {
  tpexExRightsReport,
  twseExRightsDetailReport,
  twseExRightsReport,
} from './events/exRights';
import { tpexSplitReports, twseSplitReports } from './events/splits';
import type { Report } from './report';
import { tpexDelistingsReport, twseDelistingsReport } from './securities/delistings';
import { listingsReport } from './securities/listings';
import { profilesReport } from './securities/profiles';

export const REPORTS: Report<object>[] = [
  twseQuotesReport,
  tpexQuotesReport,
  emergingQuotesReport,
  twsePeReport,
  tpexPeReport,
  twseFlowsReport,
  tpexFlowsReport,
  tpexEarlyFlowsReport,
  twseTotalsReport,
  tpexTotalsReport,
  tpexBreadthReport,
  tradingDaysReport,
  holidaysReport,
  conferencesReport,
  twseExRightsReport,
  twseExRightsDetailReport,
  tpexExRightsReport,
  twseReductionsReport,
  twseReductionDetailReport,
  tpexReductionsReport,
  ...twseSplitReports,
  ...tpexSplitReports,
  listingsReport,
  profilesReport,
  twseDelistingsReport,
  tpexDelistingsReport,
  revenueReport,
  incomeReport,
  balanceSheetReport,
  cashFlowReport,
  filingsReport,
  declaredDividendsReport,
];

/** Other names under which MOPS serves the same replies. */
const ALIASES = new Map([
  ['t164sb01', filingsReport.name],
  ['t05st09sub', declaredDividendsReport.name],
]);

/** What addresses and file names add to a report's name, as in `ajax_t163sb04` or `t21sc03_0`. */
const AFFIX_PATTERN = /^(ajax|mopsfin)_|(?<=^t21sc03)_[01]$|_(l|o|r|ci|basi|bd|fh|ins|mim)$/g;

/** Looks a report up by its publisher's name for it, in either letter case. */
export function getReport(name: string): Report<object> {
  const baseName = name.trim().toLowerCase().replace(AFFIX_PATTERN, '');
  const reportName = ALIASES.get(baseName) ?? baseName;
  const report = REPORTS.find((candidate) => candidate.name.toLowerCase() === reportName);
  if (report) return report;
  const knownNames = REPORTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown report "${name}". Expected one of: ${knownNames}`);
}
