import type { StockPage } from '@sanwen/core';

/** In page order. Each is also the name of the section's field in `StockPage`. */
export const SECTION_IDS = [
  'price',
  'valuation',
  'institutions',
  'health',
  'revenue',
  'priceMap',
  'tenYear',
  'yearlyReturns',
  'technicals',
  'peers',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

/** A section's card is rendered only when the section is available and unlocked. */
export interface SectionProps<Id extends SectionId> {
  page: StockPage;
  section: Extract<StockPage[Id], { isAvailable: true }>;
  title: string;
}
