import { styled, Text as TamaguiText } from '@tamagui/core';
import type { FontVariant } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/tokens';

export const Text = styled(TamaguiText, {
  fontFamily: '$body',
  color: '$text',
  textAlign: 'left',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  variants: {
    variant: TEXT_STYLES,
    muted: { true: { color: '$muted' } },
    /** For figures. Inter's tabular set also widens hyphens, so sentences leave it off. */
    tabular: { true: { fontVariant: ['tabular-nums'] as FontVariant[] } },
  } as const,
  defaultVariants: { variant: 'body' },
});
