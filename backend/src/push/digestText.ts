import {
  NEW_STREAK_DAYS,
  type PushLanguage,
  STOCK_CHANGE_TYPES,
  type StockChange,
} from '@sanwen/core';
import type { PushText } from './pushSender';
import { formatMonthDay, formatMonthName } from './textFormat';

/** A lock screen shows about four lines. */
const MAX_NAMED_STOCKS = 3;

/** A change other than a verdict's move to or from null. */
export type DigestChange = StockChange & { type: string; before?: string; after?: string };

export interface ChangedStock {
  code: string;
  name: string;
  nameEn: string | null;
  /** The most important of the stock's changes on the day. */
  change: DigestChange;
}

const CHINESE_TOPIC_NAMES = { valuation: '本益比', institutions: '外資投信', health: '財務健檢' };
const CHINESE_VERDICT_NAMES = {
  cheap: '偏低',
  fair: '居中',
  expensive: '偏高',
  buying: '同買',
  selling: '同賣',
  mixed: '未同向',
  strong: '穩健',
  average: '普通',
  weak: '偏弱',
};
const CHINESE_INVESTOR_NAMES = { foreign: '外資', trust: '投信', dealer: '自營商' };

const ENGLISH_INVESTOR_NAMES = {
  foreign: 'foreign investors',
  trust: 'investment trusts',
  dealer: 'dealers',
};

function describeChangeInChinese(change: DigestChange): string {
  switch (change.type) {
    case 'valuation':
    case 'institutions':
    case 'health':
      return `${CHINESE_TOPIC_NAMES[change.type]}轉為${CHINESE_VERDICT_NAMES[change.after]}`;
    case 'health_check':
      return `有一項財務健檢轉為${change.isPassed ? '通過' : '未通過'}`;
    case 'revenue':
      return `公布 ${formatMonthName(change.month, 'zh-TW')}營收`;
    case 'ex_dividend':
      return `${formatMonthDay(change.eventDate, 'zh-TW')} 除息`;
    case 'conference':
      return `${formatMonthDay(change.eventDate, 'zh-TW')} 法說會`;
    case 'streak': {
      const side = change.direction === 'buying' ? '買' : '賣';
      return `${CHINESE_INVESTOR_NAMES[change.investor]}連 ${NEW_STREAK_DAYS} ${side}`;
    }
  }
}

function describeChangeInEnglish(change: DigestChange): string {
  switch (change.type) {
    case 'valuation':
    case 'institutions':
    case 'health':
      return `${change.type} ${change.before} → ${change.after}`;
    case 'health_check':
      return `a health check now ${change.isPassed ? 'passes' : 'fails'}`;
    case 'revenue':
      return `${formatMonthName(change.month, 'en')} revenue reported`;
    case 'ex_dividend':
      return `ex-dividend on ${formatMonthDay(change.eventDate, 'en')}`;
    case 'conference':
      return `investor conference on ${formatMonthDay(change.eventDate, 'en')}`;
    case 'streak':
      return `${ENGLISH_INVESTOR_NAMES[change.investor]} net ${change.direction} for ${NEW_STREAK_DAYS} days`;
  }
}

function composeChineseDigest(namedStocks: ChangedStock[], stockCount: number): PushText {
  const lines = namedStocks.map(
    ({ name, change }) => `${name}：${describeChangeInChinese(change)}`,
  );
  if (stockCount > MAX_NAMED_STOCKS) lines.push(`另有 ${stockCount - MAX_NAMED_STOCKS} 檔`);
  return { title: `自選股今日 ${stockCount} 檔有變化`, body: lines.join('\n') };
}

function composeEnglishDigest(namedStocks: ChangedStock[], stockCount: number): PushText {
  const lines = namedStocks.map(
    ({ name, nameEn, change }) => `${nameEn ?? name}: ${describeChangeInEnglish(change)}`,
  );
  if (stockCount > MAX_NAMED_STOCKS) lines.push(`and ${stockCount - MAX_NAMED_STOCKS} more`);
  return { title: `${stockCount} of your stocks changed today`, body: lines.join('\n') };
}

/** `stocks` are a user's changed stocks, in watchlist order. The most important changes are named. */
export function composeDigestText(stocks: ChangedStock[], language: PushLanguage): PushText {
  const composeDigest = language === 'en' ? composeEnglishDigest : composeChineseDigest;
  const getRank = (stock: ChangedStock): number => STOCK_CHANGE_TYPES.indexOf(stock.change.type);
  const rankedStocks = stocks.toSorted((left, right) => getRank(left) - getRank(right));
  return composeDigest(rankedStocks.slice(0, MAX_NAMED_STOCKS), stocks.length);
}
