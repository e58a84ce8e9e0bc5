import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

/** React Native has no intersection observer; measuring on a timer works inside any scroller. */
const VISIBILITY_POLL_INTERVAL_MS = 400;

/**
 * Covers its parent, and mounts `children` only while motion is allowed and the layer is on screen.
 * Animations live in this layer so that their frames do not redraw the chart beneath.
 */
export function MotionLayer({ children }: { children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  const [isInViewport, setIsInViewport] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isMotionAllowed = !useIsMotionReduced() && isFocused && isAppActive;

  useEffect(() => {
    if (!isMotionAllowed) return;
    const timer = setInterval(() => {
      view.current?.measureInWindow((_x, y, _width, height) => {
        setIsInViewport(y + height > 0 && y < Dimensions.get('window').height);
      });
    }, VISIBILITY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMotionAllowed]);

  const isRunning = isMotionAllowed && isInViewport;
  return (
    <View
      ref={view}
      testID={isRunning ? 'motion-running' : 'motion-stopped'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {isRunning && children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
