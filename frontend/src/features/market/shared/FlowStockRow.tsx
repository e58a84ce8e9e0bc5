import type { FlowRow, RankingMetric } from '@sanwen/core';
import type { ReactElement } from 'react';
import { getDirectionTone } from '@/constants/tones';
import { StockRow } from './StockRow';
import { useFlowLabels } from './useFlowLabels';

const METRIC_FIELDS = { lots: 'netShares', amount: 'netAmount' } as const;

interface FlowStockRowProps {
  /** Ordered by the size of `metric`, descending. */
  rows: FlowRow[];
  row: FlowRow;
  index: number;
  metric: RankingMetric;
}

/** A stock's net flow in `metric`, with the other metric beneath it. */
export function FlowStockRow({ rows, row, index, metric }: FlowStockRowProps): ReactElement {
  const labels = useFlowLabels()(row);
  const field = METRIC_FIELDS[metric];
  const [firstRow = row] = rows;
  return (
    <StockRow
      rank={index + 1}
      stock={row}
      value={labels[metric]}
      note={metric === 'lots' ? labels.amount : labels.lots}
      tone={getDirectionTone(row[field])}
      barFraction={row[field] / firstRow[field]}
    />
  );
}
