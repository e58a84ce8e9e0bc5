import { useReducedMotion } from 'react-native-reanimated';
import { usePreferences } from './usePreferences';

export function useIsMotionReduced(): boolean {
  const isReducedBySystem = useReducedMotion();
  return usePreferences((state) => state.reduceMotion) || isReducedBySystem;
}
