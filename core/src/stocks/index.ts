export * from './endpoints';
export * from './epochDays';
export * from './header';
export * from './marketContext';
export * from './pricePoints';
export * from './schemas/companySections';
export * from './schemas/page';
export * from './schemas/priceSections';
export {
  type AbsentSection,
  SECTION_ABSENCE_REASONS,
  type SectionAbsenceReason,
} from './schemas/section';
export * from './schemas/verdictSections';
export * from './snapshot';
export * from './stockHistory';
export * from './thresholds';
export { dropFilingsDueAfter, truncateHistory } from './asOf';
export * from './assessment';
export {
  alignFlows,
  computeFlowStreak,
  type DailyFlows,
  mapInvestors,
  sumFlowWindow,
} from './institutions/dailyFlows';
export { buildPeerGroup, buildPeersSection, type PeerSource } from './peers';
export { adjustDividends, type AdjustedDividend, computeReferencePrice } from './prices/adjustment';
export { getDisplayPercentile, getValuationVerdict } from './valuation/percentile';
