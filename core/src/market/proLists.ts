import type { ProList } from './filters';
import type { MarketStock } from './marketStock';
import { sortRowsDescending } from './ordering';
import type { ProListPage, ProListRow } from './replies';

const PRO_LIST_PAGE_SIZE = 100;

type ProListValues = Pick<ProListRow, 'value' | 'secondaryValue'>;

interface ProListRule {
  /** Returns null for a stock that stays out of the list. */
  getValues(stock: MarketStock): ProListValues | null;
  /** Compared in turn, descending. The code breaks the remaining ties. */
  sortKeys: ((values: ProListValues) => number | null)[];
}

function getValuationValues({ valuation }: MarketStock): ProListValues | null {
  return valuation && { value: valuation.percentile, secondaryValue: valuation.pe };
}

const PRO_LIST_RULES: Record<ProList, ProListRule> = {
  highest_pe_percentile: { getValues: getValuationValues, sortKeys: [({ value }) => value] },
  lowest_pe_percentile: { getValues: getValuationValues, sortKeys: [({ value }) => -value] },
  most_health_checks: {
    getValues: ({ health }) => health && { value: health.passedCount, secondaryValue: health.roe },
    sortKeys: [({ value }) => value, ({ secondaryValue }) => secondaryValue],
  },
  foreign_net_buy_20d: {
    getValues({ activity }) {
      const total = activity.foreign.totals[20];
      if (!total || total.netShares <= 0) return null;
      return { value: total.netShares, secondaryValue: total.netAmount };
    },
    sortKeys: [({ value }) => value],
  },
};

/** Ranks the whole market. An empty list still has one page. */
export function buildProListPages(
  stocks: MarketStock[],
  list: ProList,
): Omit<ProListPage, 'asOf' | 'isSample' | 'editionId'>[] {
  const { getValues, sortKeys } = PRO_LIST_RULES[list];
  const candidates = stocks.flatMap((stock) => {
    const values = getValues(stock);
    return values ? [{ ...stock.quote, ...values }] : [];
  });
  const rows = sortRowsDescending(candidates, ...sortKeys).map((row, index) => ({
    rank: index + 1,
    ...row,
  }));
  const pageCount = Math.max(1, Math.ceil(rows.length / PRO_LIST_PAGE_SIZE));
  return Array.from({ length: pageCount }, (_, index) => ({
    list,
    page: index + 1,
    pageCount,
    totalCount: rows.length,
    rows: rows.slice(index * PRO_LIST_PAGE_SIZE, (index + 1) * PRO_LIST_PAGE_SIZE),
  }));
}
