import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/Icon';
import { TOUCH_SIZE } from '@/constants/tokens';

const HANDLE_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  width: TOUCH_SIZE,
  height: 60,
  alignItems: 'center',
  justifyContent: 'center',
  touchAction: 'none',
} as const;

/** Hidden from screen readers, which use the row's accessibility actions instead. */
export function DragHandle({ canStartDrag }: { canStartDrag(): boolean }): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      style={HANDLE_STYLE}
      onPressIn={() => {
        if (canStartDrag()) startDrag();
      }}
    >
      <Icon name="drag" size={18} />
    </Pressable>
  );
}
