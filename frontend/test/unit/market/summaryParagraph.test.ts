import { describe, expect, it } from 'vitest';
import {
  buildSummaryParagraph,
  type SummaryFigures,
} from '@/features/market/summary/summaryParagraph';
import { i18n } from '@/locales/i18n';
import type { Language } from '@/locales/languages';
import { FORMATTERS } from '@/utils/formatter';

const NO_FIGURES: SummaryFigures = { index: null, topIndustries: { bought: [], sold: [] } };

const ALL_FIGURES: SummaryFigures = {
  index: { close: 20_100.5, change: 100.5, changePct: 0.5025, turnover: null },
  breadth: { advancers: 1200, decliners: 600, unchanged: 100 },
  instTotals: { foreign: 12e9, trust: -3.4e9, dealer: 0, isEstimate: true },
  topIndustries: {
    bought: [{ industry: '半導體', netFlow: 9e9 }],
    sold: [{ industry: '航運', netFlow: -1e9 }],
  },
};

function buildParagraph(figures: SummaryFigures, language: Language = 'en') {
  return buildSummaryParagraph(figures, {
    t: i18n.getFixedT(language, 'market'),
    format: FORMATTERS[language],
    getIndustryName: (industry) => industry,
  });
}

describe('summary paragraph', () => {
  it('states every figure in English', () => {
    expect(buildParagraph(ALL_FIGURES)).toBe(
      'The TAIEX rose 100.50 points (0.50%) to 20,100.50. ' +
        'Across TWSE and TPEx, 1,200 stocks advanced and 600 declined. ' +
        'By estimate, foreign investors bought a net NT$12B, trusts sold a net NT$3.4B and dealers were flat. ' +
        'The most money went into 半導體, and the most came out of 航運.',
    );
  });

  it('states every figure in Chinese', () => {
    expect(buildParagraph(ALL_FIGURES, 'zh-TW')).toBe(
      '加權指數上漲 100.50 點（0.50%），收在 20,100.50 點。' +
        '上市櫃共 1,200 家上漲、600 家下跌。' +
        '依收盤價估算，外資買超 120億、投信賣超 34億、自營商買賣持平。' +
        '資金流入最多的是半導體類股，流出最多的是航運類股。',
    );
  });

  it.each([
    [-200, -1, 'The TAIEX fell 200.00 points (1.00%) to 19,800.00.'],
    [0, 0, 'The TAIEX closed unchanged at 19,800.00.'],
    [null, null, 'The TAIEX closed at 19,800.00.'],
  ])('words an index change of %s', (change, changePct, expected) => {
    const index = { close: 19_800, change, changePct, turnover: null };
    expect(buildParagraph({ ...NO_FIGURES, index })).toBe(expected);
  });

  it("does not call the exchanges' own totals an estimate", () => {
    const instTotals = { foreign: 1, trust: 1, dealer: 1, isEstimate: false };
    expect(buildParagraph({ ...NO_FIGURES, instTotals })).toMatch(/^Among institutions, /);
  });
});
