import { bisectCenter } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS } from '@/constants/tokens';
import type { Bounds, Point } from './plotGeometry';
import { Tooltip, type TooltipContent } from './Tooltip';

const DOT_SIZE = 10;
/** A touch that moves further than this is a drag. */
const DRAG_DISTANCE = 6;
const HOLD_DURATION_MS = 400;
/** A tap this near the crosshair dismisses it. In a dense series the same index is too small to hit. */
const DISMISS_DISTANCE = 12;

interface ScrubberProps {
  plot: Bounds;
  /** Ascending. */
  xPositions: readonly number[];
  /** Where given, the selected point gets a dot. */
  points?: readonly (Point | null)[];
  getTooltip(index: number): TooltipContent;
}

/**
 * Covers a chart with a crosshair and tooltip. A horizontal drag shows them until the finger lifts,
 * a tap or long press pins them, and a vertical drag is left to the page's scroll.
 */
export function Scrubber({ plot, xPositions, points, getTooltip }: ScrubberProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const x = selectedIndex === null ? undefined : xPositions[selectedIndex];
  const selectNearest = (touch: Point): void => setSelectedIndex(bisectCenter(xPositions, touch.x));

  function toggleNearest(touch: Point): void {
    const index = bisectCenter(xPositions, touch.x);
    setSelectedIndex((previousIndex) => {
      if (previousIndex === null) return index;
      const distance = Math.abs((xPositions[previousIndex] ?? Infinity) - touch.x);
      return previousIndex === index || distance < DISMISS_DISTANCE ? null : index;
    });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-12, 12])
    .onStart(selectNearest)
    .onUpdate(selectNearest)
    .onEnd(() => setSelectedIndex(null));
  const hold = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(selectNearest)
    .onUpdate(selectNearest)
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > DRAG_DISTANCE) setSelectedIndex(null);
    });
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_DISTANCE).onStart(toggleNearest);

  const point = selectedIndex === null ? undefined : points?.[selectedIndex];
  return (
    <GestureDetector gesture={Gesture.Race(drag, hold, tap)} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        {selectedIndex !== null && x !== undefined && (
          <>
            <View
              style={[
                styles.crosshair,
                { left: x - 0.5, top: plot.top, height: plot.bottom - plot.top },
              ]}
            />
            {point && (
              <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: point.y - DOT_SIZE / 2 }]} />
            )}
            <Tooltip
              content={getTooltip(selectedIndex)}
              side={x > plot.right * 0.58 ? 'left' : 'right'}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    width: 1,
    backgroundColor: COLORS.softText,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
});
