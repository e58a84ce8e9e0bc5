import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  type EasingFunction,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const DEFAULT_EASING = Easing.inOut(Easing.sin);
const STEP_DURATION_MS = 1000 / 30;

/** Runs from 0 to 1 on the UI thread, repeatedly, while mounted. Use it inside a `MotionLayer`. */
export function useLoopProgress(
  durationMs: number,
  easing: EasingFunction = DEFAULT_EASING,
): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing }), -1));
    return () => cancelAnimation(progress);
  }, [progress, durationMs, easing]);
  return progress;
}

/**
 * Like `useLoopProgress`, but changes only 30 times a second. It suits animated SVG props, because
 * Android redraws the whole SVG into a new bitmap on every change.
 */
export function useSteppedLoopProgress(durationMs: number): DerivedValue<number> {
  const elapsedFraction = useLoopProgress(durationMs, Easing.linear);
  const stepCount = durationMs / STEP_DURATION_MS;
  return useDerivedValue(() =>
    DEFAULT_EASING(Math.floor(elapsedFraction.get() * stepCount) / stepCount),
  );
}
