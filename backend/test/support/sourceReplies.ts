/** The publishers' headers and envelopes, for building replies in tests and stand-ins. */
export type Cell = string | number;

export const HEADERS = {
  twseQuotes:
    '證券代號 證券名稱 成交股數 成交筆數 成交金額 開盤價 最高價 最低價 收盤價 漲跌(+/-) 漲跌價差 最後揭示買價 最後揭示買量 最後揭示賣價 最後揭示賣量 本益比',
  twseBreadth: '類型 整體市場 股票',
  tpexQuotes:
    '代號 名稱 收盤 漲跌 開盤 最高 最低 均價 成交股數 成交金額(元) 成交筆數 最後買價 最後買量(張數) 最後賣價 最後賣量(張數) 發行股數 次日參考價 次日漲停價 次日跌停價',
  emergingQuotes: '證券代號 證券名稱 日均價 前日均價 最高 最低 最後 成交量',
  pe: '證券代號 證券名稱 殖利率(%) 股利年度 本益比 股價淨值比 財報年/季',
  twseFlows:
    '證券代號 證券名稱 外陸資買進股數(不含外資自營商) 外陸資賣出股數(不含外資自營商) 外陸資買賣超股數(不含外資自營商) 外資自營商買進股數 外資自營商賣出股數 外資自營商買賣超股數 投信買進股數 投信賣出股數 投信買賣超股數 自營商買賣超股數 自營商買進股數(自行買賣) 自營商賣出股數(自行買賣) 自營商買賣超股數(自行買賣) 自營商買進股數(避險) 自營商賣出股數(避險) 自營商買賣超股數(避險) 三大法人買賣超股數',
  tpexFlows: `代號 名稱 ${'買進股數 賣出股數 買賣超股數 '.repeat(7)}三大法人買賣超股數合計`,
  totals: '單位名稱 買賣差額',
  tpexBreadth: '上漲家數 漲停家數 下跌家數 跌停家數 平盤家數',
  tradingDays: '日期 成交股數 成交金額 發行量加權股價指數',
  holidays: '日期 名稱 說明',
  twseExRights: '資料日期 股票代號 股票名稱 除權息前收盤價 除權息參考價 權值+息值 權/息 詳細資料',
  exRightsDetail: '股票代號 (每股配發現金股利)除息',
  tpexExRights: '除權息日期 代號 名稱 除權息前收盤價 除權息參考價 息值 權值+息值 權/息 現金股利',
  listings: '有價證券代號及名稱 上市日 市場別 產業別',
  twseDelistings: '終止上市日期 公司名稱 上市編號',
  revenue: '出表日期 資料年月 公司代號 公司名稱 營業收入-當月營收 營業收入-上月營收 備註',
  income:
    '年度 季別 公司代號 營業收入 營業成本 營業毛利（毛損）淨額 營業利益（損失） 稅前淨利（淨損） 本期淨利（淨損） 淨利（淨損）歸屬於母公司業主 基本每股盈餘（元）',
  balanceSheet: '年度 季別 公司代號 流動資產 資產總計 流動負債 負債總計 權益總計 每股參考淨值',
  cashFlow: '年度 季別 公司代號 營業活動之淨現金流入（流出）',
  declaredDividends:
    '公司代號名稱 決議（擬議）進度 股利所屬年(季)度 股東配發-盈餘分配之現金股利(元/股) 股東配發-資本公積發放之現金(元/股) 股東配發-盈餘轉增資配股(元/股) 備註',
  conferences: '公司代號 公司名稱 召開法人說明會日期 召開法人說明會時間',
};

/** `headers` are separated by spaces, here and below. */
export function buildTable(headers: string, data: Cell[][]) {
  return { fields: headers.split(' '), data };
}

export function buildJson(content: object) {
  return JSON.stringify({ stat: 'OK', ...content });
}

/** Like MOPS, it does not escape quotes inside cells. */
export function buildCsv(headers: string, rows: Cell[][]) {
  return [headers.split(' '), ...rows].map((cells) => `"${cells.join('","')}"\r\n`).join('');
}

export function buildHtmlTable(headers: string, rows: Cell[][]) {
  const bodyRows = rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  return `<table><tr><th>${headers.replaceAll(' ', '</th><th>')}</th></tr>${bodyRows.join('')}</table>`;
}

export function buildHtmlPage(...parts: string[]) {
  return `<html><body>${parts.join('')}</body></html>`;
}

export function buildFact(
  concept: string,
  context: string,
  amount: Cell,
  attributes = 'scale="3"',
) {
  return `<ix:nonFraction name="ifrs-full:${concept}" contextRef="${context}" ${attributes}>${amount}</ix:nonFraction>`;
}

/** Builds an inline XBRL filing for `period` (`YYYYQn`). */
export function buildFiling(code: string, period: string, ...parts: string[]) {
  const header = { CompanyID: code, Year: period.slice(0, 4), Quarter: period.slice(5) };
  const headerFacts = Object.entries(header).map(
    ([name, value]) => `<ix:nonNumeric name="tifrs-notes:${name}">${value}</ix:nonNumeric>`,
  );
  return buildHtmlPage(...headerFacts, ...parts);
}

export const ERROR_PAGES = {
  blocked: buildHtmlPage('FOR SECURITY REASONS, access is denied.'),
  throttled: buildHtmlPage('Overrun - 查詢過於頻繁'),
  missingFile: buildHtmlPage('<h4>檔案不存在</h4>'),
  noMopsData: buildHtmlPage('<h4>查詢無資料</h4>'),
  noExchangeData: JSON.stringify({ stat: '很抱歉，沒有符合條件的資料!' }),
};
