import {
  buildCsv,
  buildFact,
  buildFiling,
  buildHtmlPage,
  buildHtmlTable,
  HEADERS,
} from '../support/sourceReplies';
import { type Fixture, splitRows } from './fixtures';

const YEAR_TO_DATE = 'From20250101To20250630';

export const INCOME_CSV = buildCsv(
  HEADERS.income,
  splitRows('114|2|1111|900.00|500.00|400.00|200.00|-19.00|-15.00|--|-0.30'),
);

export const COMPANY_FIXTURES: Fixture[] = [
  {
    report: 't21sc03',
    behavior: 'reads the CSV despite quotes and line breaks in remarks',
    reply: `\uFEFF${buildCsv(HEADERS.revenue, splitRows('114/04/20|114/3|1111|甲|5000|1|12" 晶圓\n出貨', '114/04/20|114/3|2222|乙-KY|-70|1|-', '114/04/20|114/3|3333|丙||1|-'))}`,
    expectedRows: [
      { code: '1111', month: '2025-03', revenueThousandTwd: 5000 },
      { code: '2222', revenueThousandTwd: -70 },
    ],
  },
  {
    report: 't21sc03',
    behavior: 'takes the month of the HTML form from its title',
    reply: buildHtmlPage(
      '<b>上櫃公司113年12月份營業收入</b>',
      buildHtmlTable('公司<br>代號 當月營收', splitRows('1111|   5,000', '合計|5,000')),
    ),
    expectedRows: [{ code: '1111', month: '2024-12', revenueThousandTwd: 5000 }],
  },
  {
    report: 't163sb04',
    behavior: 'reads the general layout',
    reply: INCOME_CSV,
    expectedRows: [
      {
        code: '1111',
        period: '2025Q2',
        revenueYtd: 900,
        grossProfitYtd: 400,
        operatingIncomeYtd: 200,
        pretaxIncomeYtd: -19,
        netIncomeYtd: -15,
        netIncomeParentYtd: null,
        epsYtd: -0.3,
      },
    ],
  },
  {
    report: 't163sb04',
    behavior: "reads a page's bank and insurer tables by their own headers",
    reply: buildHtmlPage(
      buildHtmlTable(
        '公司代號 繼續營業單位稅前淨利（淨損） 本期稅後淨利（淨損） 淨利（損）歸屬於母公司業主 基本每股盈餘（元）',
        splitRows('2811|1,200|1,000|990|0.5'),
      ),
      buildHtmlTable(
        '公司代號 營業利益（損失） 繼續營業單位稅前純益（純損） 本期淨利（淨損） 淨利（損）歸屬於母公司業主 基本每股盈餘',
        splitRows('2822|80|70|60|--|2'),
      ),
    ),
    expectedRows: [
      {
        code: '2811',
        period: null,
        grossProfitYtd: null,
        pretaxIncomeYtd: 1200,
        netIncomeParentYtd: 990,
      },
      { code: '2822', revenueYtd: null, pretaxIncomeYtd: 70, netIncomeYtd: 60, epsYtd: 2 },
    ],
  },
  {
    report: 't163sb05',
    behavior: 'reads a bank, which has no current items',
    reply: buildCsv(
      '年度 季別 公司代號 資產總額 負債總額 權益總額 每股參考淨值',
      splitRows('114|2|2811|900|820|80|16.5'),
    ),
    expectedRows: [
      {
        totalAssets: 900,
        totalLiabilities: 820,
        totalEquity: 80,
        currentAssets: null,
        bookValuePerShare: 16.5,
      },
    ],
  },
  {
    report: 't163sb20',
    behavior: 'reads operating cash flow',
    reply: buildCsv(HEADERS.cashFlow, splitRows('114|4|1111|-330.00')),
    expectedRows: [{ period: '2025Q4', operatingCashFlowYtd: -330 }],
  },
  {
    report: 'tifrs',
    behavior: 'chooses the year-to-date finance costs',
    reply: buildFiling(
      '1111',
      '2025Q2',
      buildFact('AdjustmentsForInterestExpense', YEAR_TO_DATE, 1),
      buildFact('FinanceCosts', 'From20250401To20250630', 2),
      buildFact('FinanceCosts', 'From20240101To20240630', 3),
      buildFact('FinanceCosts', YEAR_TO_DATE, '4,400'),
    ),
    expectedRows: [{ code: '1111', period: '2025Q2', interestExpenseYtd: 4400 }],
  },
  {
    report: 'tifrs',
    behavior: "falls back to the cash flow's interest, with its scale and sign",
    reply: buildFiling(
      '1111',
      '2025Q2',
      buildFact('AdjustmentsForInterestExpense', YEAR_TO_DATE, 7, 'scale="6" sign="-"'),
    ),
    expectedRows: [{ interestExpenseYtd: -7000 }],
  },
  {
    report: 'tifrs',
    behavior: 'reads unreported interest as null, not zero',
    reply: buildFiling('1111', '2025Q2'),
    expectedRows: [{ interestExpenseYtd: null }],
  },
  {
    report: 't05st09',
    behavior: 'sums the cash of resolved dividends into their payment year',
    reply: `"說明"\r\n${buildCsv(HEADERS.declaredDividends, splitRows('1111 - 甲|股東會確認|113年 下半年|0.1|0.2|5|多餘的"', '1111 - 甲|董事會決議|113年 上半年|1|0.0|0.0|', '2222 - 乙|董事會擬議|113年 年度|9|0|0|'))}`,
    expectedRows: [
      { code: '1111', year: 2025, cashPerShare: 0.3 },
      { code: '1111', year: 2024, cashPerShare: 1 },
    ],
  },
  {
    report: 't100sb02_1',
    behavior: 'reads single days and ranges',
    reply: buildHtmlPage(
      buildHtmlTable(
        HEADERS.conferences,
        splitRows('1111|甲|114/03/05|9:30', '1111|甲|114/03/31 至 114/04/02|'),
      ),
    ),
    expectedRows: [
      { code: '1111', date: '2025-03-05', endDate: '2025-03-05', time: '09:30' },
      { date: '2025-03-31', endDate: '2025-04-02', time: null },
    ],
  },
];
