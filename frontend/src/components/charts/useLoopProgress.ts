import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type EasingFunction,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const DEFAULT_EASING = Easing.inOut(Easing.sin);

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
