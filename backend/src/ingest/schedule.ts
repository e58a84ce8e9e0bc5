import { addDays, getTaipeiDate, getTaipeiInstant, type IsoDate } from '@sanwen/core';

const FIRST_RUN_HOUR = 18;
const FINAL_RUN_HOUR = 21;

/** In Asia/Taipei. */
export const NIGHTLY_CRON = `0 ${FIRST_RUN_HOUR},${FINAL_RUN_HOUR} * * *`;

/** By this time, the reports of `date` are due. */
export function getFirstRunTime(date: IsoDate): Date {
  return getTaipeiInstant(date, `${FIRST_RUN_HOUR}:00`);
}

/** By this time, the reports of `date` include their evening revisions. */
export function getFinalRunTime(date: IsoDate): Date {
  return getTaipeiInstant(date, `${FINAL_RUN_HOUR}:00`);
}

/** Returns the latest date whose reports are due at `now`, whether or not the market traded. */
export function getDueDate(now: Date): IsoDate {
  const today = getTaipeiDate(now);
  return now >= getFirstRunTime(today) ? today : addDays(today, -1);
}

/** Returns the latest scheduled run at or before `now`. */
export function getLatestSlot(now: Date): { scheduledAt: Date; isFinal: boolean } {
  const date = getDueDate(now);
  const isFinal = now >= getFinalRunTime(date);
  return { scheduledAt: isFinal ? getFinalRunTime(date) : getFirstRunTime(date), isFinal };
}
