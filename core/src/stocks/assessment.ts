import type { IsoDate } from '../dates';
import { filterFilings, truncateHistory, truncateMarket } from './asOf';
import type { Verdicts } from './header';
import { computeHealthFields, getHealthVerdict, type HealthFields } from './health/health';
import {
  alignFlows,
  computeFlowStreaks,
  type DailyFlows,
  getInstitutionsVerdict,
  sumFlowWindow,
} from './institutions/dailyFlows';
import type { MarketContext } from './marketContext';
import { buildRevenueSection } from './revenue';
import type { FreeStockPage } from './schemas/page';
import type { FlowStreak } from './schemas/verdictSections';
import type { StockHistory } from './stockHistory';
import { FLOW_VERDICT_DAYS, type Investor } from './thresholds';
import { getValuationVerdict } from './valuation/percentile';
import { type CurrentPe, rankCurrentPe } from './valuation/valuation';

/** The three verdicts and the figures that decide them, without any price chart. */
export interface StockAssessment extends HealthFields {
  verdicts: Verdicts;
  pePercentile: number | null;
  currentPe: CurrentPe;
  revenue: FreeStockPage['revenue'];
  /** Null when the institutional report does not apply to the security. */
  dailyFlows: DailyFlows | null;
  streaks: Record<Investor, FlowStreak> | null;
}

export function assessStock(history: StockHistory, market: MarketContext): StockAssessment {
  const currentPe = rankCurrentPe(history, market);
  const dailyFlows = alignFlows(history, market);
  const healthFields = computeHealthFields(history, market.asOf);
  return {
    ...healthFields,
    verdicts: {
      valuation: getValuationVerdict(currentPe.percentile),
      institutions: getInstitutionsVerdict(sumFlowWindow(dailyFlows, FLOW_VERDICT_DAYS)),
      health: getHealthVerdict(healthFields),
    },
    pePercentile: currentPe.percentile,
    currentPe,
    revenue: buildRevenueSection(history),
    dailyFlows,
    streaks: computeFlowStreaks(dailyFlows),
  };
}

/**
 * Assesses the stock on the earlier trading day `date`, for comparison with `market.asOf`.
 * A filing counts as new on its deadline, so that consecutive comparisons report it only once.
 */
export function assessStockAsOf(
  history: StockHistory,
  market: MarketContext,
  date: IsoDate,
): StockAssessment {
  const earlierHistory = filterFilings(
    truncateHistory(history, date),
    ({ deadline }) => deadline <= date || deadline > market.asOf,
  );
  return assessStock(earlierHistory, truncateMarket(market, date));
}
