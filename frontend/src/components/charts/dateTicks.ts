import { DAY_MS, type IsoDate } from '@sanwen/core';

export type DateTickUnit = 'day' | 'month' | 'year';

export interface DateTick {
  x: number;
  date: IsoDate;
  unit: DateTickUnit;
}

const PREFIX_LENGTHS: Record<DateTickUnit, number> = { year: 4, month: 7, day: 10 };
const MINIMUM_GAPS: Record<DateTickUnit, number> = { year: 44, month: 42, day: 60 };
/** Half the width of a label, which is centred on its tick. */
const EDGE_MARGIN = 20;

function chooseUnit(dates: readonly IsoDate[]): DateTickUnit {
  const dayCount = (Date.parse(dates.at(-1) ?? '') - Date.parse(dates[0] ?? '')) / DAY_MS;
  if (dayCount > 800) return 'year';
  return dayCount > 120 ? 'month' : 'day';
}

/** Picks evenly stepped starts of days, months or years whose labels cannot overlap. */
export function getDateTicks(dates: readonly IsoDate[], xPositions: readonly number[]): DateTick[] {
  const unit = chooseUnit(dates);
  const minimumGap = MINIMUM_GAPS[unit];
  const getPeriod = (date: IsoDate | undefined): string | undefined =>
    date?.slice(0, PREFIX_LENGTHS[unit]);
  const candidates = dates
    .map((date, index) => ({ x: xPositions[index] ?? 0, date, unit }))
    .filter(
      ({ x, date }, index) => x >= EDGE_MARGIN && getPeriod(date) !== getPeriod(dates[index - 1]),
    );

  const span = (candidates.at(-1)?.x ?? 0) - (candidates[0]?.x ?? 0);
  const step = span > 0 ? Math.ceil((minimumGap * (candidates.length - 1)) / span) : 1;
  // The steps pass through January, whose label shows the year.
  const januaryIndex = candidates.findIndex(({ date }) => date.slice(5, 7) === '01');
  const offset = Math.max(0, januaryIndex) % step;
  const ticks: DateTick[] = [];
  for (const candidate of candidates.filter((_, index) => index % step === offset)) {
    if (candidate.x - (ticks.at(-1)?.x ?? -Infinity) >= minimumGap * 0.8) ticks.push(candidate);
  }
  return ticks;
}
