import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS, RADII } from '@/constants/tokens';

const REMOVE_THRESHOLD = 96;

interface SwipeToRemoveProps {
  onRemove(): void;
  onSwipingChange(isSwiping: boolean): void;
  children: ReactNode;
}

export function SwipeToRemove({
  onRemove,
  onSwipingChange,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const background = (
    <Row
      aria-hidden
      flex={1}
      gap="$sm"
      justifyContent="flex-end"
      paddingRight="$lg"
      backgroundColor="$amberTint"
    >
      <Icon name="trash" color={COLORS.amber} />
      <Text variant="control" color="$amber">
        {t('remove')}
      </Text>
    </Row>
  );
  return (
    <ReanimatedSwipeable
      containerStyle={{ borderRadius: RADII.tile }}
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={() => background}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={onRemove}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
