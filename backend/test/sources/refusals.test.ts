import { describe, expect, test } from 'vitest';
import { REPORTS } from '../../src/sources/reports';
import { buildCsv, buildJson, ERROR_PAGES, HEADERS } from '../support/sourceReplies';
import { INCOME_CSV } from './companyFixtures';
import { TWSE_FLOW, TWSE_QUOTE } from './dailyFixtures';
import { buildTableReply, parseReply, splitRows } from './fixtures';

const QUOTES = buildTableReply(HEADERS.twseQuotes, TWSE_QUOTE);
const FLOWS = buildTableReply(HEADERS.twseFlows, TWSE_FLOW);

describe.each([
  [ERROR_PAGES.blocked, 'blocked'],
  [ERROR_PAGES.throttled, 'throttled'],
  ['Unreachable Server', 'unavailable'],
  ['', 'truncated'],
  ['<html><body>系統維護中</body></html>', 'changed_format'],
])('the reply "%s"', (reply, failure) => {
  test(`is refused as ${failure} by every parser`, () => {
    for (const { name } of REPORTS)
      expect(() => parseReply(name, reply), name).toThrow(`${failure}:`);
  });
});

test.each([
  ['a closed day', 'T86', ERROR_PAGES.noExchangeData, 'not_published'],
  ['a table without rows', 'dailyQuotes', buildTableReply(HEADERS.tpexQuotes), 'not_published'],
  ['a header-only CSV', 't21sc03', buildCsv(HEADERS.revenue, []), 'not_published'],
  ['a quarter that nobody has filed', 't163sb04', ERROR_PAGES.noMopsData, 'not_published'],
  ['a future date', 'FMTQIK', buildJson({ stat: '查詢日期大於今日' }), 'out_of_range'],
  ['a renamed column', 'MI_INDEX', QUOTES.replace('收盤價', '收市價'), 'changed_format'],
  [
    'a renamed revenue column',
    't163sb04',
    INCOME_CSV.replace('營業收入', '營收'),
    'changed_format',
  ],
  ['a price that is no number', 'MI_INDEX', QUOTES.replace('1,020.00', '1e3'), 'changed_format'],
  ['reordered investors', 'T86', FLOWS.replaceAll('投信', '自營商'), 'changed_format'],
  ['a close above the high', 'MI_INDEX', QUOTES.replace('1,020.00', '2,020.00'), 'invalid_rows'],
  ['a row with a cell missing', 'MI_INDEX', QUOTES.replace('"9",', ''), 'invalid_rows'],
  ['nets that miss the total', 'T86', FLOWS.replace('6,720', '6,721'), 'invalid_rows'],
  [
    'a title of another day',
    'T86',
    FLOWS.replace('{', '{"title":"106年12月18日",'),
    'wrong_period',
  ],
  [
    'rows of two quarters',
    't163sb20',
    buildCsv(HEADERS.cashFlow, splitRows('114|1|1111|5', '114|2|2222|5')),
    'wrong_period',
  ],
])('%s is refused', (_description, report, reply, failure) => {
  expect(() => parseReply(report, reply)).toThrow(`${failure}:`);
});
