import { Readable } from 'node:stream';
import {
  buildCsv,
  buildFact,
  buildFiling,
  type Cell,
  HEADERS,
} from '@sanwen/backend/test/support/sourceReplies';
import { addMonths, getMonthRange } from '@sanwen/core';
import { ZipFile } from 'yazl';
import type { StandInReply, StandInRequest } from '../standInRequest';
import { formatRocDate, type SyntheticMarket } from './market';

/** Builds about `byteCount` bytes of facts that ingest does not read. */
function buildFillerRows(byteCount: number, context: string): string {
  const buildRow = (index: number): string => {
    const fact = buildFact(`OtherItem${index % 300}`, context, (index * 2_654_435_761) % 1e9);
    return `<tr><td><span class="zh">其他項目</span></td><td class="amt"><pre>${fact}</pre></td></tr>\n`;
  };
  const rowCount = Math.round(byteCount / Buffer.byteLength(buildRow(299)));
  return `<table>${Array.from({ length: rowCount }, (_, index) => buildRow(index)).join('')}</table>`;
}

/** Streams the ZIP file of every company's filing for `period`, with finance costs of 10 a quarter. */
export function streamFilingsZip(market: SyntheticMarket, period: string): Readable {
  const [year, quarter] = [period.slice(0, 4), Number(period.slice(5))];
  const endDate = getMonthRange(addMonths(`${year}-01`, 3 * quarter - 1)).to;
  const context = `From${year}0101To${endDate.replaceAll('-', '')}`;
  const facts =
    buildFillerRows(market.filingBytes, context) + buildFact('FinanceCosts', context, 10 * quarter);
  const zipFile = new ZipFile();
  for (const code of Object.values(market.codes).flat()) {
    zipFile.addReadStreamLazy(`tifrs-fr1-m1-ci-cr-${code}-${period}.html`, (callback) =>
      callback(null, Readable.from(Buffer.from(buildFiling(code, period, facts)))),
    );
  }
  zipFile.end();
  return Readable.from(zipFile.outputStream);
}

/** Every company files as soon as a period ends, with the same healthy figures. */
export function buildCompanyReply(
  market: SyntheticMarket,
  request: StandInRequest,
): StandInReply | undefined {
  const { report, period } = request;
  const codes = market.codes[request.market];
  const [rocYear, quarter] = [formatRocDate(period.slice(0, 4)), Number(period.slice(5))];
  const accumulate = (amounts: number[]): number[] => amounts.map((amount) => amount * quarter);
  const buildExports = (headers: string, cells: Cell[]): string[] => [
    buildCsv(
      headers,
      codes.map((code) => [rocYear, quarter, code, ...cells]),
    ),
  ];
  switch (report) {
    case 't21sc03':
      return buildCsv(
        HEADERS.revenue,
        codes.map((code) => ['', formatRocDate(period), code, '公司', 300, 290, '-']),
      );
    case 't163sb04':
      return buildExports(HEADERS.income, accumulate([900, 500, 400, 200, 190, 150, 150, 3]));
    case 't163sb05':
      return buildExports(HEADERS.balanceSheet, [2000, 5000, 1000, 2000, 3000, 60]);
    case 't163sb20':
      return buildExports(HEADERS.cashFlow, accumulate([170]));
    case 't05st09':
      return [
        buildCsv(
          HEADERS.declaredDividends,
          codes.map((code) => [`${code} - 公司`, '股東會確認', `${rocYear}年 年度`, 2, 0.5, 0, '']),
        ),
      ];
    case 'tifrs':
      return streamFilingsZip(market, period);
    default:
      return undefined;
  }
}
