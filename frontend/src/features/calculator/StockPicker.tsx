import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/tokens';
import { SearchField } from '@/features/search/SearchField';
import { SearchResults } from '@/features/search/SearchResults';
import { useStockSearch } from '@/features/search/useStockSearch';
import { useStockLookup } from '@/hooks/useStockLookup';

interface StockSheetProps {
  onSelect(code: string): void;
  onClose(): void;
}

function StockSheet({ onSelect, onClose }: StockSheetProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { height } = useWindowDimensions();
  const search = useStockSearch((stock) => {
    onSelect(stock.code);
    onClose();
  });
  return (
    <Sheet title={t('stock.choose')} onClose={onClose}>
      {/* A full-height sheet keeps the field still while the number of results changes. */}
      <Column minHeight={height} gap="$md">
        <SearchField search={search} />
        <SearchResults search={search} />
      </Column>
    </Sheet>
  );
}

interface StockPickerProps {
  code: string | null;
  onSelect(code: string | null): void;
}

export function StockPicker({ code, onSelect }: StockPickerProps): ReactElement {
  const { t } = useTranslation('calculator');
  const findStock = useStockLookup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="$xs">
      <Text variant="label">{t('stock.label')}</Text>
      <Row borderRadius="$tile" borderWidth={1} borderColor="$outline" backgroundColor="$inset">
        <Touchable
          testID="stock-picker"
          onPress={() => setIsSheetOpen(true)}
          layout={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: '$sm',
            paddingHorizontal: '$md',
          }}
        >
          <Icon name="search" size={18} />
          {code === null ? (
            <Text muted>{t('stock.choose')}</Text>
          ) : (
            <>
              <Text variant="strong" color="$accent">
                {code}
              </Text>
              <Text variant="strong" flexShrink={1} numberOfLines={1}>
                {findStock(code)?.name}
              </Text>
            </>
          )}
        </Touchable>
        {code !== null && (
          <IconButton
            icon="close"
            label={t('stock.remove')}
            color={COLORS.muted}
            isOutlined={false}
            onPress={() => onSelect(null)}
          />
        )}
      </Row>
      {isSheetOpen && <StockSheet onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}
