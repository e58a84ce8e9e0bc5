import type { RankingMetric } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

interface FlowTotal {
  netShares: number | null;
  netAmount: number | null;
}

/** Returns a function that formats a flow in each metric, signed and with its unit. */
export function useFlowLabels(): (total: FlowTotal) => Record<RankingMetric, string> {
  const { t } = useTranslation('market');
  const { formatLots, formatTwd } = useFormat();
  return ({ netShares, netAmount }) => ({
    lots: t('lotCount', { lots: formatLots(netShares, { signed: true }) }),
    amount: formatTwd(netAmount, { signed: true }),
  });
}
