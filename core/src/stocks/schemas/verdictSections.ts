/** The sections behind the three verdicts. */
import { z } from 'zod';
import { isoDateSchema } from '../../dates';
import { HEALTH_CHECK_IDS, HEALTH_UNITS, INVESTORS } from '../thresholds';
import { availableSectionSchema, dayDeltasSchema, figureSchema } from './section';

const peGapSchema = z.object({
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  /** `not_published`: the exchange gave no P/E, usually for losses. `missing`: history has a hole. */
  kind: z.enum(['not_published', 'missing']),
});
export type PeGap = z.infer<typeof peGapSchema>;

export const valuationSectionSchema = availableSectionSchema.extend({
  pe: figureSchema,
  peDate: isoDateSchema.nullable(),
  /** Why `pePercentile` is null. The history may still be charted. */
  noPercentileReason: z.enum(['not_published', 'missing', 'no_earlier_days']).nullable(),
  /** `pePercentile` as the whole number to show; a fair one stays within 21–79. */
  displayPercentile: figureSchema,
  /** The same over the last five years. Null when history is no longer than that. */
  fiveYearDisplayPercentile: figureSchema,
  fiveYearDayCount: z.number(),
  /** Earlier days that have a P/E: the percentile's denominator. */
  dayCount: z.number(),
  /** Those with a P/E strictly below today's: its numerator. */
  lowerDayCount: figureSchema,
  /** The first day with a P/E. */
  firstDate: isoDateSchema.nullable(),
  isShortHistory: z.boolean(),
  /** What the history may claim. `incomplete` starts late or has holes. */
  coverage: z.enum(['since_2005', 'since_listing', 'incomplete']),
  /** The P/E at the 20th, 50th and 80th percentile of the earlier days. */
  bands: z.object({ cheap: z.number(), median: z.number(), expensive: z.number() }).nullable(),
  /** Thinned with extremes kept. A null value breaks the line at a gap. */
  series: z.object({ dayDeltas: dayDeltasSchema, values: z.array(figureSchema) }),
  gaps: z.array(peGapSchema),
});
export type ValuationSection = z.infer<typeof valuationSectionSchema>;

export const investorNetsSchema = z.object({
  foreign: z.number(),
  trust: z.number(),
  dealer: z.number(),
});
export type InvestorNets = z.infer<typeof investorNetsSchema>;

const flowStreakSchema = z.object({
  /** Null, with a `dayCount` of 0, when the latest net is zero. */
  direction: z.enum(['buying', 'selling']).nullable(),
  dayCount: z.number(),
  netShares: z.number(),
  /** The streak reaches a day without a report, so it is at least this long. */
  isLowerBound: z.boolean(),
});
export type FlowStreak = z.infer<typeof flowStreakSchema>;

const flowWindowSummarySchema = z.object({
  dayCount: z.number(),
  /** Below `dayCount` when the window is incomplete; its top-level `instN` is then null. */
  reportedDayCount: z.number(),
  startDate: isoDateSchema,
  /** Summed over the reported days; null without any. */
  netShares: investorNetsSchema.nullable(),
  volumeShares: figureSchema,
  netPctOfVolume: investorNetsSchema.nullable(),
  /** Shares before and after a split or capital reduction in the window differ in size. */
  spansShareEvent: z.boolean(),
});
export type FlowWindowSummary = z.infer<typeof flowWindowSummarySchema>;

export const institutionsSectionSchema = availableSectionSchema.extend({
  /** 5, 20 and 60 days. */
  windows: z.array(flowWindowSummarySchema),
  /** Net shares on the last 60 trading days; null on a day without a report. */
  daily: z.object({
    dayDeltas: dayDeltasSchema,
    foreign: z.array(figureSchema),
    trust: z.array(figureSchema),
    dealer: z.array(figureSchema),
  }),
  /** Null when the report for `asOf` is missing. */
  streaks: z.record(z.enum(INVESTORS), flowStreakSchema).nullable(),
});
export type InstitutionsSection = z.infer<typeof institutionsSectionSchema>;

const HEALTH_INPUT_NAMES = [
  'ttmNetIncome',
  'totalEquity',
  'quarterOperatingCashFlow',
  'totalLiabilities',
  'totalAssets',
  'currentAssets',
  'currentLiabilities',
  'quarterProfit',
  'ttmGrossMargin',
  'twelveMonthRevenue',
  'cashDividend',
  'ttmPretaxIncome',
  'ttmInterestExpense',
] as const;

/** `YYYYQn`, `YYYY-MM` (revenue) or `YYYY` (dividends). */
const periodSchema = z.string();

const healthInputSchema = z.object({
  name: z.enum(HEALTH_INPUT_NAMES),
  period: periodSchema,
  value: figureSchema,
  unit: z.enum(HEALTH_UNITS),
});
export type HealthInput = z.infer<typeof healthInputSchema>;

const healthStatusSchema = z.enum(['pass', 'fail', 'no_data']);
export type HealthCheckStatus = z.infer<typeof healthStatusSchema>;

/** `HEALTH_CHECK_RULES[id]` gives the comparison and the units. */
const healthCheckSchema = z.object({
  id: z.enum(HEALTH_CHECK_IDS),
  status: healthStatusSchema,
  value: figureSchema,
  threshold: z.number(),
  /** Why a check passed or failed without a value. */
  note: z.enum(['non_positive_equity', 'no_interest_expense', 'non_positive_base']).nullable(),
  /** Null when the company has filed nothing that the check reads. */
  period: periodSchema.nullable(),
  inputs: z.array(healthInputSchema),
  /** The last eight periods, ascending. */
  trend: z.object({ periods: z.array(periodSchema), values: z.array(figureSchema) }),
});
export type HealthCheck = z.infer<typeof healthCheckSchema>;

export const healthSectionSchema = availableSectionSchema.extend({
  checks: z.array(healthCheckSchema).length(HEALTH_CHECK_IDS.length),
});
