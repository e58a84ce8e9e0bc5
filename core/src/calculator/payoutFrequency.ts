import { least, rollups } from 'd3-array';
import type { IsoDate } from '../dates';
import { toEpochDay } from '../stocks';

/** Payouts per year. */
const PAYOUT_FREQUENCIES = [1, 2, 4, 6, 12] as const;
type PayoutFrequency = (typeof PAYOUT_FREQUENCIES)[number];

const DAYS_PER_YEAR = 365;
/** Counted back from the latest ex-date, this covers three annual payouts. */
const USUAL_MONTHS_WINDOW_DAYS = 2.75 * DAYS_PER_YEAR;

/**
 * Returns the frequency n for which the latest n intervals between the ascending `exDates` come
 * closest to one year. Counting the payouts of the last 365 days would double an annual dividend
 * whenever its ex-date moves earlier.
 */
export function detectPayoutFrequency(exDates: readonly IsoDate[]): PayoutFrequency {
  if (exDates.length < 2) return 1;
  const days = exDates.map(toEpochDay);

  function getDeviationFromYear(frequency: PayoutFrequency): number {
    const recentDays = days.slice(-frequency - 1);
    const meanInterval =
      (Math.max(...recentDays) - Math.min(...recentDays)) / (recentDays.length - 1);
    return Math.abs(meanInterval * frequency - DAYS_PER_YEAR);
  }

  return least(PAYOUT_FREQUENCIES, getDeviationFromYear) ?? 1;
}

/** Returns up to `monthCount` months (1–12) that recur most in recent years; the later wins a tie. */
export function findUsualExMonths(exDates: readonly IsoDate[], monthCount: number): number[] {
  const earliestDay = Math.max(...exDates.map(toEpochDay)) - USUAL_MONTHS_WINDOW_DAYS;
  const latestFirst = exDates.filter((date) => toEpochDay(date) >= earliestDay).reverse();
  const countsByMonth = rollups(
    latestFirst,
    (dates) => dates.length,
    (date) => Number(date.slice(5, 7)),
  );
  return countsByMonth
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, monthCount)
    .map(([month]) => month)
    .sort((first, second) => first - second);
}
