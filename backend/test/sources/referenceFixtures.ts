import { buildHtmlTable, buildJson, HEADERS } from '../support/sourceReplies';
import { buildTableReply, DATE, type Fixture, splitRows } from './fixtures';

const TPEX_SPLIT_REPLY = buildTableReply(
  '恢復買賣日期 證券代號 證券名稱 最後交易日之收盤價格 恢復買賣開始參考價',
  '1140305|3333|丙|80.00|20.00',
);

export const REFERENCE_FIXTURES: Fixture[] = [
  {
    report: 'FMTQIK',
    behavior: 'reads trading days with two-digit years',
    reply: buildTableReply(HEADERS.tradingDays, ' 94/03/01|9|80,000,000,000|6,100.25'),
    expectedRows: [{ date: '2005-03-01', close: 6100.25, turnoverTwd: 8e10 }],
  },
  {
    report: 'holidaySchedule',
    behavior: 'keeps settlement-only days and drops listed trading days',
    reply: buildTableReply(
      HEADERS.holidays,
      '2031-01-02|新年開始交易日|',
      '2031-01-17|春節前最後交易日|',
      '2031-01-20|市場無交易|',
    ),
    expectedRows: [{ date: '2031-01-20', name: '市場無交易' }],
  },
  {
    report: 'holidaySchedule',
    behavior: 'keeps a settlement-only day that is named as the last trading day',
    reply: buildTableReply(
      HEADERS.holidays,
      '2031-01-17|春節前最後交易日|1月20日市場無交易',
      '2031-01-20|春節前最後交易日|1月20日市場無交易',
    ),
    expectedRows: [{ date: '2031-01-20', name: '市場無交易' }],
  },
  {
    report: 'TWT49U',
    behavior: 'reads 權值+息值 as cash only when there are no rights',
    reply: buildTableReply(
      HEADERS.twseExRights,
      '114年03月05日|1111|甲|50|48|2.000000|息|1111,20250305',
      '114年03月05日|2222|乙|50|40|10|權|2222,20250305',
      '114年03月05日|3333|丙|52|40|12|權息|3333,20250305',
    ),
    expectedRows: [
      { code: '1111', exDate: DATE, kind: null, cashPerShare: 2, factor: null },
      { code: '2222', kind: 'ex_rights', cashPerShare: 0, factor: 0.8 },
      { code: '3333', kind: 'ex_rights', cashPerShare: null, factor: null, detailDate: DATE },
    ],
  },
  {
    report: 'TWT49U',
    behavior: 'needs no detail in the early layout, which has 息值',
    reply: buildTableReply(
      '資料日期 股票代號 股票名稱 除權息前收盤價 除權息參考價 權值 息值 權/息',
      '94年07月01日|3333|丙|52|40|10|2|權息',
    ),
    expectedRows: [{ exDate: '2005-07-01', cashPerShare: 2, factor: 0.8 }],
  },
  {
    report: 'TWT49UDetail',
    behavior: 'reads the cash without its unit',
    reply: buildTableReply(HEADERS.exRightsDetail, '3333  |1.25 元／股'),
    expectedRows: [{ code: '3333', cashPerShare: 1.25 }],
  },
  {
    report: 'exDailyQ',
    behavior: 'leaves the cash dividend out of the factor',
    reply: buildTableReply(
      HEADERS.tpexExRights,
      '114/03/05|3333|丙|52|40|2.0|12|除權息|2.00000000',
    ),
    expectedRows: [{ exDate: DATE, kind: 'ex_rights', cashPerShare: 2, factor: 0.8 }],
  },
  {
    report: 'TWTAUU',
    behavior: 'asks for the detail of a refund, and skips an unpriced future event',
    reply: buildTableReply(
      '恢復買賣日期 股票代號 名稱 停止買賣前收盤價格 恢復買賣參考價 除權參考價 減資原因 詳細資料',
      '114/03/05|1111|甲|8|20|--|彌補虧損|1111  ,20250220',
      '114/03/05|2222|乙|30|35|--|退還股款|2222  ,20250220',
      '114/12/01|3333|丙|-|-|--|彌補虧損|3333  ,20251120',
    ),
    expectedRows: [
      { code: '1111', kind: 'capital_reduction', factor: 2.5 },
      { code: '2222', factor: null, detailDate: '2025-02-20' },
    ],
  },
  {
    report: 'TWTAVUDetail',
    behavior: 'reads the dividend, not the refund',
    reply: buildTableReply(
      '股票代號： 每股退還股款： 原股每股配發現金股利：',
      '2222  |2.000000 元/股|0.700000 元/股',
    ),
    expectedRows: [{ code: '2222', cashPerShare: 0.7 }],
  },
  {
    report: 'revivt',
    behavior: 'prefers a positive 除權參考價',
    reply: buildTableReply(
      '恢復買賣日期 股票代號 名稱 最後交易日之收盤價格 減資恢復買賣開始日參考價格 除權參考價',
      '1140305|3333|丙|5|15|0.00',
      '1140305|4444|丁|5|15|12.50',
    ),
    expectedRows: [{ exDate: DATE, factor: 3 }, { factor: 2.5 }],
  },
  {
    report: 'TWTB8U',
    behavior: 'reads a par value change as a split',
    reply: buildTableReply(
      '恢復買賣日期 股票代號 名稱 停止買賣前收盤價格 恢復買賣參考價',
      '114/03/05|1111|甲|1,200.00|60.00',
    ),
    expectedRows: [{ kind: 'split', factor: 0.05 }],
  },
  {
    report: 'TWTCAU',
    behavior: 'takes the direction from the prices',
    reply: buildTableReply(
      '恢復買賣日期 ETF代號 名稱 分割(反分割) 停止買賣前收盤價格 恢復買賣參考價',
      '114/03/05|00111R|反1||3|18',
    ),
    expectedRows: [{ code: '00111R', kind: 'split', factor: 6 }],
  },
  ...['pvChgRslt', 'etfSplitRslt', 'etfRvsRslt'].map((report) => ({
    report,
    behavior: 'reads a split',
    reply: TPEX_SPLIT_REPLY,
    expectedRows: [{ exDate: DATE, kind: 'split', factor: 0.25 }],
  })),
  {
    report: 'C_public',
    behavior: 'reads every kind but warrants, with short industry names',
    reply: buildHtmlTable(
      HEADERS.listings,
      splitRows(
        '<B> 股票 <B>',
        '1111\u3000甲|1990/01/05|上市|水泥工業',
        '2222\u3000乙-創|2024/06/03|上市臺灣創新板|半導體業',
        '031234\u3000甲購01|2025/01/02|上市|',
        '1111B\u3000甲乙特|2020/01/02|上市|',
        '00111R\u3000反1|2020/01/02|上市|',
        '020111\u3000N|2020/01/02|上市|',
        '01111T\u3000R1|2020/01/02|上市|',
        '911111\u3000丙-DR|2020/01/02|上市|',
      ),
    ),
    expectedRows: [
      {
        code: '1111',
        name: '甲',
        market: 'TWSE',
        kind: 'stock',
        industry: '水泥',
        listedDate: '1990-01-05',
      },
      { code: '2222', market: 'TWSE', industry: '半導體' },
      { kind: 'preferred_stock', industry: '水泥' },
      ...['etf', 'etn', 'reit', 'tdr'].map((kind) => ({ kind, industry: null })),
    ],
  },
  {
    report: 't187ap03',
    behavior: 'reads the share count, not capital ÷ 10',
    reply: JSON.stringify([
      {
        出表日期: '1140305',
        公司代號: '1111',
        英文簡稱: 'ALPHA\u3000',
        實收資本額: '1000',
        已發行普通股數或TDR原股發行股數: '400',
      },
    ]),
    expectedRows: [{ code: '1111', nameEn: 'ALPHA', sharesOutstanding: 400, sharesDate: DATE }],
  },
  {
    report: 'suspendListing',
    behavior: 'reads delisting dates',
    reply: buildTableReply(HEADERS.twseDelistings, '098/04/01|甲|1111').replace('stat', 'status'),
    expectedRows: [{ code: '1111', delistedDate: '2009-04-01' }],
  },
  {
    report: 'deListed',
    behavior: 'reads a paged reply, which has no headers',
    reply: buildJson({ data: [['3333', '丙', '114-03-05', '合併']], totalCount: 1 }),
    expectedRows: [{ code: '3333', delistedDate: DATE }],
  },
];
