import { least, range, sort } from 'd3-array';
import { addDays, getYear, type IsoDate } from '../dates';
import { type AdjustedDividend, FUND_KINDS, type StockHeader } from '../stocks';
import { roundDividend, sumDecimals } from './decimals';
import { detectPayoutFrequency, findUsualExMonths } from './payoutFrequency';
import type { DividendPayout, DividendProfile } from './schemas';

const HISTORY_YEAR_COUNT = 5;
/** Fifteen months: an annual ex-date may slip by a quarter before the stock counts as not paying. */
const MAX_DAYS_SINCE_PAYOUT = 456;
/** Twelve monthly payouts span about 335 days; one from 365 days back belongs to the year before. */
const MAX_PAYOUT_SPAN_DAYS = 355;

/** An undated payout sorts first in its year. */
function getSortDate({ exDate, year }: DividendPayout): IsoDate {
  return exDate ?? `${year}-01-01`;
}

function summarizeLatestYear(
  allPayouts: DividendPayout[],
  asOf: IsoDate,
  isFund: boolean,
): DividendProfile['latest'] {
  const lastPayout = allPayouts.at(-1);
  if (!lastPayout) return null;
  const lastDate = lastPayout.exDate ?? `${lastPayout.year}-12-31`;
  if (addDays(lastDate, MAX_DAYS_SINCE_PAYOUT) < asOf) return null;

  const exDates = allPayouts.flatMap(({ exDate }) => exDate ?? []);
  const frequency = lastPayout.exDate ? detectPayoutFrequency(exDates) : 1;
  const earliestDate = addDays(getSortDate(lastPayout), -MAX_PAYOUT_SPAN_DAYS);
  const payouts = allPayouts
    .slice(-frequency)
    .filter((payout) => getSortDate(payout) >= earliestDate);
  const total = sumDecimals(payouts.map(({ cashPerShare }) => cashPerShare));
  const isAnnualized = isFund && payouts.length === allPayouts.length && payouts.length < frequency;
  const payoutsPerYear = isAnnualized ? frequency : payouts.length;
  return {
    cashPerShare: roundDividend(total.times(payoutsPerYear).div(payouts.length)),
    payoutsPerYear,
    payouts,
    isAnnualized,
    usualExMonths: findUsualExMonths(exDates, payoutsPerYear),
  };
}

/** A year from `firstYear` without a payout counts as 0. */
function summarizeCompletedYears(
  payouts: DividendPayout[],
  firstYear: number,
  asOf: IsoDate,
): DividendProfile['history'] {
  const currentYear = getYear(asOf);
  const startYear = Math.max(firstYear, currentYear - HISTORY_YEAR_COUNT);
  const years = range(startYear, currentYear).map((year) => {
    const amounts = payouts
      .filter((payout) => payout.year === year)
      .map(({ cashPerShare }) => cashPerShare);
    return { year, cashPerShare: sumDecimals(amounts).toNumber() };
  });
  const lowest = least(years, ({ cashPerShare }) => cashPerShare);
  if (!lowest) return null;
  const total = sumDecimals(years.map(({ cashPerShare }) => cashPerShare));
  return { years, averageCashPerShare: roundDividend(total.div(years.length)), lowest };
}

function getFirstFullYear(listingYear: number, firstPayoutYear: number, isFund: boolean): number {
  // A fund distributes on a fixed schedule, so a year before its first record is unknown, not 0.
  if (isFund) return Math.max(listingYear + 1, firstPayoutYear);
  return Math.min(listingYear + 1, firstPayoutYear);
}

/** `firstTradingDate` is the earliest day on which the security is known to have been listed. */
export function buildDividendProfile(
  header: StockHeader,
  dividends: readonly AdjustedDividend[],
  firstTradingDate: IsoDate,
): DividendProfile {
  const { asOf, isSample, code, name, nameEn, market, status, close, closeDate } = header;
  const identity = { asOf, isSample, code, name, nameEn, market, status, close, closeDate };
  const payouts = sort(
    dividends
      .map(({ year, exDate, adjustedCashPerShare }) => ({
        year,
        exDate,
        cashPerShare: roundDividend(adjustedCashPerShare),
      }))
      .filter((payout) => payout.cashPerShare > 0 && getSortDate(payout) <= asOf),
    getSortDate,
  );
  const [firstPayout] = payouts;
  if (!firstPayout) return { ...identity, latest: null, history: null };

  const isFund = FUND_KINDS.includes(header.kind);
  const firstYear = getFirstFullYear(getYear(firstTradingDate), firstPayout.year, isFund);
  return {
    ...identity,
    latest: summarizeLatestYear(payouts, asOf, isFund),
    history: summarizeCompletedYears(payouts, firstYear, asOf),
  };
}
