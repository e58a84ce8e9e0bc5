import type { CompanyEvent } from '../calendar';
import { NEW_STREAK_DAYS } from '../market';
import {
  type FreeStockPage,
  HEALTH_CHECK_IDS,
  INVESTORS,
  type StockSnapshot,
  type Verdicts,
} from '../stocks';
import type { StockChange } from './changes';

/** The values of a stock that are compared from one trading day to the next. */
export interface TrackedStockState {
  verdicts: Verdicts;
  healthChecks: boolean[] | null;
  latestRevenue: Omit<Extract<StockChange, { type: 'revenue' }>, 'type'> | null;
}

function getLatestRevenue(revenue: FreeStockPage['revenue']): TrackedStockState['latestRevenue'] {
  if (!revenue.isAvailable) return null;
  const latest = revenue.months[revenue.latestMonth - 1];
  if (!latest || latest.currentTwd === null) return null;
  return {
    month: `${revenue.year}-${String(latest.month).padStart(2, '0')}`,
    revenueTwd: latest.currentTwd,
    growthPct: latest.growthPct,
  };
}

export function getTrackedStockState({
  verdicts,
  healthChecks,
  revenue,
}: Pick<FreeStockPage, 'verdicts' | 'healthChecks' | 'revenue'>): TrackedStockState {
  return { verdicts, healthChecks, latestRevenue: getLatestRevenue(revenue) };
}

function listVerdictChanges(before: Verdicts, after: Verdicts): StockChange[] {
  const comparisons = [
    { type: 'valuation', before: before.valuation, after: after.valuation },
    { type: 'institutions', before: before.institutions, after: after.institutions },
    { type: 'health', before: before.health, after: after.health },
  ] as const;
  return comparisons.filter((comparison) => comparison.before !== comparison.after);
}

function listHealthCheckChanges(before: boolean[] | null, after: boolean[] | null): StockChange[] {
  if (!before || !after) return [];
  return HEALTH_CHECK_IDS.flatMap((checkId, index): StockChange[] =>
    before[index] === after[index]
      ? []
      : [{ type: 'health_check', checkId, isPassed: after[index] === true }],
  );
}

export function listStateChanges(
  before: TrackedStockState,
  after: TrackedStockState,
): StockChange[] {
  const changes = [
    ...listVerdictChanges(before.verdicts, after.verdicts),
    ...listHealthCheckChanges(before.healthChecks, after.healthChecks),
  ];
  if (after.latestRevenue && after.latestRevenue.month > (before.latestRevenue?.month ?? '')) {
    changes.push({ type: 'revenue', ...after.latestRevenue });
  }
  return changes;
}

export function listStreakChanges(streaks: StockSnapshot['streaks']): StockChange[] {
  if (!streaks) return [];
  return INVESTORS.flatMap((investor): StockChange[] => {
    const { direction, dayCount, netShares, isLowerBound } = streaks[investor];
    return direction && dayCount === NEW_STREAK_DAYS && !isLowerBound
      ? [{ type: 'streak', investor, direction, netShares }]
      : [];
  });
}

export function toEventChange(event: CompanyEvent): StockChange {
  return event.type === 'conference'
    ? { type: 'conference', eventDate: event.date, time: event.time }
    : { type: 'ex_dividend', eventDate: event.date, cashPerShare: event.cashPerShare };
}
