import { bisectCenter } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS } from '@/constants/tokens';
import type { Bounds, Point } from './plotGeometry';
import { Tooltip, type TooltipContent } from './Tooltip';

const DOT_SIZE = 10;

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
 * a tap toggles them, and a vertical drag is left to the page's scroll.
 */
export function Scrubber({ plot, xPositions, points, getTooltip }: ScrubberProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => setSelectedIndex(bisectCenter(xPositions, x)))
    .onUpdate(({ x }) => setSelectedIndex(bisectCenter(xPositions, x)))
    .onEnd(() => setSelectedIndex(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(6)
    .onStart(({ x }) => {
      const index = bisectCenter(xPositions, x);
      setSelectedIndex((previousIndex) => (previousIndex === index ? null : index));
    });

  const x = selectedIndex === null ? undefined : xPositions[selectedIndex];
  const point = selectedIndex === null ? undefined : points?.[selectedIndex];
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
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
