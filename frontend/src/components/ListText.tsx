import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLORS, FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/tokens';

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY, color: COLORS.text, textAlign: 'left' },
  ...TEXT_STYLES,
});

/** One line of text without Tamagui's style resolution, for rows that render by the dozen. */
export function ListText({
  variant,
  style,
  ...textProps
}: TextProps & { variant: keyof typeof TEXT_STYLES }): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, styles[variant], style]}
      {...textProps}
    />
  );
}
