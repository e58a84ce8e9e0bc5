import { MAX_WATCHLIST_SIZE, WATCHLIST_SPARKLINE_BARS, type WatchlistItem } from '@sanwen/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/components/Button';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/tokens';
import { useDragGesture } from './useDragGesture';
import { useWatchlistActions } from './useWatchlist';
import { WatchlistRow } from './WatchlistRow';

interface WatchedStockListProps {
  codes: string[];
  items: WatchlistItem[];
  header: ReactNode;
  onRefresh(): Promise<void>;
}

export function WatchedStockList({
  codes,
  items,
  header,
  onRefresh,
}: WatchedStockListProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const { moveStock } = useWatchlistActions();
  const [isEditing, setIsEditing] = useState(false);
  const { listProps, isDragging, canStartDrag } = useDragGesture();
  const scrollProps = useScrollProps(onRefresh, 0, !isDragging);

  return (
    <ReorderableList
      {...scrollProps}
      {...listProps}
      data={codes}
      keyExtractor={(code) => code}
      initialNumToRender={7}
      windowSize={5}
      onReorder={({ from, to }) => moveStock(from, to)}
      ListHeaderComponent={
        <>
          <Column gap="$md">{header}</Column>
          <Row marginTop="$xs" marginRight={-SPACE.sm}>
            <Text variant="small" muted flex={1}>
              {t('listCaption', {
                stockCount: codes.length,
                limit: MAX_WATCHLIST_SIZE,
                dayCount: WATCHLIST_SPARKLINE_BARS,
              })}
            </Text>
            <Button
              variant="link"
              label={t(isEditing ? 'done' : 'edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          </Row>
        </>
      }
      renderItem={({ item: code, index }) => (
        <WatchlistRow
          code={code}
          item={items.find((item) => item.code === code)}
          index={index}
          isLast={index === codes.length - 1}
          isEditing={isEditing}
          canStartDrag={canStartDrag}
        />
      )}
    />
  );
}
