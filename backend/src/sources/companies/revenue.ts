import type { MonthlyRevenue } from '@sanwen/core';
import { formatRocYear, getSinglePeriod, parseMonth } from '../formats/dates';
import { readCompanyRows } from '../formats/mopsTables';
import { requireRows, selectCoveredRows } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';
import { MOPS_MARKETS } from '../requests';

/** The HTML form states its month only in its title. */
const TITLE_MONTH_PATTERN = />[^<>]{0,20}?(\d{2,3})年(\d{1,2})月份/;

/** Requests the CSV form, which holds both domestic and foreign (KY) companies. */
export const revenueReport: Report<MonthlyRevenue> = {
  name: 't21sc03',
  firstPeriod: '2013-01',
  buildRequest({ market, period }) {
    const fileName = `t21sc03_${formatRocYear(period)}_${Number(period.slice(5))}.csv`;
    return { site: 'mops', path: `nas/t21/${MOPS_MARKETS[market]}/${fileName}` };
  },
  parseReply(body) {
    const text = decodeReply(body);
    const titleMonth = TITLE_MONTH_PATTERN.exec(text)?.slice(1).join('/') ?? '';
    const revenues = selectCoveredRows(readCompanyRows(text)).flatMap((row) => {
      const revenueThousandTwd = row.findInteger(['營業收入-當月營收', '當月營收']);
      if (revenueThousandTwd === null) return [];
      const monthText = row.table.hasColumn('資料年月') ? row.getText('資料年月') : titleMonth;
      return [{ code: row.getCode(), month: parseMonth(monthText), revenueThousandTwd }];
    });
    const period = getSinglePeriod(requireRows(revenues).map(({ month }) => month));
    return { period, rows: revenues };
  },
};
