import type { RankingMetric, RankingRow } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDirectionTone } from '@/constants/tones';
import { StockRow } from '../shared/StockRow';
import { useFlowLabels } from '../shared/useFlowLabels';

interface StreakRowProps {
  /** Ordered by streak length, descending. */
  rows: RankingRow[];
  row: RankingRow;
  /** The metric of the window's total, shown beneath the streak's length. */
  metric: RankingMetric;
}

export function StreakRow({ rows, row, metric }: StreakRowProps): ReactElement {
  const { t } = useTranslation('market');
  const labels = useFlowLabels()(row);
  const [firstRow = row] = rows;
  const count = Math.abs(row.streakDays);
  return (
    <StockRow
      rank={row.rank}
      stock={row}
      value={t(row.isStreakLowerBound ? 'rankings.streakDaysAtLeast' : 'rankings.streakDays', {
        count,
      })}
      note={labels[metric]}
      tone={getDirectionTone(row.streakDays)}
      barFraction={row.streakDays / firstRow.streakDays}
    />
  );
}
