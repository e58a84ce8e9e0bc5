import { getValuationVerdict, HEALTH_CHECK_IDS, type ProList, type ProListRow } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVerdictTone } from '@/constants/verdicts';
import { useFormat } from '@/hooks/useFormat';
import { StockRow } from '../shared/StockRow';
import { useFlowLabels } from '../shared/useFlowLabels';

interface ProListStockRowProps {
  list: ProList;
  row: ProListRow;
  /** The `value` of the list's first row. */
  firstValue: number;
}

export function ProListStockRow({ list, row, firstValue }: ProListStockRowProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatNumber, formatPercent } = useFormat();
  const getFlowLabels = useFlowLabels();
  const { rank, value, secondaryValue } = row;

  if (list === 'foreign_net_buy_20d') {
    const { lots, amount } = getFlowLabels({ netShares: value, netAmount: secondaryValue });
    return (
      <StockRow
        rank={rank}
        stock={row}
        value={lots}
        note={amount}
        tone="rise"
        barFraction={value / firstValue}
      />
    );
  }
  if (list === 'most_health_checks') {
    return (
      <StockRow
        rank={rank}
        stock={row}
        value={`${value}/${HEALTH_CHECK_IDS.length}`}
        note={t('pro.roe', { value: formatPercent(secondaryValue, { digits: 1 }) })}
        tone="accent"
        barFraction={value / HEALTH_CHECK_IDS.length}
      />
    );
  }
  return (
    <StockRow
      rank={rank}
      stock={row}
      value={formatPercent(value, { digits: 1 })}
      note={t('pro.pe', { value: formatNumber(secondaryValue, { digits: 1 }) })}
      tone={getVerdictTone(getValuationVerdict(value))}
      barFraction={value / 100}
    />
  );
}
