import type { ListedStock } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStockDescription } from '@/hooks/useStockDescription';

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 56,
  borderBottomWidth: 1,
  borderColor: '$gridline',
} as const;

interface StockResultRowProps {
  stock: ListedStock;
  onSelect(stock: ListedStock): void;
}

export function StockResultRow({ stock, onSelect }: StockResultRowProps): ReactElement {
  const { t } = useTranslation();
  const describeStock = useStockDescription();
  return (
    <Touchable testID="search-result" onPress={() => onSelect(stock)} layout={ROW_LAYOUT}>
      <Text
        variant="control"
        tabular
        color="$accent"
        minWidth={68}
        paddingVertical={8}
        textAlign="center"
        borderRadius="$tile"
        overflow="hidden"
        backgroundColor="$accentTint"
      >
        {stock.code}
      </Text>
      <Column flex={1}>
        <Text variant="strong" numberOfLines={1}>
          {stock.name}
        </Text>
        <Text variant="small" muted numberOfLines={1}>
          {describeStock(stock)}
        </Text>
      </Column>
      {!stock.isActive && <Chip label={t(`delisted.${stock.market}`)} tone="amber" />}
    </Touchable>
  );
}
