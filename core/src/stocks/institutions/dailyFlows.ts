import { sum } from 'd3-array';
import type { EpochDay } from '../epochDays';
import type { Verdicts } from '../header';
import { FUND_KINDS, type MarketContext } from '../marketContext';
import { getValueAt } from '../numbers';
import type { SectionAbsenceReason } from '../schemas/section';
import type { FlowStreak, InvestorNets } from '../schemas/verdictSections';
import { getTradingStatus } from '../status';
import type { StockHistory } from '../stockHistory';
import { FLOW_HISTORY_DAYS, type Investor } from '../thresholds';

/** Net shares on each market trading day up to `asOf`; null on a day without a report. */
export interface DailyFlows extends Record<Investor, (number | null)[]> {
  days: EpochDay[];
}

/** Returns why the institutional report does not apply to the security, or null when it does. */
export function getFlowAbsenceReason(
  history: StockHistory,
  market: MarketContext,
): SectionAbsenceReason | null {
  const status = getTradingStatus(history, market);
  if (status === 'delisted') return 'delisted';
  if (history.security.market === 'emerging') return 'emerging';
  return status === 'no_prices' && history.flows.days.length === 0 ? 'no_prices' : null;
}

/** Absence from a complete report is zero; a missing report is null. */
export function alignFlows(history: StockHistory, market: MarketContext): DailyFlows | null {
  if (getFlowAbsenceReason(history, market)) return null;
  const { security, flows } = history;
  const board = market.boards[security.market];
  const firstCoveredDay = FUND_KINDS.includes(security.kind)
    ? (board.firstFundFlowDay ?? Infinity)
    : -Infinity;

  const daily: DailyFlows = { days: [], foreign: [], trust: [], dealer: [] };
  let rowIndex = 0;
  for (const day of market.tradingDays.subarray(-FLOW_HISTORY_DAYS)) {
    while (getValueAt(flows.days, rowIndex) < day) rowIndex++;
    const isListed = getValueAt(flows.days, rowIndex) === day;
    const unlistedNet = day >= firstCoveredDay && board.flowReportDays.has(day) ? 0 : null;
    daily.days.push(day);
    daily.foreign.push(isListed ? getValueAt(flows.foreign, rowIndex) : unlistedNet);
    daily.trust.push(isListed ? getValueAt(flows.trust, rowIndex) : unlistedNet);
    daily.dealer.push(isListed ? getValueAt(flows.dealer, rowIndex) : unlistedNet);
  }
  return daily;
}

export function mapInvestors<Value>(
  getValue: (investor: Investor) => Value,
): Record<Investor, Value> {
  return { foreign: getValue('foreign'), trust: getValue('trust'), dealer: getValue('dealer') };
}

/** Returns the days with a report among the last `dayCount`. */
export function listReportedDays(daily: DailyFlows, dayCount: number): EpochDay[] {
  const nets = daily.foreign.slice(-dayCount);
  return daily.days.slice(-dayCount).filter((_day, index) => nets[index] !== null);
}

export function sumReportedFlows(daily: DailyFlows, dayCount: number): InvestorNets {
  return mapInvestors((investor) => sum(daily[investor].slice(-dayCount)));
}

/** Sums the last `dayCount` trading days. Returns null unless each of them has a report. */
export function sumFlowWindow(daily: DailyFlows | null, dayCount: number): InvestorNets | null {
  if (!daily || listReportedDays(daily, dayCount).length < dayCount) return null;
  return sumReportedFlows(daily, dayCount);
}

/** Measures the run of one sign that ends on the last of `nets`. Zero or null ends a run. */
export function computeFlowStreak(nets: readonly (number | null)[]): FlowStreak {
  const sign = Math.sign(nets.at(-1) ?? 0);
  if (sign === 0) return { direction: null, dayCount: 0, netShares: 0, isLowerBound: false };
  let dayCount = 1;
  while (Math.sign(nets.at(-dayCount - 1) ?? 0) === sign) dayCount++;
  return {
    direction: sign > 0 ? 'buying' : 'selling',
    dayCount,
    netShares: sum(nets.slice(-dayCount)),
    isLowerBound: typeof nets.at(-dayCount - 1) !== 'number',
  };
}

/** Returns null when the report for the last day is missing. */
export function computeFlowStreaks(daily: DailyFlows | null): Record<Investor, FlowStreak> | null {
  if (!daily || daily.foreign.at(-1) === null) return null;
  return mapInvestors((investor) => computeFlowStreak(daily[investor]));
}

export function getInstitutionsVerdict(nets: InvestorNets | null): Verdicts['institutions'] {
  if (!nets) return null;
  if (nets.foreign > 0 && nets.trust > 0) return 'buying';
  return nets.foreign < 0 && nets.trust < 0 ? 'selling' : 'mixed';
}
