import { defaultConfig } from '@tamagui/config/v5';
import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { COLORS, FONT_FAMILY, RADII, SPACE, TEXT_STYLES, TOUCH_SIZE } from './tokens';

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    color: COLORS,
    space: { ...SPACE, true: SPACE.lg },
    size: { touch: TOUCH_SIZE, true: TOUCH_SIZE },
    radius: { ...RADII, true: RADII.tile },
    zIndex: { true: 0 },
  }),
  themes: { dark: { background: COLORS.page, color: COLORS.text } },
  fonts: { body: createFont({ family: FONT_FAMILY, size: { true: TEXT_STYLES.body.fontSize } }) },
  media: { sm: defaultConfig.media.sm },
  settings: {
    defaultFont: 'body',
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads token types by declaration merging.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
