import { GREEN_UP_TONES, RED_UP_TONES, type TonePalette } from '@/constants/tones';
import { usePreferences } from './usePreferences';

export function useTones(): TonePalette {
  return usePreferences((state) => (state.riseColor === 'red' ? RED_UP_TONES : GREEN_UP_TONES));
}
