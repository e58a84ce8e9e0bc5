import { marketEndpoints } from '@sanwen/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { StackFrame } from '@/components/screen/StackScreen';
import { StaleBanner } from '@/components/StaleBanner';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { useResource } from '@/hooks/useResource';
import { createBarScale } from '../shared/barScale';
import { ListTabs } from '../shared/ListTabs';
import { StockList } from '../shared/StockList';
import { StockRow } from '../shared/StockRow';
import { UnreportedBoardsNotice } from '../shared/UnreportedBoardsNotice';
import { useFlowLabels } from '../shared/useFlowLabels';
import { useMarketFilters } from '../shared/useMarketFilters';
import { useRetainedResource } from '../shared/useRetainedResource';
import { FlowFilterBar } from './FlowFilterBar';
import { IndustryOverviewCard } from './IndustryOverviewCard';
import {
  INDUSTRY_STOCK_ORDERS,
  type IndustryStockOrder,
  orderIndustryStocks,
} from './industryStockOrder';

/** The stocks behind one industry's flow. It opens on the side that drove that flow. */
export function IndustryScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { formatDate, formatTwd } = useFormat();
  const getIndustryName = useIndustryName();
  const getFlowLabels = useFlowLabels();
  const { industry } = useLocalSearchParams<{ industry: string }>();
  const filters = useMarketFilters((state) => state.flowFilters);
  const resource = useRetainedResource(
    useResource(marketEndpoints.getIndustryStocks, { params: { industry }, query: filters }),
  );
  const [chosenOrder, setChosenOrder] = useState<IndustryStockOrder>();

  const { data } = resource;
  const order = chosenOrder ?? ((data?.netFlow ?? 0) < 0 ? 'selling' : 'buying');
  const rows = orderIndustryStocks(data?.stocks ?? [], order);
  const getBarFraction = createBarScale(rows.map((stock) => stock.netFlow));
  const subtitle =
    data &&
    `${t('stockCount', { count: data.stockCount })} · ${t('common:asOf', { date: formatDate(data.asOf) })}`;

  return (
    <StackFrame title={getIndustryName(industry)} subtitle={subtitle}>
      <StockList
        resource={resource}
        rows={rows}
        header={
          <>
            {data && resource.isStale ? <StaleBanner asOf={data.asOf} /> : null}
            <FlowFilterBar />
            <UnreportedBoardsNotice boards={data?.unreportedBoards} />
            {data && <IndustryOverviewCard industry={data} />}
            <ListTabs
              label={t('industry.order')}
              options={INDUSTRY_STOCK_ORDERS.map((value) => ({
                value,
                label: t(`industry.orders.${value}`),
              }))}
              value={order}
              onChange={setChosenOrder}
            />
          </>
        }
        renderRow={(stock, index) => {
          const labels = getFlowLabels({ netShares: stock.netShares, netAmount: stock.netFlow });
          const capLabel = t('industry.marketCap', { amount: formatTwd(stock.marketCap) });
          return (
            <StockRow
              rank={index + 1}
              stock={stock}
              value={labels.amount}
              note={order === 'largest' ? capLabel : labels.lots}
              tone={getDirectionTone(stock.netFlow)}
              barFraction={getBarFraction(stock.netFlow)}
            />
          );
        }}
        emptyState={<Notice text={t('industry.empty')} />}
        footer={
          <Text variant="small" muted>
            {t('flows.method')}
          </Text>
        }
      />
    </StackFrame>
  );
}
