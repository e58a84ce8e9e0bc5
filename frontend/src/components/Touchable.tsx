import { type StackStyle, useStyle } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_SIZE } from '@/constants/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Tamagui style props, with tokens. */
  layout?: StackStyle;
  children: ReactNode;
}

/** A press target of at least 44 × 44 that dims when pressed or disabled. */
export function Touchable({
  layout = {},
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const style = useStyle(
    { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, ...layout },
    { resolveValues: 'value' },
  ) as ViewStyle;
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: 0.55 },
      ]}
      {...pressableProps}
    />
  );
}
