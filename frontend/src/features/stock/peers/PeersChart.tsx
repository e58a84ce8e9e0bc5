import type { PeersSection } from '@sanwen/core';
import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { buildRectanglesPath, DATE_AXIS_HEIGHT } from '@/components/charts/plotGeometry';
import { useChartHeight } from '@/components/charts/useChartHeight';
import { COLORS } from '@/constants/tokens';
import { placeLabels } from './labelPlacement';
import { PeersAxes } from './PeersAxes';
import { buildPeersGeometry, findTouchedBubble } from './peersGeometry';
import { usePeerText } from './usePeerText';

const CHART_HEIGHT = 300;
const ROE_AXIS_WIDTH = 40;

interface PeersChartProps {
  section: PeersSection;
  ownCode: string;
  selectedCode: string | null;
  summary: string;
  /** Called with null for a touch on no bubble. */
  onSelect(code: string | null): void;
}

function PeersPlot({
  section,
  ownCode,
  selectedCode,
  onSelect,
  width,
  height,
}: PeersChartProps & { width: number; height: number }): ReactElement {
  const { getChartLabel } = usePeerText();
  const plot = {
    left: 0,
    right: width - ROE_AXIS_WIDTH,
    top: 0,
    bottom: height - DATE_AXIS_HEIGHT,
  };
  const geometry = buildPeersGeometry(section, plot);
  const { bubbles } = geometry;
  const labelledBubbles = sort(bubbles, ({ peer }) => peer.code !== ownCode).map((bubble) => ({
    ...bubble,
    label: getChartLabel(bubble.peer),
  }));
  const labelBoxes = placeLabels(labelledBubbles, plot);
  const selectedBubble = bubbles.find(({ peer }) => peer.code === selectedCode);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart((touch) => onSelect(findTouchedBubble(bubbles, touch)?.peer.code ?? null));

  return (
    <>
      <Svg width={width} height={height}>
        <PeersAxes plot={plot} width={width} geometry={geometry} medians={section.medians} />
        {/* Hides the grid and median lines behind labels. */}
        <Path d={buildRectanglesPath(labelBoxes)} fill={COLORS.inset} />
        {bubbles.map(({ peer, x, y, radius, isOutlier }) => {
          const isOwn = peer.code === ownCode;
          const color = isOwn ? COLORS.accent : COLORS.purple;
          return (
            <Circle
              key={peer.code}
              testID={`bubble-${peer.code}`}
              cx={x}
              cy={y}
              r={radius}
              fill={color}
              fillOpacity={isOwn ? 0.85 : 0.25}
              stroke={color}
              strokeWidth={1.25}
              strokeDasharray={isOutlier ? [3, 2] : undefined}
            />
          );
        })}
        {selectedBubble && (
          <Circle
            cx={selectedBubble.x}
            cy={selectedBubble.y}
            r={selectedBubble.radius}
            fill={COLORS.text}
            fillOpacity={0.35}
            stroke={COLORS.text}
            strokeWidth={2.5}
          />
        )}
        {labelledBubbles.map(({ peer, label }, index) => {
          const box = labelBoxes[index];
          const isOwn = peer.code === ownCode;
          return (
            box && (
              <ChartText
                key={peer.code}
                x={(box.left + box.right) / 2}
                y={box.bottom - 2.5}
                textAnchor="middle"
                fontWeight={isOwn ? '800' : '500'}
                fill={isOwn ? COLORS.accent : COLORS.softText}
              >
                {label}
              </ChartText>
            )
          );
        })}
      </Svg>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}

export function PeersChart(props: PeersChartProps): ReactElement {
  const height = useChartHeight(CHART_HEIGHT);
  return (
    <ChartFrame testID="peers-chart" height={height} summary={props.summary}>
      {(width) => <PeersPlot {...props} width={width} height={height} />}
    </ChartFrame>
  );
}
