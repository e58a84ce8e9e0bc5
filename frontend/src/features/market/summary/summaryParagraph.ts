import {
  type DailySummary,
  type IndexQuote,
  type InstitutionTotals,
  mapInvestors,
  type TopIndustries,
} from '@sanwen/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/utils/formatter';

export type SummaryFigures = Pick<DailySummary, 'index' | 'topIndustries'> &
  Partial<Pick<DailySummary, 'breadth' | 'instTotals'>>;

interface Localization {
  t: TFunction<'market'>;
  format: Formatter;
  getIndustryName(industry: string): string;
}

function describeIndex(
  { close, change, changePct }: IndexQuote,
  { t, format }: Localization,
): string {
  const figures = {
    close: format.formatNumber(close, { digits: 2 }),
    points: format.formatNumber(Math.abs(change ?? 0), { digits: 2 }),
    percent: format.formatPercent(Math.abs(changePct ?? 0)),
  };
  if (change === null) return t('summary.sentences.indexClose', figures);
  if (change === 0) return t('summary.sentences.indexFlat', figures);
  return t(change > 0 ? 'summary.sentences.indexUp' : 'summary.sentences.indexDown', figures);
}

function describeInstitutions(totals: InstitutionTotals, { t, format }: Localization): string {
  const clauses = mapInvestors((investor) => {
    const amount = totals[investor];
    const side = amount > 0 ? 'bought' : 'sold';
    return t(`summary.sentences.${amount === 0 ? 'even' : side}`, {
      investor: t(`summary.investors.${investor}`),
      amount: format.formatTwd(Math.abs(amount)),
    });
  });
  return t(
    `summary.sentences.${totals.isEstimate ? 'estimatedInstitutions' : 'institutions'}`,
    clauses,
  );
}

function describeIndustries(
  industries: TopIndustries,
  { t, getIndustryName }: Localization,
): string | null {
  const [bought, sold] = [industries.bought[0], industries.sold[0]].map(
    (row) => row && getIndustryName(row.industry),
  );
  if (bought && sold) return t('summary.sentences.industries', { bought, sold });
  if (bought) return t('summary.sentences.industryBought', { bought });
  return sold ? t('summary.sentences.industrySold', { sold }) : null;
}

/** Builds one sentence for each of `figures`, and omits those that are missing. */
export function buildSummaryParagraph(figures: SummaryFigures, localization: Localization): string {
  const { index, breadth, instTotals, topIndustries } = figures;
  const { t, format } = localization;
  return [
    index && describeIndex(index, localization),
    breadth &&
      t('summary.sentences.breadth', {
        advancers: format.formatNumber(breadth.advancers),
        decliners: format.formatNumber(breadth.decliners),
      }),
    instTotals && describeInstitutions(instTotals, localization),
    describeIndustries(topIndustries, localization),
  ]
    .filter(Boolean)
    .join(t('summary.sentenceSeparator'));
}
