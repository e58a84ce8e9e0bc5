import { buildJson, HEADERS } from '../support/sourceReplies';
import { buildTableReply, buildTextTable, DATE, type Fixture } from './fixtures';

export const TWSE_QUOTE =
  '1111|甲 |5,000,000,000|9|9|1,010.00|1,030.00|1,005.00|1,020.00|<p>X</p>|0.00|1|1|1|1|0.00';
export const TWSE_FLOW = '1111|甲|0|0|7,000|0|0|50|0|0|-300|20|0|0|0|0|0|0|6,720';

const TWSE_FLOW_HEADERS =
  '證券代號 證券名稱 外資買進股數 外資賣出股數 外資買賣超股數 投信買進股數 投信賣出股數 投信買賣超股數 自營商買賣超股數';
const TPEX_FLOW_HEADERS =
  '代號 名稱 外資及陸資買股數 外資及陸資賣股數 外資及陸資淨買股數 投信買進股數 投信賣股數 投信淨買股數';
const DEALER_SPLIT_HEADERS = '自行買 自行賣 自行淨 避險買 避險賣 避險淨 三大法人買賣超股數';
const SIXTEEN_CELL_FLOW = '1111|甲|0|0|7,000|0|0|-300|20|0|0|5|0|0|15|6,720';
const FLOW = {
  code: '1111',
  date: DATE,
  foreignNetShares: 7000,
  trustNetShares: -300,
  dealerNetShares: 20,
};
const TOTALS = { date: DATE, foreignNetTwd: 900, trustNetTwd: -40, dealerNetTwd: 30 };

export const DAILY_FIXTURES: Fixture[] = [
  {
    report: 'MI_INDEX',
    behavior: 'reads a bar, and none for a stock with only odd-lot volume',
    reply: buildTableReply(
      HEADERS.twseQuotes,
      TWSE_QUOTE,
      '2222|乙|35|1|900|--|--|--|--| |0.00|1|1|1|1|8.00',
    ),
    expectedRows: [
      {
        code: '1111',
        name: '甲',
        date: DATE,
        open: 1010,
        high: 1030,
        low: 1005,
        close: 1020,
        volumeShares: 5e9,
        pe: null,
      },
    ],
  },
  {
    report: 'MI_INDEX',
    behavior: 'counts stocks, not warrants, in the breadth',
    reply: buildJson({
      date: '20250305',
      tables: [
        {},
        buildTextTable(
          HEADERS.twseBreadth,
          '上漲(漲停)|6,000(70)|1,001(12)',
          '下跌(跌停)|900(3)|40(1)',
          '持平|88|7',
        ),
        buildTextTable(HEADERS.twseQuotes, TWSE_QUOTE),
      ],
    }),
    expectedRows: [{ code: '1111' }, { advancers: 1001, decliners: 40, unchanged: 7 }],
  },
  {
    report: 'dailyQuotes',
    behavior: 'reads every table, without warrants or untraded stocks',
    reply: buildJson({
      stat: 'ok',
      tables: [
        [
          '00777B|債|30.5|除息 |30.1|30.6|30.0|1,200',
          '71234P|權證|1|0|1|1|1|5',
          '3333|丙| ---|---|---|---|---|0',
        ],
        ['4444|丁|0.00|-12.00 |0.00|0.00|0.00|15', '5555|戊|2.1|+0.1|2|2.2|2|800'],
      ].map((rows) => ({
        date: '114/03/05',
        ...buildTextTable('代號 名稱 收盤 漲跌 開盤 最高 最低 成交股數', ...rows),
      })),
    }),
    expectedRows: [
      {
        code: '00777B',
        date: DATE,
        open: 30.1,
        high: 30.6,
        low: 30,
        close: 30.5,
        volumeShares: 1200,
      },
      { code: '5555', close: 2.1 },
    ],
  },
  {
    report: 'des010',
    behavior: 'takes the average as the close, and skips the total row',
    reply: buildTableReply(
      HEADERS.emergingQuotes,
      '7777|己|41.27|40|42|41|42|3,300',
      '7778|庚|-|9|-|-|-|-',
      '合計||||3,300',
    ),
    expectedRows: [
      { code: '7777', open: null, high: 42, low: 41, close: 41.27, volumeShares: 3300 },
    ],
  },
  {
    report: 'BWIBBU_d',
    behavior: 'reads the 5-column layout',
    reply: buildTableReply(
      '證券代號 證券名稱 本益比 殖利率(%) 股價淨值比',
      '1111|甲|1,204.50|3|1',
      '2222|乙|-|0|1',
    ),
    expectedRows: [
      { code: '1111', date: DATE, pe: 1204.5 },
      { code: '2222', pe: null },
    ],
  },
  {
    report: 'peQryDate',
    behavior: 'reads N/A, null and 0 as no P/E',
    reply: buildTableReply('股票代號 本益比', '3333|9.5', '4444|N/A', '5555|null', '6666|0'),
    expectedRows: [{ pe: 9.5 }, { pe: null }, { pe: null }, { pe: null }],
  },
  {
    report: 'T86',
    behavior: 'reads the 12-column layout',
    reply: buildTableReply(
      `${TWSE_FLOW_HEADERS} 自營商買進股數 自營商賣出股數 三大法人買賣超股數`,
      '1111|甲|0|0|7,000|0|0|-300|20|25|5|6,720',
    ),
    expectedRows: [FLOW],
  },
  {
    report: 'T86',
    behavior: 'reads the 16-column layout',
    reply: buildTableReply(`${TWSE_FLOW_HEADERS} ${DEALER_SPLIT_HEADERS}`, SIXTEEN_CELL_FLOW),
    expectedRows: [FLOW],
  },
  {
    report: 'T86',
    behavior: 'does not add foreign dealers in the 19-column layout',
    reply: buildTableReply(HEADERS.twseFlows, TWSE_FLOW),
    expectedRows: [FLOW],
  },
  {
    report: 'T86',
    behavior: 'reads a 16-cell row under 19 headers',
    reply: buildTableReply(HEADERS.twseFlows, SIXTEEN_CELL_FLOW),
    expectedRows: [FLOW],
  },
  {
    report: 'dailyTradeHis',
    behavior: 'reads the 12-column layout',
    reply: buildTableReply(
      `${TPEX_FLOW_HEADERS} 自營商買股數 自營商賣股數 自營淨買股數 三大法人買賣超股數`,
      '1111|甲|0|0|7,000|0|0|-300|25|5|20|6,720',
    ),
    expectedRows: [FLOW],
  },
  {
    report: 'dailyTrade',
    behavior: 'reads the 16-column layout',
    reply: buildTableReply(
      `${TPEX_FLOW_HEADERS} 自營淨買股數 ${DEALER_SPLIT_HEADERS}`,
      SIXTEEN_CELL_FLOW,
    ),
    expectedRows: [FLOW],
  },
  {
    report: 'dailyTrade',
    behavior: 'reads the 24-column layout',
    reply: buildTableReply(
      HEADERS.tpexFlows,
      '1111|甲|0|0|7,000|0|0|4|0|0|7,004|0|0|-300|0|0|5|0|0|15|0|0|20|6,720',
    ),
    expectedRows: [FLOW],
  },
  {
    report: 'BFI82U',
    behavior: 'sums both dealer rows and leaves out foreign dealers',
    reply: buildTableReply(
      HEADERS.totals,
      '自營商(自行買賣)|10',
      '自營商(避險)|20',
      '投信|-40',
      '外資及陸資(不含外資自營商)|900',
      '外資自營商|3',
      '合計|890',
    ),
    expectedRows: [TOTALS],
  },
  {
    report: 'BFI82U',
    behavior: 'reads the early labels',
    reply: buildTableReply(HEADERS.totals, '自營商|30', '投信|-40', '外資|900', '合計|890'),
    expectedRows: [TOTALS],
  },
  {
    report: 'summary',
    behavior: 'does not add subtotals to their indented rows',
    reply: buildTableReply(
      '單位名稱 買賣超(元)',
      '外資及陸資合計|903',
      '\u3000外資及陸資(不含自營商)|900',
      '投信|-40',
      '自營商合計|30',
      '\u3000自營商(避險)|30',
      '三大法人合計*|890',
    ),
    expectedRows: [TOTALS],
  },
  {
    report: 'highlight',
    behavior: 'reads the breadth',
    reply: buildTableReply(HEADERS.tpexBreadth, '410|9|300|2|77'),
    expectedRows: [{ date: DATE, advancers: 410, decliners: 300, unchanged: 77 }],
  },
];
