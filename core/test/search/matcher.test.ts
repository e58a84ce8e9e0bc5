import { expect, test } from 'vitest';
import { createStockMatcher, type ListedStock } from '../../src';

function createStock(code: string, name: string, nameEn: string | null = null): ListedStock {
  return { code, name, nameEn, market: 'TWSE', kind: 'stock', industry: null, isActive: true };
}

const matchStocks = createStockMatcher([
  createStock('2330', '台積電', 'TSMC'),
  createStock('2308', '台達電', 'Delta Electronics'),
  createStock('00632R', '元大台灣50反1'),
  createStock('2881A', '富邦特'),
  createStock('2881', '富邦金', 'Fubon Financial'),
  createStock('2834', '臺企銀'),
  createStock('6415', '矽力*-KY', 'Silergy'),
]);

function findCodes(text: string) {
  return matchStocks(text).map((stock) => stock.code);
}

test.each([
  ['２３３０', '2330'],
  [' 2330 ', '2330'],
  ['2,330', '2330'],
  ['tsmc', '2330'],
  ['ＴＳＭＣ', '2330'],
  ['臺積', '2330'],
  ['台企', '2834'],
  ['00632r', '00632R'],
  ['矽力ky', '6415'],
  ['fubon fin', '2881'],
  ['electronics', '2308'],
  ['台積ㄉㄧㄢˋ', '2330'],
])('"%s" finds %s', (text, expectedCode) => {
  expect(findCodes(text)).toEqual([expectedCode]);
});

test('an exact code precedes a larger prefix match', () => {
  expect(findCodes('2881')).toEqual(['2881', '2881A']);
});

test('prefix matches, largest first, precede matches inside a name', () => {
  expect(findCodes('台')).toEqual(['2330', '2308', '2834', '00632R']);
});

test.each(['', '  ', '.*', '9999', '😀'])('"%s" matches nothing', (text) => {
  expect(findCodes(text)).toEqual([]);
});

test('returns at most 20 matches', () => {
  const stocks = Array.from({ length: 30 }, (_, index) =>
    createStock(String(1100 + index), '測試'),
  );
  expect(createStockMatcher(stocks)('1')).toEqual(stocks.slice(0, 20));
});
