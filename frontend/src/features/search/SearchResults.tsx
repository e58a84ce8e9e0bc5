import { type ListedStock, normalizeSearchText } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ResourceView } from '@/components/ResourceView';
import { SkeletonCard } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useStockDescription } from '@/hooks/useStockDescription';
import { formatNumber } from '@/utils/numberFormat';
import { StockResultRow } from './StockResultRow';
import type { StockSearch } from './useStockSearch';

const SUGGESTION_COUNT = 6;

interface StockGroupProps {
  title?: string;
  action?: ReactNode;
  stocks: ListedStock[];
  onSelect(stock: ListedStock): void;
}

function StockGroup({ title, action, stocks, onSelect }: StockGroupProps): ReactElement {
  const { t } = useTranslation();
  const describeStock = useStockDescription();
  return (
    <Column>
      {title !== undefined && (
        <Row minHeight={28} justifyContent="space-between">
          <Text role="heading" aria-level={2} variant="label">
            {title}
          </Text>
          {action}
        </Row>
      )}
      {/* Index keys let each keystroke update the rows instead of mounting new ones. */}
      {stocks.map((stock, index) => (
        <StockResultRow
          key={index}
          stock={stock}
          description={describeStock(stock)}
          statusLabel={stock.isActive ? undefined : t(`delisted.${stock.market}`)}
          onSelect={onSelect}
        />
      ))}
    </Column>
  );
}

function Suggestions({
  search,
  stocks,
}: {
  search: StockSearch;
  stocks: ListedStock[];
}): ReactElement {
  const { t } = useTranslation('search');
  return (
    <>
      {search.recentStocks.length > 0 && (
        <StockGroup
          title={t('recent')}
          action={
            <Button variant="link" label={t('clearRecent')} onPress={search.clearRecentStocks} />
          }
          stocks={search.recentStocks}
          onSelect={search.selectStock}
        />
      )}
      <StockGroup
        title={t('largest')}
        stocks={stocks.slice(0, SUGGESTION_COUNT)}
        onSelect={search.selectStock}
      />
      <Text variant="small" muted textAlign="center">
        {t('coverage', { total: formatNumber(stocks.length) })}
      </Text>
    </>
  );
}

export function SearchResults({ search }: { search: StockSearch }): ReactElement {
  const { t } = useTranslation('search');
  if (search.matches.length > 0)
    return <StockGroup stocks={search.matches} onSelect={search.selectStock} />;
  return (
    <ResourceView resource={search.stockList} skeleton={<SkeletonCard />}>
      {({ stocks }) =>
        normalizeSearchText(search.text) === '' ? (
          <Suggestions search={search} stocks={stocks} />
        ) : (
          <EmptyState icon="search" title={t('noMatch')} detail={t('noMatchDetail')} />
        )
      }
    </ResourceView>
  );
}
