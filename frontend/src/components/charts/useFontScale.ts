import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/tokens';
import { clampNumber } from './plotGeometry';

/** The factor by which text is enlarged, for charts whose rows must line up with rows of text. */
export function useFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
