import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';

const WIDE_WINDOW_WIDTH = 600;

/** The horizontal padding that centres the content column in the window. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return width < WIDE_WINDOW_WIDTH ? SPACE.lg : Math.max(SPACE.xl, (width - MAX_CONTENT_WIDTH) / 2);
}
