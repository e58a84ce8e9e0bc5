/** The one sentence of evidence beneath each verdict. */
import { FLOW_VERDICT_DAYS, type StockPage } from '@sanwen/core';
import type { TFunction } from 'i18next';
import type { VerdictTopic } from '@/constants/verdicts';
import { formatLots, formatNumber } from '@/utils/numberFormat';

type Translate = TFunction<'stock'>;

export function formatPercentile(t: Translate, percentile: number): string {
  return t('valuation.percentile', { count: percentile, ordinal: true });
}

export function formatPe(pe: number | null): string {
  return formatNumber(pe, { digits: 1, maxDigits: 2 });
}

function describeValuation(t: Translate, { valuation }: StockPage): string {
  if (!valuation.isAvailable) return t(`absence.${valuation.reason}`);
  const { pe, displayPercentile, noPercentileReason, isShortHistory } = valuation;
  if (displayPercentile === null)
    return t(`valuation.noPercentile.${noPercentileReason ?? 'missing'}`);
  return t(isShortHistory ? 'evidence.valuationShort' : 'evidence.valuation', {
    pe: formatPe(pe),
    percentile: formatPercentile(t, displayPercentile),
  });
}

function describeNet(t: Translate, netShares: number): string {
  if (netShares === 0) return t('evidence.flat');
  return t(netShares > 0 ? 'evidence.bought' : 'evidence.sold', {
    lots: formatLots(Math.abs(netShares)),
  });
}

function describeInstitutions(t: Translate, { institutions, inst20 }: StockPage): string {
  if (!institutions.isAvailable) return t(`absence.${institutions.reason}`);
  if (!inst20) return t('evidence.incompleteFlows', { dayCount: FLOW_VERDICT_DAYS });
  return t('evidence.institutions', {
    dayCount: FLOW_VERDICT_DAYS,
    foreign: describeNet(t, inst20.foreign),
    trust: describeNet(t, inst20.trust),
  });
}

function describeHealth(t: Translate, { health, healthPassed, healthCaveat }: StockPage): string {
  if (!health.isAvailable) return t(`absence.${health.reason}`);
  if (healthCaveat) return t(`evidence.${healthCaveat}`, { passed: healthPassed });
  const noDataCount = health.checks.filter((check) => check.status === 'no_data').length;
  return t(noDataCount > 0 ? 'evidence.healthWithGaps' : 'evidence.health', {
    passed: healthPassed,
    noDataCount,
  });
}

export const EVIDENCE_WRITERS: Record<VerdictTopic, (t: Translate, page: StockPage) => string> = {
  valuation: describeValuation,
  institutions: describeInstitutions,
  health: describeHealth,
};
