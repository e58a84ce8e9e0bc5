import type { Security } from '../history';
import { FUND_KINDS } from './marketContext';
import type { AbsentSection, SectionAbsenceReason } from './schemas/section';

export function createAbsentSection(reason: SectionAbsenceReason): AbsentSection {
  return { isAvailable: false, reason };
}

/** Returns why a security of `kind` has no company figures, given that history holds none. */
export function explainMissingCompanyData({ kind }: Pick<Security, 'kind'>): AbsentSection {
  if (FUND_KINDS.includes(kind)) return createAbsentSection('fund');
  if (kind === 'preferred_stock') return createAbsentSection('preferred_stock');
  return createAbsentSection(kind === 'tdr' ? 'depositary_receipt' : 'no_data');
}
