import type { StockQuote } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignedText } from '@/components/SignedText';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/Tile';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useShortStockName } from '@/hooks/useShortStockName';
import { openStock } from '@/utils/navigation';

const TILE_LAYOUT = {
  flexGrow: 1,
  flexBasis: '40%',
  paddingHorizontal: 10,
  paddingVertical: '$sm',
  borderRadius: '$tile',
  backgroundColor: '$inset',
} as const;

export function LargestStocksCard({ stocks }: { stocks: StockQuote[] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatPercent, formatPrice } = useFormat();
  const getStockName = useShortStockName();
  return (
    <Card tone="accent" title={t('home.largestStocks')} subtitle={t('home.largestStocksDetail')}>
      <TileGrid>
        {stocks.map((stock) => (
          <Touchable
            key={stock.code}
            testID="largest-stock"
            onPress={() => openStock(stock.code)}
            layout={TILE_LAYOUT}
          >
            <Row gap="$xs">
              <Text variant="strong" numberOfLines={1} flex={1}>
                {getStockName(stock)}
              </Text>
              <Text variant="caption" tabular muted>
                {stock.code}
              </Text>
            </Row>
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="$xs">
              <Text variant="note" tabular color="$softText">
                {formatPrice(stock.close)}
              </Text>
              <SignedText variant="control" value={stock.changePct}>
                {formatPercent(stock.changePct, { signed: true })}
              </SignedText>
            </Row>
          </Touchable>
        ))}
      </TileGrid>
    </Card>
  );
}
