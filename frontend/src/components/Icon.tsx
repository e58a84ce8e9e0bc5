import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { ICON_PATHS, type IconName } from './iconPaths';
import { Column } from './Stack';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, color = COLORS.muted, isFilled }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={isFilled ? color : 'none'}
        />
      </Svg>
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square. */
export function IconTile({ name, tone = 'accent', size = 34 }: IconTileProps): ReactElement {
  const { color, tint } = useTones()[tone];
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size / 4}
      backgroundColor={tint}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </Column>
  );
}
