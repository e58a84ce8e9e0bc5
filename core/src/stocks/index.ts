export { dropFilingsDueAfter, truncateHistory } from './asOf';
export { assessStockAsOf, type StockAssessment } from './assessment';
export * from './endpoints';
export * from './epochDays';
export * from './header';
export {
  computeFlowStreak,
  type DailyFlows,
  mapInvestors,
  sumFlowWindow,
} from './institutions/dailyFlows';
export * from './marketContext';
export { buildPeerGroup, buildPeersSection, type PeerSource } from './peers';
export * from './pricePoints';
export { adjustDividends, type AdjustedDividend } from './prices/adjustment';
export * from './schemas/companySections';
export * from './schemas/page';
export * from './schemas/priceSections';
export type { AbsentSection, SectionAbsenceReason } from './schemas/section';
export * from './schemas/verdictSections';
export * from './snapshot';
export * from './stockHistory';
export * from './thresholds';
export { getDisplayPercentile, getValuationVerdict } from './valuation/percentile';
