import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { COLORS } from '@/constants/tokens';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Android can measure a sticky header at its unscrolled position, which would cancel the press. */
const PRESS_RETENTION_OFFSET = { top: 100_000, bottom: 100_000, left: 20, right: 20 };

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentProps {
  option: SegmentOption<unknown>;
  isSelected: boolean;
  /** A joined segment shares a track, so it grows and has no outline until selected. */
  isJoined?: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Segment({
  option,
  isSelected,
  isJoined,
  onPress,
  onLayout,
}: SegmentProps): ReactElement {
  const color = isSelected ? COLORS.accent : COLORS.muted;
  const idleOutline = isJoined ? 'transparent' : '$outline';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      layout={{ paddingVertical: 4, ...(isJoined && { flexGrow: 1, flexShrink: 1 }) }}
    >
      <Row
        flexGrow={1}
        gap="$xs"
        justifyContent="center"
        paddingHorizontal={isJoined ? 6 : 14}
        borderRadius={19}
        borderWidth={1}
        borderColor={isSelected ? '$accent' : idleOutline}
        backgroundColor={isSelected ? '$accentTint' : 'transparent'}
      >
        {option.icon && <Icon name={option.icon} size={13} color={color} />}
        <Text variant="control" color={color} textAlign="center" flexShrink={1}>
          {option.label}
        </Text>
      </Row>
    </Touchable>
  );
}
