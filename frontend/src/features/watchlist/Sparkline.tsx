import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildLineShape } from '@/components/charts/lineGeometry';
import { useSvgId } from '@/components/charts/useSvgId';
import { getDirectionTone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';

const WIDTH = 72;
const HEIGHT = 32;
const INSET = 3;

/** Coloured by the change from its first close to its last. */
export function Sparkline({ closes }: { closes: number[] }): ReactElement | null {
  const tones = useTones();
  const gradientId = useSvgId();
  if (closes.length < 2) return null;

  const xScale = scaleLinear([0, closes.length - 1], [INSET, WIDTH - INSET]);
  const yScale = scaleLinear([Math.min(...closes), Math.max(...closes)], [HEIGHT - INSET, INSET]);
  const xPositions = closes.map((_close, index) => xScale(index));
  const { linePath, areaPath, points } = buildLineShape(xPositions, closes, yScale);
  const lastPoint = points.at(-1);
  const { color } = tones[getDirectionTone((closes.at(-1) ?? 0) - (closes[0] ?? 0))];
  return (
    <View aria-hidden testID="sparkline">
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={2.5} fill={color} />}
      </Svg>
    </View>
  );
}
