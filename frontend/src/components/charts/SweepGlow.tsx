import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import { MotionLayer } from './MotionLayer';
import type { Bounds } from './plotGeometry';
import { useSteppedLoopProgress } from './useLoopProgress';
import { useSvgId } from './useSvgId';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const MINIMUM_BAND_SIZE = 28;

export interface Sweep {
  /** Path data of the shapes that the light is confined to. */
  clipPath: string;
  /** The area that the light crosses. */
  bounds: Bounds;
  direction: 'left' | 'right' | 'up' | 'down';
  /** The light's peak opacity, from 0 to 1. */
  intensity?: number;
  durationMs?: number;
}

function MovingBand({
  clipPath,
  bounds,
  direction,
  intensity = 0.6,
  durationMs = 2200,
}: Sweep): ReactElement {
  const id = useSvgId();
  const progress = useSteppedLoopProgress(durationMs);
  const isHorizontal = direction === 'left' || direction === 'right';
  const isReversed = direction === 'left' || direction === 'up';
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const start = isHorizontal ? bounds.left : bounds.top;
  const distance = isHorizontal ? width : height;
  const bandSize = Math.max(MINIMUM_BAND_SIZE, distance * 0.6);

  const animatedProps = useAnimatedProps(() => {
    const fraction = isReversed ? 1 - progress.get() : progress.get();
    const position = start - bandSize + fraction * (distance + bandSize);
    return { x: isHorizontal ? position : bounds.left, y: isHorizontal ? bounds.top : position };
  });

  return (
    <G>
      <Defs>
        <ClipPath id={`${id}clip`}>
          <Path d={clipPath} />
        </ClipPath>
        <LinearGradient id={id} x1={0} y1={0} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
          <Stop offset={0} stopColor={COLORS.text} stopOpacity={0} />
          <Stop offset={isReversed ? 0.25 : 0.75} stopColor={COLORS.text} stopOpacity={intensity} />
          <Stop offset={1} stopColor={COLORS.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}clip)`}>
        <AnimatedRect
          x={bounds.left}
          y={bounds.top}
          width={isHorizontal ? bandSize : width}
          height={isHorizontal ? height : bandSize}
          fill={`url(#${id})`}
          animatedProps={animatedProps}
        />
      </G>
    </G>
  );
}

/** Bands of light that travel through bars in the direction of the money. */
export function SweepGlow({ sweeps }: { sweeps: Sweep[] }): ReactElement {
  return (
    <MotionLayer>
      <Svg width="100%" height="100%">
        {sweeps
          .filter((sweep) => sweep.clipPath !== '')
          .map((sweep, index) => (
            <MovingBand key={`${index}${sweep.direction}`} {...sweep} />
          ))}
      </Svg>
    </MotionLayer>
  );
}
