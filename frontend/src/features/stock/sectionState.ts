import type { StockPage } from '@sanwen/core';
import type { SectionId } from './sectionTypes';

/**
 * Returns section `id`, or undefined when the page omits it as a paid section. An omitted section
 * that cannot apply, such as a fund's peers, is returned as absent, so that no upgrade is offered.
 */
export function findSection(page: StockPage, id: SectionId): StockPage[SectionId] {
  if (page[id]) return page[id];
  const prerequisite = id === 'peers' ? page.valuation : page.price;
  return !prerequisite.isAvailable && prerequisite.reason !== 'no_data' ? prerequisite : undefined;
}
