import { expect, test } from 'vitest';
import * as english from '@/locales/en';
import { i18n } from '@/locales/i18n';
import * as chinese from '@/locales/zh-TW';

const ADVICE_PATTERN =
  /建議買|建議賣|推薦|目標價|合理價|便宜價|支撐|壓力|停損|停利|進場|出場|飆股|明牌|target price|resistance|undervalued|(buy|sell) signal/gi;

test('no string reads as investment advice', () => {
  expect(JSON.stringify([english, chinese]).match(ADVICE_PATTERN)).toBeNull();
});

test.each([
  [1, '1st'],
  [3, '3rd'],
  [12, '12th'],
  [82, '82nd'],
])('percentile %i reads "%s percentile"', (count, expectedOrdinal) => {
  expect(i18n.t('stock:valuation.percentile', { count, ordinal: true })).toBe(
    `${expectedOrdinal} percentile`,
  );
});
