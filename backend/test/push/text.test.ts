import { describe, expect, it } from 'vitest';
import { composeDigestText, type DigestChange } from '../../src/push/digestText';
import { composeSummaryText } from '../../src/push/summaryText';

const SUMMARY = {
  asOf: '2026-08-21',
  index: { date: '2026-08-21', close: 24_000.5, change: -120, changePct: -0.4975, turnover: null },
  breadth: { advancers: 400, decliners: 900, unchanged: 100 },
  instTotals: { foreign: -12_340_000_000, trust: 0, dealer: 0, isEstimate: true },
};

function createChangedStock(change: DigestChange) {
  return { code: '2330', name: '台積電', nameEn: 'TSMC', change };
}

describe('composeSummaryText', () => {
  it.each([
    [
      'zh-TW',
      '加權指數收 24,000.50 點（-0.50%）。上漲 400 家、下跌 900 家。外資賣超 123.4億元（估算）。',
    ],
    [
      'en',
      'TAIEX closed at 24,000.50 (-0.50%). Advancing 400, declining 900. Foreign investors sold a net NT$12.3B (estimate).',
    ],
  ] as const)('states the figures in %s', (language, expectedBody) => {
    expect(composeSummaryText(SUMMARY, language).body).toBe(expectedBody);
  });

  it('omits the figures that are missing', () => {
    const text = composeSummaryText({ ...SUMMARY, index: null, instTotals: null }, 'en');

    expect(text.body).toBe('Advancing 400, declining 900.');
  });
});

describe('composeDigestText', () => {
  it.each<[DigestChange, string, string]>([
    [
      { type: 'valuation', before: 'fair', after: 'cheap' },
      '本益比轉為偏低',
      'valuation fair → cheap',
    ],
    [
      { type: 'institutions', before: 'mixed', after: 'selling' },
      '外資投信轉為同賣',
      'institutions mixed → selling',
    ],
    [
      { type: 'health', before: 'average', after: 'strong' },
      '財務健檢轉為穩健',
      'health average → strong',
    ],
    [
      { type: 'health_check', checkId: 'roe', isPassed: false },
      '有一項財務健檢轉為未通過',
      'a health check now fails',
    ],
    [
      { type: 'revenue', month: '2026-07', revenueTwd: 1, growthPct: null },
      '公布 7月營收',
      'July revenue reported',
    ],
    [
      { type: 'ex_dividend', eventDate: '2026-09-01', cashPerShare: 6 },
      '9/1 除息',
      'ex-dividend on Sep 1',
    ],
    [
      { type: 'conference', eventDate: '2026-08-24', time: null },
      '8/24 法說會',
      'investor conference on Aug 24',
    ],
    [
      { type: 'streak', investor: 'foreign', direction: 'buying', netShares: 1 },
      '外資連 3 買',
      'foreign investors net buying for 3 days',
    ],
  ])('describes %j in both languages', (change, expectedChinese, expectedEnglish) => {
    const stocks = [createChangedStock(change)];

    expect(composeDigestText(stocks, 'zh-TW').body).toBe(`台積電：${expectedChinese}`);
    expect(composeDigestText(stocks, 'en').body).toBe(`TSMC: ${expectedEnglish}`);
  });

  it('names a verdict before a lesser change', () => {
    const stocks = [
      createChangedStock({ type: 'conference', eventDate: '2026-08-24', time: null }),
      createChangedStock({ type: 'health', before: 'weak', after: 'average' }),
    ];

    expect(composeDigestText(stocks, 'en').body).toMatch(/^TSMC: health/);
  });

  it('names three stocks and counts the rest', () => {
    const stock = createChangedStock({ type: 'health', before: 'weak', after: 'average' });

    const text = composeDigestText(
      Array.from({ length: 100 }, () => stock),
      'en',
    );

    expect(text).toEqual({
      title: '100 of your stocks changed today',
      body: `${'TSMC: health weak → average\n'.repeat(3)}and 97 more`,
    });
  });
});
