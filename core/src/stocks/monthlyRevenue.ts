import type { MonthlyRevenue } from '../history';
import { TWD_PER_THOUSAND } from './numbers';

/** Year × 12 + the zero-based month, so that consecutive months are consecutive integers. */
export type MonthIndex = number;

/** Revenue in TWD, in ascending month order. */
export type RevenueByMonth = Map<MonthIndex, number>;

export function toMonthIndex(month: string): MonthIndex {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function formatMonthIndex(month: MonthIndex): string {
  return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`;
}

export function indexRevenue(revenue: MonthlyRevenue[]): RevenueByMonth {
  return new Map(
    revenue.map((row) => [toMonthIndex(row.month), row.revenueThousandTwd * TWD_PER_THOUSAND]),
  );
}

/** Sums the `monthCount` months that end with `lastMonth`; NaN if any of them is unfiled. */
export function sumRevenue(
  revenue: RevenueByMonth,
  lastMonth: MonthIndex,
  monthCount: number,
): number {
  let total = 0;
  for (let offset = 0; offset < monthCount; offset++)
    total += revenue.get(lastMonth - offset) ?? NaN;
  return total;
}
