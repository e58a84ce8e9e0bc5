/** What all simulated securities share: the calendar and the moves of market and industries. */
import { addDays, DAY_MS, type Holiday, type IsoDate } from '@sanwen/core';
import { getItem } from './numbers';
import { createRandom } from './random';
import { createTradingCalendar } from './tradingCalendar';

const YEAR_MS = 365.25 * DAY_MS;
const TEN_PERCENT_LIMIT_START = '2015-06-01';
const DAILY_VOLATILITY = 0.0095;
const DAILY_PERSISTENCE = 0.98;

/** Approximate turning points of the TAIEX, so that long charts have the familiar shape. */
const INDEX_ANCHORS = Object.entries({
  '2003-01': 4800,
  '2005-01': 6100,
  '2007-10': 9700,
  '2008-05': 9000,
  '2008-12': 4300,
  '2010-01': 8200,
  '2011-02': 9000,
  '2012-01': 7000,
  '2015-05': 9800,
  '2016-01': 7800,
  '2018-06': 11100,
  '2019-01': 9600,
  '2020-01': 12000,
  '2020-04': 9500,
  '2021-05': 17000,
  '2022-01': 18300,
  '2022-11': 13000,
  '2024-07': 23800,
  '2025-02': 23300,
  '2025-05': 20000,
  '2026-01': 29000,
  '2026-08': 45000,
}).map(([month, level]) => ({ time: Date.parse(`${month}-01`), logLevel: Math.log(level) }));

export interface TradingDay {
  date: IsoDate;
  /** Years since the end date: zero or negative. */
  yearOffset: number;
  /** The log of the market's level, relative to its long-run trend. */
  marketCycle: number;
  /** The largest move from the reference price, as a fraction. */
  priceLimit: number;
}

export interface MarketModel {
  endDate: IsoDate;
  endIndexLevel: number;
  /** Ascending, through `endDate`. */
  days: TradingDay[];
  holidays: Holiday[];
  getYearOffset(date: IsoDate): number;
  /** `marketCycle` without daily noise, for any date. */
  getEconomicCycle(date: IsoDate): number;
  /** One standard normal value for each of `days`. */
  getIndustryShocks(industry: string): number[];
  /** Returns `date` if the market is open then, and otherwise the next trading date. */
  findTradingDate(date: IsoDate): IsoDate;
}

export function createMarketModel(endDate: IsoDate): MarketModel {
  const { tradingDates, holidays } = createTradingCalendar(endDate);
  const tradingDateSet = new Set(tradingDates);
  const getYearOffset = memoize((date) => (Date.parse(date) - Date.parse(endDate)) / YEAR_MS);

  const firstDate = getItem(tradingDates, 0);
  const endLogLevel = interpolateLogLevel(endDate);
  const yearlyGrowth = (interpolateLogLevel(firstDate) - endLogLevel) / getYearOffset(firstDate);
  const getEconomicCycle = memoize(
    (date) => interpolateLogLevel(date) - endLogLevel - yearlyGrowth * getYearOffset(date),
  );

  const random = createRandom('market');
  let noise = 0;
  const days = tradingDates
    .filter((date) => date <= endDate)
    .map((date): TradingDay => {
      noise = random.drawNormal(DAILY_PERSISTENCE * noise, DAILY_VOLATILITY);
      return {
        date,
        yearOffset: getYearOffset(date),
        marketCycle: getEconomicCycle(date) + noise,
        priceLimit: date < TEN_PERCENT_LIMIT_START ? 0.07 : 0.1,
      };
    });

  const findTradingDate = (date: IsoDate): IsoDate =>
    tradingDateSet.has(date) ? date : findTradingDate(addDays(date, 1));

  return {
    endDate,
    endIndexLevel: Math.exp(endLogLevel + noise),
    days,
    holidays,
    getYearOffset,
    getEconomicCycle,
    findTradingDate,
    getIndustryShocks: memoize((industry) => {
      const industryRandom = createRandom('industry', industry);
      return days.map(() => industryRandom.drawNormal());
    }),
  };
}

function interpolateLogLevel(date: IsoDate): number {
  const time = Date.parse(date);
  const nextIndex = INDEX_ANCHORS.findIndex((anchor) => anchor.time > time);
  if (nextIndex === -1) return getItem(INDEX_ANCHORS, -1).logLevel;
  const previous = getItem(INDEX_ANCHORS, nextIndex - 1);
  const next = getItem(INDEX_ANCHORS, nextIndex);
  const fraction = (time - previous.time) / (next.time - previous.time);
  return previous.logLevel + fraction * (next.logLevel - previous.logLevel);
}

function memoize<Value>(computeValue: (key: string) => Value): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
