import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import { RED_UP_TONES } from '@/constants/tones';

/** The character 三 drawn as a bar chart, one bar for each question. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect x={7} y={7} width={34} height={8} rx={4} fill={COLORS.amber} />
        <Rect x={12} y={20} width={24} height={8} rx={4} fill={RED_UP_TONES.rise.color} />
        <Rect x={2} y={33} width={33} height={8} rx={4} fill={COLORS.accent} />
        <Circle cx={42} cy={37} r={4} fill={COLORS.text} />
      </Svg>
    </View>
  );
}
