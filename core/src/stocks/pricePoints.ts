import type { IsoDate } from '../dates';
import { decodeDayDeltas, type EpochDay, toEpochDay } from './epochDays';
import type { PriceSection } from './schemas/priceSections';

export interface PricePoints {
  days: EpochDay[];
  closes: number[];
  volumeShares: number[];
}

/** Returns the points from `startDate` on, out of the finest series that reaches back to it. */
export function getPricePoints({ daily, longTerm }: PriceSection, startDate: IsoDate): PricePoints {
  const startDay = toEpochDay(startDate);
  const [firstDailyDay = startDay] = daily.dayDeltas;
  const series = longTerm && startDay < firstDailyDay ? longTerm : daily;
  const days = decodeDayDeltas(series.dayDeltas).filter((day) => day >= startDay);
  const startIndex = series.closes.length - days.length;
  return {
    days,
    closes: series.closes.slice(startIndex),
    volumeShares: series.volumeShares.slice(startIndex),
  };
}
