import { addDays, addMonths, getYear, type IsoDate, MARKETS } from '@sanwen/core';
import { revenueReport } from '../sources/companies/revenue';
import { coversPeriod } from '../sources/report';
import { getMonth, getYearEndTime } from './periods';
import { getFirstRunTime } from './schedule';
import type { Step } from './step';
import { createConferencesStep, createHolidaysStep } from './steps/calendar';
import { createDeclaredDividendsStep } from './steps/declaredDividends';
import { createRevenueStep } from './steps/revenue';
import { createDelistingsStep, createListingsStep, createProfilesStep } from './steps/securities';
import { createStatementsStep } from './steps/statements';

/** The schedules of the year of `date` and the next, once a night. */
export function planHolidaySteps(date: IsoDate): Step[] {
  const year = getYear(date);
  return [year, year + 1].map((scheduleYear) =>
    createHolidaysStep(scheduleYear, getFirstRunTime(date)),
  );
}

/** The lists that have no history, and the conferences ahead of `date`, once a night. */
export function planReferenceSteps(date: IsoDate): Step[] {
  const freshAfter = getFirstRunTime(date);
  const conferenceMonths = [getMonth(date), addMonths(getMonth(date), 1)];
  return [
    ...MARKETS.map((market) => createListingsStep(market, freshAfter)),
    ...MARKETS.map((market) => createProfilesStep(market, freshAfter)),
    createDelistingsStep('TWSE', 'latest', freshAfter),
    ...MARKETS.flatMap((market) =>
      conferenceMonths.map((month) => createConferencesStep(market, month, freshAfter)),
    ),
  ];
}

export function planTpexDelistingSteps(years: number[]): Step[] {
  return years.map((year) => createDelistingsStep('TPEx', String(year), getYearEndTime(year)));
}

export function planRevenueSteps(months: string[]): Step[] {
  return months
    .filter((month) => coversPeriod(revenueReport, month))
    .flatMap((month) => MARKETS.map((market) => createRevenueStep(market, month)));
}

/** One step for each quarter that ends with one of `months`. Statements start when revenue does. */
export function planStatementSteps(months: string[]): Step[] {
  return months
    .filter((month) => coversPeriod(revenueReport, month) && Number(month.slice(5)) % 3 === 0)
    .map(createStatementsStep);
}

/** The dividends paid in `years`, once in the week that ends on `date`. */
export function planDeclaredDividendSteps(years: number[], date: IsoDate): Step[] {
  const freshAfter = getFirstRunTime(addDays(date, -6));
  return years.flatMap((year) =>
    MARKETS.map((market) => createDeclaredDividendsStep(market, year, freshAfter)),
  );
}
