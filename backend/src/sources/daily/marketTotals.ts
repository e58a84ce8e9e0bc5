import type { IsoDate } from '@sanwen/core';
import { readDailyTable } from '../formats/json';
import { normalizeLabel } from '../formats/table';
import type { ParsedReply, Report } from '../report';
import { buildExchangeRequest } from '../requests';
import { SourceError } from '../sourceError';
import { assertNetsReconcile } from './flows';

export interface Breadth {
  date: IsoDate;
  advancers: number;
  decliners: number;
  unchanged: number;
}

export interface InstitutionTotals {
  date: IsoDate;
  foreignNetTwd: number;
  trustNetTwd: number;
  dealerNetTwd: number;
}

/** No screen shows older totals, and the first dates of TPEx's two reports are unknown. */
const FIRST_TOTALS_DATE = '2020-01-01';

/** Foreign dealers are counted among dealers, so labels that exclude them come first. */
const FOREIGN_LABELS = [
  '外資及陸資(不含外資自營商)',
  '外資及陸資(不含自營商)',
  '外資及陸資',
  '外資及陸資合計',
  '外資',
];
const TOTAL_LABELS = ['合計', '三大法人合計*', '三大法人合計'];

function parseInstitutionTotals(body: Buffer): ParsedReply<InstitutionTotals> {
  const { date, rows } = readDailyTable(body, '單位名稱');
  const netByLabel = new Map(
    rows.map((row) => [
      normalizeLabel(row.getText('單位名稱')),
      row.findInteger(['買賣差額', '買賣超(元)']),
    ]),
  );
  const findNet = (labels: string[]): number | undefined =>
    labels.map((label) => netByLabel.get(label)).find((net) => typeof net === 'number');
  const getNet = (labels: string[]): number => {
    const net = findNet(labels);
    if (net === undefined) throw new SourceError('changed_format', `no row is labelled ${labels}`);
    return net;
  };
  const foreignNetTwd = getNet(FOREIGN_LABELS);
  const trustNetTwd = getNet(['投信']);
  const dealerNetTwd =
    findNet(['自營商合計', '自營商']) ?? getNet(['自營商(自行買賣)']) + getNet(['自營商(避險)']);
  assertNetsReconcile(date, [foreignNetTwd, trustNetTwd, dealerNetTwd], getNet(TOTAL_LABELS));
  return { period: date, rows: [{ date, foreignNetTwd, trustNetTwd, dealerNetTwd }] };
}

export const twseTotalsReport: Report<InstitutionTotals> = {
  name: 'BFI82U',
  firstPeriod: FIRST_TOTALS_DATE,
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'fund/BFI82U', { dayDate: period }, { type: 'day' }),
  parseReply: parseInstitutionTotals,
};

export const tpexTotalsReport: Report<InstitutionTotals> = {
  name: 'summary',
  firstPeriod: FIRST_TOTALS_DATE,
  buildRequest: ({ period }) =>
    buildExchangeRequest('tpex', 'insti/summary', { date: period }, { type: 'Daily' }),
  parseReply: parseInstitutionTotals,
};

export const tpexBreadthReport: Report<Breadth> = {
  name: 'highlight',
  firstPeriod: FIRST_TOTALS_DATE,
  buildRequest: ({ period }) =>
    buildExchangeRequest('tpex', 'afterTrading/highlight', { date: period }),
  parseReply(body) {
    const { date, rows } = readDailyTable(body, '上漲家數');
    const breadth = {
      date,
      advancers: rows[0].getCount('上漲家數'),
      decliners: rows[0].getCount('下跌家數'),
      unchanged: rows[0].getCount('平盤家數'),
    };
    return { period: date, rows: [breadth] };
  },
};
