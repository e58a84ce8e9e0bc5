import { marketEndpoints, PRO_LISTS, type ProList } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { useResource } from '@/hooks/useResource';
import { StockList } from '../shared/StockList';
import { useRetainedResource } from '../shared/useRetainedResource';
import { LockedProLists } from './LockedProLists';
import { ProListStockRow } from './ProListStockRow';
import { RankingsHeading } from './RankingsHeading';
import { useProListRows } from './useProListRows';

export function ProLists(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const [selectedList, setSelectedList] = useState<ProList>(PRO_LISTS[0]);
  const resource = useRetainedResource(
    useResource(marketEndpoints.getProList, { query: { list: selectedList } }),
  );
  const { rows, isLoadingNextPage, nextPageError, loadNextPage } = useProListRows(resource);
  // The plan can expire before the device's copy of the account shows it.
  if (resource.error?.code === 'upgrade_required')
    return <LockedProLists isConfirmingPurchase={false} />;

  const list = resource.data?.list ?? selectedList;
  const firstValue = rows[0]?.value ?? 0;
  return (
    <StockList
      resource={resource}
      rows={rows}
      header={
        <>
          <RankingsHeading resource={resource} />
          <SegmentedControl
            label={t('rankings.tabs.pro')}
            options={PRO_LISTS.map((value) => ({ value, label: t(`pro.shortNames.${value}`) }))}
            value={selectedList}
            onChange={setSelectedList}
          />
          {resource.data && (
            <Column paddingTop="$xs">
              <Text role="heading" aria-level={2} variant="cardTitle">
                {t(`pro.names.${list}`)}
              </Text>
              <Text variant="small" muted>
                {`${t('stockCount', { count: resource.data.totalCount })} · ${t(`pro.details.${list}`)}`}
              </Text>
            </Column>
          )}
        </>
      }
      renderRow={(row) => <ProListStockRow list={list} row={row} firstValue={firstValue} />}
      onEndReached={nextPageError ? undefined : loadNextPage}
      emptyState={<EmptyState icon="bars" title={t('pro.empty')} />}
      footer={
        nextPageError ? (
          <ErrorState error={nextPageError} onRetry={loadNextPage} />
        ) : (
          isLoadingNextPage && (
            <ActivityIndicator aria-label={t('common:loading')} color={COLORS.accent} />
          )
        )
      }
    />
  );
}
