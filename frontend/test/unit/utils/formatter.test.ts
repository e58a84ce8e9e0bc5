import { expect, test } from 'vitest';
import { FORMATTERS } from '@/utils/formatter';

const { en: english, 'zh-TW': chinese } = FORMATTERS;

test.each([
  [953, '+<1'],
  [-953, '−<1'],
  [0, '0'],
  [80_641_049, '+80,641'],
  [null, '—'],
])('formats %s shares as %s lots', (shares, expected) => {
  expect(english.formatLots(shares, { signed: true })).toBe(expected);
});

test.each([
  [24.8, '24.80'],
  [245.5, '245.5'],
  [104.65, '104.65'],
  [2410, '2,410'],
])('formats the price %s as %s', (price, expected) => {
  expect(english.formatPrice(price)).toBe(expected);
});

test.each([
  [62.497e12, 'NT$62.5T', '62.5兆'],
  [-323.1e9, '−NT$323B', '−3,231億'],
  [999_900, 'NT$1M', '100萬'],
  [950, 'NT$950', '950元'],
])('formats %s TWD as %s and %s', (amount, expectedEnglish, expectedChinese) => {
  expect([english.formatTwd(amount), chinese.formatTwd(amount)]).toEqual([
    expectedEnglish,
    expectedChinese,
  ]);
});

test('formats a date in each language', () => {
  expect([english.formatDate('2025-06-08'), chinese.formatDate('2025-06-08')]).toEqual([
    'Jun 8, 2025',
    '2025/06/08',
  ]);
});
