import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useGutter } from '@/components/screen/useGutter';
import { TOUCH_SIZE } from '@/constants/tokens';

const ACTIVATION_DISTANCE = 4;

interface DragGesture {
  /** Props for the reorderable list. */
  listProps: { panGesture: PanGesture; onDragStart(): void; onDragEnd(): void };
  isDragging: boolean;
  /** False once the touch has ended: the list would never release a drag that starts then. */
  canStartDrag(): boolean;
}

/** The gesture covers only the column of handles, so that swiping and refreshing work elsewhere. */
export function useDragGesture(): DragGesture {
  const gutter = useGutter();
  const [isDragging, setIsDragging] = useState(false);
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
  const onDragStart = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  };
  const onDragEnd = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  };
  return {
    listProps: { panGesture, onDragStart, onDragEnd },
    isDragging,
    canStartDrag: () => isTouchActive.get(),
  };
}
