import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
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
const HALO_MARGIN = 26;
/** A band of light is not discernible in a shorter bar. */
const MINIMUM_SWEEP_LENGTH = 12;

function toSweep(bar: FlowBar): Sweep {
  return {
    clipPath: buildRectanglePath(bar, BAR_RADIUS),
    bounds: bar,
    direction: 'left',
    intensity: 0.2 + 0.5 * bar.strength,
  };
}

interface BarGroupProps {
  bars: FlowBar[];
  side: 'left' | 'right';
  color: string;
}

/** Bars that are brightest at the axis, each over a halo that grows with its amount. */
function BarGroup({ bars, side, color }: BarGroupProps): ReactElement {
  const id = useSvgId();
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}bar`} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={color} stopOpacity={side === 'left' ? 0.62 : 1} />
          <Stop offset={1} stopColor={color} stopOpacity={side === 'left' ? 1 : 0.62} />
        </LinearGradient>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0} stopColor={color} stopOpacity={0.55} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.18} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {bars.map((bar) => (
        <G key={bar.top}>
          <Ellipse
            cx={(bar.left + bar.right) / 2}
            cy={(bar.top + bar.bottom) / 2}
            rx={(bar.right - bar.left) / 2 + HALO_MARGIN * bar.strength}
            ry={22}
            fill={`url(#${id}halo)`}
            fillOpacity={bar.strength}
          />
          <Path d={buildRectanglePath(bar, BAR_RADIUS)} fill={`url(#${id}bar)`} />
        </G>
      ))}
    </G>
  );
}

interface FlowBarsPlotProps {
  layout: FlowBarLayout;
  width: number;
  height: number;
}

/** The picture behind the rows of `FlowBars`. */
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
          <BarGroup bars={inflows} side="right" color={rise.color} />
          <BarGroup bars={outflows} side="left" color={fall.color} />
        </Svg>
      </View>
      <SweepGlow
        sweeps={bars.filter((bar) => bar.right - bar.left >= MINIMUM_SWEEP_LENGTH).map(toSweep)}
      />
    </View>
  );
}
