import type { IsoDate, ShareEvent } from '@sanwen/core';
import type { MarketModel, TradingDay } from '../marketModel';
import { getItem } from '../numbers';
import type { SecurityProfile } from '../profiles/profile';
import { createRandom } from '../random';

/** One security's profile, placed on the market's calendar. */
export interface Timeline {
  model: MarketModel;
  profile: SecurityProfile;
  /** The days on which it trades. */
  days: TradingDay[];
  /** The index of the first of `days` in `model.days`. */
  firstDayIndex: number;
  firstDate: IsoDate;
  lastDate: IsoDate;
  shareEvent: ShareEvent | undefined;
  /** The factor that turns a price on `date` into one for today's share count. */
  getAdjustment(date: IsoDate): number;
  /** The log of the business's size. Both price and revenue follow it. */
  getLogTrend(yearOffset: number): number;
}

export function createTimeline(model: MarketModel, profile: SecurityProfile): Timeline {
  const { code, listedDate = '', historyDayCount = Infinity, halt } = profile;
  const firstDayIndex = Math.max(
    model.days.findIndex((day) => day.date >= listedDate),
    model.days.length - historyDayCount,
  );
  const days = model.days.slice(firstDayIndex, model.days.length - (halt?.tradingDayCount ?? 0));
  const shareEvent = profile.shareEvent && {
    code,
    exDate: getItem(model.days, -1 - profile.shareEvent.tradingDaysBeforeEnd).date,
    kind: profile.shareEvent.kind,
    factor: profile.shareEvent.factor,
  };
  return {
    model,
    profile,
    days,
    firstDayIndex,
    firstDate: getItem(days, 0).date,
    lastDate: getItem(days, -1).date,
    shareEvent,
    getAdjustment: (date) => (shareEvent && date < shareEvent.exDate ? shareEvent.factor : 1),
    getLogTrend: createTrend(profile),
  };
}

/** Steady growth plus a short and a long business cycle, larger for a volatile security. */
function createTrend(profile: SecurityProfile): (yearOffset: number) => number {
  const { code, yearlyGrowth, volatility } = profile;
  const random = createRandom(code, 'trend');
  const createCycle = (periodYears: number): ((yearOffset: number) => number) => {
    const phase = random.drawUniform(0, 1);
    return (yearOffset) => Math.sin(2 * Math.PI * (phase + yearOffset / periodYears));
  };
  const getShortCycle = createCycle(random.drawUniform(2.5, 4.5));
  const getLongCycle = createCycle(random.drawUniform(7, 13));
  return (yearOffset) =>
    yearlyGrowth * yearOffset +
    volatility * (6 * getShortCycle(yearOffset) + 12 * getLongCycle(yearOffset));
}
