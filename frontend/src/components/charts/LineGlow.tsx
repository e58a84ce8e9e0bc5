import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import type { LineShape } from './lineGeometry';
import { MotionLayer } from './MotionLayer';
import { useSteppedLoopProgress } from './useLoopProgress';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LOOP_DURATION_MS = 4200;
const TAIL_LENGTH = 64;

interface LineGlowProps {
  shape: Pick<LineShape, 'linePath' | 'length'>;
  color: string;
}

interface MovingDashProps extends LineGlowProps {
  progress: DerivedValue<number>;
  dashLength: number;
  width: number;
  opacity: number;
}

function MovingDash({
  shape: { linePath, length },
  color,
  progress,
  dashLength,
  width,
  opacity,
}: MovingDashProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashLength - progress.get() * (length + TAIL_LENGTH),
  }));
  return (
    <AnimatedPath
      d={linePath}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[dashLength, length + 2 * TAIL_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

function MovingDashes({ shape, color }: LineGlowProps): ReactElement {
  const progress = useSteppedLoopProgress(LOOP_DURATION_MS);
  return (
    <Svg width="100%" height="100%">
      <MovingDash
        shape={shape}
        progress={progress}
        color={color}
        dashLength={TAIL_LENGTH}
        width={9}
        opacity={0.3}
      />
      <MovingDash
        shape={shape}
        progress={progress}
        color={COLORS.text}
        dashLength={TAIL_LENGTH / 3}
        width={2.5}
        opacity={0.95}
      />
    </Svg>
  );
}

/** Light that runs along a line from its first point to its last. */
export function LineGlow(props: LineGlowProps): ReactElement {
  return (
    <MotionLayer>
      <MovingDashes {...props} />
    </MotionLayer>
  );
}
