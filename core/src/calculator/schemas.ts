import { z } from 'zod';
import { stockCodeSchema } from '../api/commonSchemas';
import { isoDateSchema } from '../dates';
import { stockHeaderSchema } from '../stocks';
import { calculatorInputsSchema } from './inputs';

export const MAX_SCENARIO_COUNT = 50;

const yearlyDividendSchema = z.object({ year: z.number(), cashPerShare: z.number() });

/** A payout without `exDate` is the declared total of its year. */
const payoutSchema = yearlyDividendSchema.extend({ exDate: isoDateSchema.nullable() });
export type DividendPayout = z.infer<typeof payoutSchema>;

/** Every `cashPerShare` is adjusted for later splits and other share-count events. */
export const dividendProfileSchema = stockHeaderSchema
  .pick({
    asOf: true,
    isSample: true,
    code: true,
    name: true,
    nameEn: true,
    market: true,
    status: true,
    close: true,
    closeDate: true,
  })
  .extend({
    /** The latest full year of payouts; null when the stock has stopped paying or never paid. */
    latest: z
      .object({
        cashPerShare: z.number(),
        payoutsPerYear: z.number(),
        payouts: z.array(payoutSchema),
        /** For a fund in its first year, `cashPerShare` is the mean payout × `payoutsPerYear`. */
        isAnnualized: z.boolean(),
        usualExMonths: z.array(z.number()),
      })
      .nullable(),
    /** Up to five completed calendar years; null when none is on record. */
    history: z
      .object({
        years: z.array(yearlyDividendSchema),
        averageCashPerShare: z.number(),
        lowest: yearlyDividendSchema,
      })
      .nullable(),
  });
export type DividendProfile = z.infer<typeof dividendProfileSchema>;

export const scenarioFieldsSchema = calculatorInputsSchema.extend({
  code: stockCodeSchema.nullable().default(null),
});
export type ScenarioFields = z.output<typeof scenarioFieldsSchema>;

export const scenarioSchema = z.object({
  id: z.uuid(),
  code: z.string().nullable(),
  targetMonthly: z.number(),
  dividendPerShare: z.number(),
  createdAt: z.iso.datetime(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export function hasSameScenarioFields(first: ScenarioFields, second: ScenarioFields): boolean {
  return (
    first.code === second.code &&
    first.targetMonthly === second.targetMonthly &&
    first.dividendPerShare === second.dividendPerShare
  );
}
