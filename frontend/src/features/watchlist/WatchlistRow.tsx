import { searchEndpoints, type WatchlistItem } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { IconName } from '@/components/iconPaths';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { VerdictChip } from '@/components/VerdictChip';
import { TOUCH_SIZE } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { VERDICT_TOPICS } from '@/constants/verdicts';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLoadedData } from '@/hooks/useResource';
import { useTones } from '@/hooks/useTones';
import { openStock } from '@/utils/navigation';
import { DragHandle } from './DragHandle';
import { RowQuote } from './RowQuote';
import { StockCaption } from './StockCaption';
import { SwipeToRemove } from './SwipeToRemove';
import { useWatchlistActions } from './useWatchlist';

interface RowAction {
  name: string;
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

interface WatchlistRowProps {
  code: string;
  /** Undefined until the server has sent the row of a newly added stock. */
  item: WatchlistItem | undefined;
  index: number;
  isLast: boolean;
  /** Shows the move and remove buttons in place of the figures. */
  isEditing: boolean;
  canStartDrag(): boolean;
}

function StockIdentity({ code, item }: Pick<WatchlistRowProps, 'code' | 'item'>): ReactElement {
  const stockList = useLoadedData(searchEndpoints.listStocks);
  const stock = item ?? stockList?.stocks.find((listed) => listed.code === code);
  return (
    <Column flex={1}>
      <Text variant="value" numberOfLines={1}>
        {stock?.name}
      </Text>
      <StockCaption code={code} nameEn={stock?.nameEn} />
    </Column>
  );
}

export function WatchlistRow({
  code,
  item,
  index,
  isLast,
  isEditing,
  canStartDrag,
}: WatchlistRowProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'stock']);
  const tones = useTones();
  const isOffline = useIsOffline();
  const { moveStock, removeStock } = useWatchlistActions();
  const [isSwiping, setIsSwiping] = useState(false);
  const changePct = item && item.closeDate === item.asOf ? item.changePct : null;

  function moveRow(toIndex: number): void {
    moveStock(index, toIndex);
    AccessibilityInfo.announceForAccessibility(t('row.moved', { code, position: toIndex + 1 }));
  }

  const actions: RowAction[] = [
    {
      name: 'moveUp',
      label: t('row.moveUp', { code }),
      icon: 'arrowUp',
      isDisabled: index === 0,
      onPress: () => moveRow(index - 1),
    },
    {
      name: 'moveDown',
      label: t('row.moveDown', { code }),
      icon: 'arrowDown',
      isDisabled: isLast,
      onPress: () => moveRow(index + 1),
    },
    {
      name: 'remove',
      label: t('row.remove', { code }),
      icon: 'trash',
      onPress: () => removeStock(code),
    },
  ];

  const content = isEditing ? (
    <Row minHeight={60} gap="$xs" paddingLeft={14} paddingRight={TOUCH_SIZE}>
      <StockIdentity code={code} item={item} />
      {actions.map(({ name, ...buttonProps }) => (
        <IconButton key={name} {...buttonProps} />
      ))}
    </Row>
  ) : (
    <Touchable
      // Releasing a swipe must not open the stock, which can cost a view.
      onPress={isSwiping ? undefined : () => openStock(code)}
      accessibilityActions={actions
        .filter((action) => !action.isDisabled)
        .map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find((action) => action.name === nativeEvent.actionName)?.onPress()
      }
      layout={{ gap: '$sm', paddingLeft: 14, paddingVertical: 10 }}
    >
      <Row gap="$sm" paddingRight={TOUCH_SIZE}>
        <StockIdentity code={code} item={item} />
        {item && <RowQuote item={item} />}
      </Row>
      <Row minHeight={24} gap={6} flexWrap="wrap" paddingRight="$sm">
        {item ? (
          VERDICT_TOPICS.map((topic) => <VerdictChip key={topic} stock={item} topic={topic} />)
        ) : (
          <Text variant="small" muted>
            {t(isOffline ? 'stock:connectToLoad' : 'row.pending')}
          </Text>
        )}
      </Row>
    </Touchable>
  );

  return (
    <Column testID={`watchlist-row-${code}`} paddingBottom="$sm">
      <SwipeToRemove onSwipingChange={setIsSwiping} onRemove={() => removeStock(code)}>
        <Column
          backgroundColor="$card"
          borderColor="$outline"
          borderWidth={1}
          borderRadius="$tile"
          overflow="hidden"
        >
          {content}
          <Column
            position="absolute"
            top={0}
            bottom={0}
            width={3}
            backgroundColor={changePct ? tones[getDirectionTone(changePct)].color : '$dim'}
          />
          <DragHandle canStartDrag={canStartDrag} />
        </Column>
      </SwipeToRemove>
    </Column>
  );
}
