import { bisectLeft } from 'd3-array';
import { createAbsentSection, explainMissingCompanyData } from '../absence';
import { fromEpochDay, subtractMonths } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getLastValue, getValueAt, toFigure } from '../numbers';
import type { FreeStockPage } from '../schemas/page';
import type { ValuationSection } from '../schemas/verdictSections';
import type { StockHistory } from '../stockHistory';
import { RECENT_PE_YEARS, SHORT_PE_HISTORY_DAYS } from '../thresholds';
import { computePeBands, describePeHistory } from './peHistory';
import { getDisplayPercentile, type PeRank, rankPe } from './percentile';

export interface CurrentPe extends PeRank {
  /** NaN without a current P/E. */
  pe: number;
  /** The index of its row in `history.pe`; the row count without a current P/E. */
  rowIndex: number;
}

/** Returns the index of the first P/E row on or after the stock's last traded day. */
function findFirstCurrentRow({ bars, pe }: StockHistory, market: MarketContext): number {
  return bisectLeft(pe.days, getLastValue(bars.days.length > 0 ? bars.days : market.tradingDays));
}

/** Today's P/E is the latest one published on or after the stock's last traded day. */
export function rankCurrentPe(history: StockHistory, market: MarketContext): CurrentPe {
  const { pe } = history;
  let rowIndex = pe.days.length;
  for (let index = findFirstCurrentRow(history, market); index < pe.days.length; index++) {
    if (!Number.isNaN(pe.values[index])) rowIndex = index;
  }
  const value = getValueAt(pe.values, rowIndex);
  return { pe: value, rowIndex, ...rankPe(value, pe.values.subarray(0, rowIndex)) };
}

export function buildValuationSection(
  history: StockHistory,
  market: MarketContext,
  current: CurrentPe,
): FreeStockPage['valuation'] {
  const { security } = history;
  const { days, values } = history.pe;
  if (days.length === 0) {
    return security.market === 'emerging'
      ? createAbsentSection('emerging')
      : explainMissingCompanyData(security);
  }
  const hasPe = !Number.isNaN(current.pe);
  const earlierValues = values.subarray(0, current.rowIndex);
  const recentStartDay = subtractMonths(getLastValue(days), RECENT_PE_YEARS * 12);
  const recent = rankPe(current.pe, earlierValues.subarray(bisectLeft(days, recentStartDay)));
  const firstIndex = values.findIndex((value) => !Number.isNaN(value));
  return {
    isAvailable: true,
    pe: toFigure(current.pe),
    peDate: hasPe ? fromEpochDay(getValueAt(days, current.rowIndex)) : null,
    noPercentileReason: explainMissingPercentile(
      current,
      findFirstCurrentRow(history, market) < days.length,
    ),
    displayPercentile: getDisplayPercentile(current.percentile),
    fiveYearDisplayPercentile:
      recent.dayCount < current.dayCount ? getDisplayPercentile(recent.percentile) : null,
    fiveYearDayCount: recent.dayCount,
    dayCount: current.dayCount,
    lowerDayCount: hasPe ? current.lowerDayCount : null,
    firstDate: firstIndex < 0 ? null : fromEpochDay(getValueAt(days, firstIndex)),
    isShortHistory: current.dayCount < SHORT_PE_HISTORY_DAYS,
    bands: computePeBands(earlierValues, current.dayCount),
    ...describePeHistory(history.pe, security, market),
  };
}

function explainMissingPercentile(
  current: CurrentPe,
  hasCurrentRow: boolean,
): ValuationSection['noPercentileReason'] {
  if (current.percentile !== null) return null;
  if (!hasCurrentRow) return 'missing';
  return Number.isNaN(current.pe) ? 'not_published' : 'no_earlier_days';
}
