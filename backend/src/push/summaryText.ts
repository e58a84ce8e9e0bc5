import { type DailySummary, type PushLanguage } from '@sanwen/core';
import type { PushText } from './pushSender';
import { formatAmount, formatDecimal, formatMonthDay, formatSignedPercent } from './textFormat';

type SummaryFigures = Pick<DailySummary, 'asOf' | 'index' | 'breadth' | 'instTotals'>;

function composeChineseSummary({ asOf, index, breadth, instTotals }: SummaryFigures): PushText {
  const sentences = [`上漲 ${breadth.advancers} 家、下跌 ${breadth.decliners} 家。`];
  if (index) {
    const change = index.changePct === null ? '' : `（${formatSignedPercent(index.changePct)}）`;
    sentences.unshift(`加權指數收 ${formatDecimal(index.close)} 點${change}。`);
  }
  if (instTotals && instTotals.foreign !== 0) {
    const side = instTotals.foreign > 0 ? '買超' : '賣超';
    const amount = formatAmount(Math.abs(instTotals.foreign), 'zh-TW');
    sentences.push(`外資${side} ${amount}元${instTotals.isEstimate ? '（估算）' : ''}。`);
  }
  return { title: `${formatMonthDay(asOf, 'zh-TW')} 盤後摘要`, body: sentences.join('') };
}

function composeEnglishSummary({ asOf, index, breadth, instTotals }: SummaryFigures): PushText {
  const sentences = [`Advancing ${breadth.advancers}, declining ${breadth.decliners}.`];
  if (index) {
    const change = index.changePct === null ? '' : ` (${formatSignedPercent(index.changePct)})`;
    sentences.unshift(`TAIEX closed at ${formatDecimal(index.close)}${change}.`);
  }
  if (instTotals && instTotals.foreign !== 0) {
    const side = instTotals.foreign > 0 ? 'bought' : 'sold';
    const amount = formatAmount(Math.abs(instTotals.foreign), 'en');
    sentences.push(
      `Foreign investors ${side} a net NT$${amount}${instTotals.isEstimate ? ' (estimate)' : ''}.`,
    );
  }
  return { title: `Market summary, ${formatMonthDay(asOf, 'en')}`, body: sentences.join(' ') };
}

export function composeSummaryText(summary: SummaryFigures, language: PushLanguage): PushText {
  return language === 'en' ? composeEnglishSummary(summary) : composeChineseSummary(summary);
}
