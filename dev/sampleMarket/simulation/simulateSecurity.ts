import type { DailyPe, Dividend, Security } from '@sanwen/core';
import type { HistoryRows } from '@sanwen/backend/history/tables';
import type { MarketModel } from '../marketModel';
import { getItem } from '../numbers';
import type { SecurityProfile } from '../profiles/profile';
import { type Bar, simulateBars } from './bars';
import { type DailyClose, listPeRatios, simulateCloses } from './closes';
import { listConferences } from './conferences';
import { listDividends } from './dividends';
import { type BusinessQuarter, simulateQuarters } from './earnings';
import { listRevenue, listStatements } from './filings';
import { simulateFlows } from './flows';
import { createTimeline, type Timeline } from './timeline';

const MAX_EARNINGS_SHIFT = 1.5;
const BISECTION_STEP_COUNT = 18;

/** The tables whose size does not grow with the number of trading days. */
export const FIXED_SIZE_TABLES = [
  'securities',
  'flows',
  'revenue',
  'statements',
  'dividends',
  'shareEvents',
  'conferences',
] as const;

export type FixedSizeRows = { [Table in (typeof FIXED_SIZE_TABLES)[number]]: HistoryRows[Table][] };

export function simulateSecurity(timeline: Timeline): { bars: Bar[]; rows: FixedSizeRows } {
  const { business } = timeline.profile;
  const { quarters, dividends, closes } = simulateFundamentals(timeline);
  const bars = simulateBars(timeline, closes);
  return {
    bars,
    rows: {
      securities: [describeSecurity(timeline)],
      flows: simulateFlows(timeline, bars),
      revenue: listRevenue(timeline, quarters),
      statements: business ? listStatements(timeline, business, quarters) : [],
      dividends,
      shareEvents: timeline.shareEvent ? [timeline.shareEvent] : [],
      conferences: listConferences(timeline),
    },
  };
}

/** Repeats the seeded simulation, so the ratios match the closes of `simulateSecurity`. */
export function simulatePeRatios(model: MarketModel, profile: SecurityProfile): DailyPe[] {
  if (!profile.business || profile.market === 'emerging') return [];
  const timeline = createTimeline(model, profile);
  const { quarters, closes } = simulateFundamentals(timeline);
  return listPeRatios(timeline, quarters, closes);
}

/** Finds `pastEarningsShift` by bisection: higher past earnings put more days below today's P/E. */
export function calibrateValuation(model: MarketModel, profile: SecurityProfile): SecurityProfile {
  if (profile.targetPePercentile === undefined) return profile;
  let [lowerShift, upperShift] = [-MAX_EARNINGS_SHIFT, MAX_EARNINGS_SHIFT];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const pastEarningsShift = (lowerShift + upperShift) / 2;
    const rows = simulatePeRatios(model, { ...profile, pastEarningsShift });
    const ratios = rows.map((row) => row.pe).filter((pe) => pe !== null);
    const lastRatio = getItem(ratios, -1);
    const percentile = ratios.filter((pe) => pe < lastRatio).length / (ratios.length - 1);
    if (percentile < profile.targetPePercentile) lowerShift = pastEarningsShift;
    else upperShift = pastEarningsShift;
  }
  return { ...profile, pastEarningsShift: upperShift };
}

function simulateFundamentals(timeline: Timeline): {
  quarters: BusinessQuarter[];
  dividends: Dividend[];
  closes: DailyClose[];
} {
  const { business } = timeline.profile;
  const quarters = business ? simulateQuarters(timeline, business) : [];
  const dividends = listDividends(timeline, quarters);
  return { quarters, dividends, closes: simulateCloses(timeline, dividends) };
}

function describeSecurity({ model, profile, lastDate }: Timeline): Security {
  const { code, name, nameEn, market, kind, industry, listedDate = null, halt } = profile;
  const hasShareCount = kind === 'stock' && market !== 'emerging';
  return {
    code,
    name,
    nameEn,
    market,
    kind,
    industry,
    listedDate,
    delistedDate: halt?.isDelisted ? getItem(model.days, -halt.tradingDayCount).date : null,
    sharesOutstanding: hasShareCount ? Math.round(profile.marketCap / profile.lastClose) : null,
    sharesDate: hasShareCount ? lastDate : null,
  };
}
