import { sum } from 'd3-array';
import { createAbsentSection } from '../absence';
import { encodeDayDeltas, type EpochDay, fromEpochDay } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getValueAt, roundFigure } from '../numbers';
import { listEffectiveEvents } from '../prices/adjustment';
import type { FreeStockPage } from '../schemas/page';
import type { FlowWindowSummary } from '../schemas/verdictSections';
import type { BarColumns, StockHistory } from '../stockHistory';
import { FLOW_CHART_DAYS, FLOW_WINDOW_DAYS } from '../thresholds';
import {
  computeFlowStreaks,
  type DailyFlows,
  getFlowAbsenceReason,
  listReportedDays,
  mapInvestors,
  sumReportedFlows,
} from './dailyFlows';

export function buildInstitutionsSection(
  history: StockHistory,
  market: MarketContext,
  daily: DailyFlows | null,
): FreeStockPage['institutions'] {
  if (!daily || listReportedDays(daily, FLOW_CHART_DAYS).length === 0) {
    return createAbsentSection(getFlowAbsenceReason(history, market) ?? 'no_data');
  }
  return {
    isAvailable: true,
    windows: FLOW_WINDOW_DAYS.map((dayCount) => summarizeWindow(history, daily, dayCount)),
    daily: {
      dayDeltas: encodeDayDeltas(daily.days.slice(-FLOW_CHART_DAYS)),
      ...mapInvestors((investor) => daily[investor].slice(-FLOW_CHART_DAYS)),
    },
    streaks: computeFlowStreaks(daily),
  };
}

function summarizeWindow(
  history: StockHistory,
  daily: DailyFlows,
  dayCount: number,
): FlowWindowSummary {
  const reportedDays = listReportedDays(daily, dayCount);
  const hasReport = reportedDays.length > 0;
  const startDate = fromEpochDay(getValueAt(daily.days.slice(-dayCount), 0));
  const netShares = sumReportedFlows(daily, dayCount);
  const volumeShares = sumVolumeOnDays(history.bars, new Set(reportedDays), dayCount);
  // Dealers also create and redeem fund units off the exchange, so a net can exceed the volume.
  const isWithinVolume = Object.values(netShares).every((net) => Math.abs(net) <= volumeShares);
  return {
    dayCount,
    reportedDayCount: reportedDays.length,
    startDate,
    netShares: hasReport ? netShares : null,
    volumeShares: hasReport && history.bars.days.length > 0 ? volumeShares : null,
    netPctOfVolume:
      volumeShares > 0 && isWithinVolume
        ? mapInvestors((investor) => roundFigure((netShares[investor] * 100) / volumeShares))
        : null,
    spansShareEvent: listEffectiveEvents(history).some(
      (event) => event.kind !== 'ex_rights' && event.exDate > startDate,
    ),
  };
}

/** Sums the published volume of those of the last `barCount` bars that fall on `days`. */
function sumVolumeOnDays(bars: BarColumns, days: Set<EpochDay>, barCount: number): number {
  const volumes = bars.volumeShares.subarray(-barCount);
  return sum(bars.days.subarray(-barCount), (day, index) => (days.has(day) ? volumes[index] : 0));
}
