import { INVESTORS, marketEndpoints } from '@sanwen/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { StackFrame } from '@/components/screen/StackScreen';
import { StaleBanner } from '@/components/StaleBanner';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import { InvestorControl, type StreakSide, StreakSideControl } from '../shared/FilterControls';
import { FlowStockRow } from '../shared/FlowStockRow';
import { ColumnHeadings, StockList } from '../shared/StockList';

export function NewStreaksScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { formatDate } = useFormat();
  const params = useLocalSearchParams<{ date?: string; investor?: string }>();
  const resource = useResource(marketEndpoints.getNewStreaks, { query: { date: params.date } });
  const [investor, setInvestor] = useState(
    INVESTORS.find((name) => name === params.investor) ?? 'foreign',
  );
  const [side, setSide] = useState<StreakSide>('buying');
  const { data } = resource;
  const rows = data?.[investor][side] ?? [];
  return (
    <StackFrame
      title={t('streaks.title')}
      subtitle={data && t('common:asOf', { date: formatDate(data.asOf) })}
    >
      <StockList
        resource={resource}
        rows={rows}
        header={
          <>
            {data && resource.isStale ? <StaleBanner asOf={data.asOf} /> : null}
            <Text variant="note" muted>
              {t('streaks.detail')}
            </Text>
            <InvestorControl investors={INVESTORS} value={investor} onChange={setInvestor} />
            <StreakSideControl value={side} onChange={setSide} />
            {rows.length > 0 && (
              <ColumnHeadings
                start={t('stockCount', { count: rows.length })}
                end={t('streaks.columns')}
              />
            )}
          </>
        }
        renderRow={(row, index) => (
          <FlowStockRow rows={rows} row={row} index={index} metric="amount" />
        )}
        emptyState={
          <EmptyState icon="streak" title={t('streaks.empty')} detail={t('streaks.emptyDetail')} />
        }
      />
    </StackFrame>
  );
}
