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
