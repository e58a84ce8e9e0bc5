import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { MotionLayer } from '@/components/charts/MotionLayer';
import { buildRectanglePath } from '@/components/charts/plotGeometry';
import { type Sweep, SweepGlow } from '@/components/charts/SweepGlow';
import { useSvgId } from '@/components/charts/useSvgId';
import { COLORS } from '@/constants/tokens';
import { useTones } from '@/hooks/useTones';
import type { FlowBar, FlowBarLayout } from './flowBarGeometry';
import { FlowParticles } from './FlowParticles';

const BAR_RADIUS = 3;
const HALO_RADIUS = 22;
/** A band of light is not discernible in a shorter bar. */
const MINIMUM_SWEEP_LENGTH = 12;

function toSweep(bar: FlowBar): Sweep {
  return {
    clipPath: buildRectanglePath(bar, BAR_RADIUS),
    bounds: bar,
    direction: 'left',
    intensity: 0.15 + 0.45 * bar.strength,
  };
}

interface BarGroupProps {
  bars: FlowBar[];
  axisX: number;
  /** The plot's edge on this side of the axis. */
  edgeX: number;
  color: string;
}

/** Each bar lies in a beam that fades toward the edge, over a halo. Both brighten with the amount. */
function BarGroup({ bars, axisX, edgeX, color }: BarGroupProps): ReactElement {
  const id = useSvgId();
  const outward = edgeX > axisX ? { x1: 0, x2: 1 } : { x1: 1, x2: 0 };
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}bar`} {...outward} y1={0} y2={0}>
          <Stop offset={0} stopColor={color} stopOpacity={0.7} />
          <Stop offset={1} stopColor={color} />
        </LinearGradient>
        <LinearGradient id={`${id}beam`} {...outward} y1={0} y2={0}>
          <Stop offset={0} stopColor={color} stopOpacity={0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0} stopColor={color} stopOpacity={0.9} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {bars.map((bar) => {
        const barPath = buildRectanglePath(bar, BAR_RADIUS);
        const beam = { ...bar, left: Math.min(axisX, edgeX), right: Math.max(axisX, edgeX) };
        return (
          <G key={bar.top}>
            <Path
              d={buildRectanglePath(beam)}
              fill={`url(#${id}beam)`}
              fillOpacity={bar.strength}
            />
            <Circle
              cx={bar.amount > 0 ? bar.right : bar.left}
              cy={(bar.top + bar.bottom) / 2}
              r={HALO_RADIUS}
              fill={`url(#${id}halo)`}
              fillOpacity={bar.strength}
            />
            <Path d={barPath} fill={COLORS.card} />
            <Path d={barPath} fill={`url(#${id}bar)`} />
          </G>
        );
      })}
    </G>
  );
}

interface FlowBarsPlotProps {
  layout: FlowBarLayout;
  width: number;
  height: number;
}

/** The graphics layer behind the rows of `FlowBars`. */
export function FlowBarsPlot({
  layout: { axisX, bars },
  width,
  height,
}: FlowBarsPlotProps): ReactElement {
  const { rise, fall } = useTones();
  const inflows = bars.filter((bar) => bar.amount > 0);
  const outflows = bars.filter((bar) => bar.amount < 0);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <MotionLayer>
        <FlowParticles bars={inflows} side="right" width={width - axisX} color={rise.color} />
        <FlowParticles bars={outflows} side="left" width={axisX} color={fall.color} />
      </MotionLayer>
      <View>
        <Svg width={width} height={height}>
          <Line x1={axisX} x2={axisX} y2={height} stroke={COLORS.outline} />
          <BarGroup bars={inflows} axisX={axisX} edgeX={width} color={rise.color} />
          <BarGroup bars={outflows} axisX={axisX} edgeX={0} color={fall.color} />
        </Svg>
      </View>
      <SweepGlow
        sweeps={bars.filter((bar) => bar.right - bar.left >= MINIMUM_SWEEP_LENGTH).map(toSweep)}
      />
    </View>
  );
}
