import { createAbsentSection } from './absence';
import { assessStock, type StockAssessment } from './assessment';
import { fromEpochDay } from './epochDays';
import type { StockHeader } from './header';
import { sumFlowWindow } from './institutions/dailyFlows';
import { buildInstitutionsSection } from './institutions/institutions';
import type { MarketContext } from './marketContext';
import { computeChangePct, getLastValue, toFigure } from './numbers';
import {
  adjustBars,
  type AdjustedDividend,
  adjustDividends,
  computeMarketCap,
  computeReferencePrice,
  listEffectiveEvents,
} from './prices/adjustment';
import { findUnexplainedJumps } from './prices/jumps';
import { buildPriceSection } from './prices/priceChart';
import { computePriceMapFields } from './prices/priceMap';
import { computeTechnicalFields } from './prices/technicals';
import { computeTenYearFields } from './prices/tenYear';
import { findTradingRange } from './prices/tradingRange';
import { buildYearlyReturnsSection } from './prices/yearlyReturns';
import type { FreeStockPage, TechnicalFields } from './schemas/page';
import type { InvestorNets } from './schemas/verdictSections';
import { getTradingStatus } from './status';
import type { BarColumns, StockHistory } from './stockHistory';
import { TEN_YEAR_TRADING_DAYS } from './thresholds';
import { buildValuationSection } from './valuation/valuation';

/** Everything that is computed from one security's history. */
export interface StockSnapshot extends Pick<StockAssessment, 'dailyFlows' | 'streaks'> {
  header: StockHeader;
  page: FreeStockPage;
  technicalFields: TechnicalFields;
  /** In TWD. */
  marketCap: number | null;
  pe: number | null;
  roePct: number | null;
  adjustedBars: BarColumns;
  adjustedDividends: AdjustedDividend[];
  /** Net shares by window length. Null when the window is incomplete or does not apply. */
  flowWindows: Record<1 | 5 | 20 | 60, InvestorNets | null>;
}

/** `history` must hold nothing later than `market.asOf`; see `truncateHistory`. */
export function computeSnapshot(history: StockHistory, market: MarketContext): StockSnapshot {
  const assessment = assessStock(history, market);
  const { currentPe, dailyFlows, health } = assessment;
  const header = buildHeader(history, market, assessment);
  const bars = adjustBars(history);
  const dividends = adjustDividends(history);
  const jumps = findUnexplainedJumps(history, market);
  const tenYearRange = findTradingRange(bars, market, TEN_YEAR_TRADING_DAYS);

  const page: FreeStockPage = {
    ...header,
    marketCap: computeMarketCap(history),
    pePercentile: assessment.pePercentile,
    healthChecks: assessment.healthChecks,
    inst5: sumFlowWindow(dailyFlows, 5),
    inst20: sumFlowWindow(dailyFlows, 20),
    inst60: sumFlowWindow(dailyFlows, 60),
    ...computeTenYearFields(bars, tenYearRange, jumps),
    ...computePriceMapFields(bars, market, jumps),
    price:
      bars.days.length === 0
        ? createAbsentSection('no_prices')
        : buildPriceSection({ bars, events: listEffectiveEvents(history), jumps, tenYearRange }),
    valuation: buildValuationSection(history, market, currentPe),
    institutions: buildInstitutionsSection(history, market, dailyFlows),
    health,
    revenue: assessment.revenue,
    yearlyReturns: buildYearlyReturnsSection({
      security: history.security,
      market,
      bars,
      dividends,
      jumps,
    }),
  };
  const roeCheck = health.isAvailable
    ? health.checks.find((check) => check.id === 'roe')
    : undefined;
  return {
    header,
    page,
    technicalFields: computeTechnicalFields(bars, jumps),
    marketCap: page.marketCap,
    pe: toFigure(currentPe.pe),
    roePct: roeCheck?.value ?? null,
    adjustedBars: bars,
    adjustedDividends: dividends,
    dailyFlows,
    flowWindows: {
      1: sumFlowWindow(dailyFlows, 1),
      5: page.inst5,
      20: page.inst20,
      60: page.inst60,
    },
    streaks: assessment.streaks,
  };
}

function buildHeader(
  history: StockHistory,
  market: MarketContext,
  assessment: StockAssessment,
): StockHeader {
  const { security, bars } = history;
  const close = getLastValue(bars.closes);
  const referencePrice = computeReferencePrice(history, bars.days.length - 1);
  return {
    asOf: market.asOf,
    isSample: market.isSample,
    code: security.code,
    name: security.name,
    nameEn: security.nameEn,
    market: security.market,
    kind: security.kind,
    industry: security.industry,
    status: getTradingStatus(history, market),
    close: toFigure(close),
    closeDate: bars.days.length === 0 ? null : fromEpochDay(getLastValue(bars.days)),
    change: toFigure(close - referencePrice),
    changePct: toFigure(computeChangePct(close, referencePrice)),
    verdicts: assessment.verdicts,
    healthPassed: assessment.healthPassed,
    healthCaveat: assessment.healthCaveat,
  };
}
