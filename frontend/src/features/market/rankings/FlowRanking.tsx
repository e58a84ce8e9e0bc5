import { isStreakRanking, marketEndpoints } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useResource } from '@/hooks/useResource';
import { FlowStockRow } from '../shared/FlowStockRow';
import { ColumnHeadings, StockList } from '../shared/StockList';
import { UnreportedBoardsNotice } from '../shared/UnreportedBoardsNotice';
import { useMarketFilters } from '../shared/useMarketFilters';
import { useRetainedResource } from '../shared/useRetainedResource';
import { RankingFilterBar } from './RankingFilterBar';
import { RankingsHeading } from './RankingsHeading';
import { StreakRow } from './StreakRow';

/** The Net Buy, Net Sell and Streak tabs. */
export function FlowRanking(): ReactElement {
  const { t } = useTranslation('market');
  const filters = useMarketFilters((state) => state.rankingFilters);
  const resource = useRetainedResource(useResource(marketEndpoints.getRanking, { query: filters }));
  // Retained rows keep the filters that they were requested with.
  const { type, metric, window } = resource.data ?? filters;
  const rows = resource.data?.rows ?? [];
  return (
    <StockList
      resource={resource}
      rows={rows}
      header={
        <>
          <RankingsHeading resource={resource} />
          <RankingFilterBar />
          <UnreportedBoardsNotice boards={resource.data?.unreportedBoards} />
          {rows.length > 0 && (
            <ColumnHeadings
              start={t('rankings.top', { count: rows.length })}
              end={t(`rankings.columns.${metric}`, { period: t(`periods.${window}d`) })}
            />
          )}
        </>
      }
      renderRow={(row, index) =>
        isStreakRanking(type) ? (
          <StreakRow rows={rows} row={row} metric={metric} />
        ) : (
          <FlowStockRow rows={rows} row={row} index={index} metric={metric} />
        )
      }
      emptyState={
        <EmptyState icon="bars" title={t('rankings.empty')} detail={t('rankings.emptyDetail')} />
      }
      footer={
        <Text variant="small" muted>
          {t('rankings.method')}
        </Text>
      }
    />
  );
}
