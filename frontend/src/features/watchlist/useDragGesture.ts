import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useGutter } from '@/components/screen/useGutter';
import { TOUCH_SIZE } from '@/constants/tokens';

/** Below Android's touch slop, so that a drag activates before pull-to-refresh can. */
const ACTIVATION_DISTANCE = 4;

interface DragGesture {
  panGesture: PanGesture;
  /** False once the touch has ended: the list would never release a drag that starts then. */
  canStartDrag(): boolean;
}

/** The gesture covers only the column of handles, so that swiping and refreshing work elsewhere. */
export function useDragGesture(): DragGesture {
  const gutter = useGutter();
  const isTouchActive = useSharedValue(false);
  const panGesture = Gesture.Pan()
    .hitSlop({ right: 0, width: gutter + TOUCH_SIZE })
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onTouchesDown(() => {
      'worklet';
      isTouchActive.set(true);
    })
    .onTouchesUp(() => {
      'worklet';
      isTouchActive.set(false);
    })
    .onTouchesCancelled(() => {
      'worklet';
      isTouchActive.set(false);
    });
  return { panGesture, canStartDrag: () => isTouchActive.get() };
}
