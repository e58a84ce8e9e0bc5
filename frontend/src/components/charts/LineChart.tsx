import type { IsoDate } from '@sanwen/core';
import { max } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatNumber } from '@/utils/numberFormat';
import { DateAxis, LevelLine, RingMarker, ValueAxis } from './Axes';
import { ChartFrame } from './ChartFrame';
import { buildLineShape, type DateSpacing, getDatePositions, type LineShape } from './lineGeometry';
import { LineGlow } from './LineGlow';
import {
  type Bounds,
  createValueScale,
  getPlotBounds,
  getValueTickCount,
  type ValueScale,
} from './plotGeometry';
import { Scrubber } from './Scrubber';
import type { TooltipContent } from './Tooltip';
import { useSvgId } from './useSvgId';

const MAXIMUM_TICK_DIGITS = 3;

export interface LineChartGeometry {
  plot: Bounds;
  xPositions: number[];
  yScale: ValueScale;
  shape: LineShape;
}

interface LineChartProps {
  dates: readonly IsoDate[];
  /** A null value breaks the line. */
  values: readonly (number | null)[];
  color: string;
  height: number;
  summary: string;
  getTooltip(index: number): TooltipContent;
  spacing?: DateSpacing;
  strokeWidth?: number;
  /** Drawn as a dashed level. */
  baseline?: number;
  /** Further values that the value axis must include. */
  domainValues?: readonly (number | null)[];
  /** Space kept free above the plot, such as for a label. */
  headerHeight?: number;
  /** Space kept free between the plot and the date axis, such as for a volume strip. */
  footerHeight?: number;
  hasArea?: boolean;
  hasGlow?: boolean;
  ticks?: number[];
  formatTick?(value: number): string;
  /** SVG elements drawn beneath and above the line. */
  renderUnderlay?(geometry: LineChartGeometry): ReactNode;
  renderOverlay?(geometry: LineChartGeometry): ReactNode;
  testID?: string;
}

/** Gives all `ticks` the same number of decimals: 26.5 and 27.0. */
function createTickFormat(ticks: readonly number[]): (value: number) => string {
  const digits = max(ticks, (tick) => String(tick).split('.')[1]?.length) ?? 0;
  return (value) => formatNumber(value, { digits: Math.min(digits, MAXIMUM_TICK_DIGITS) });
}

function LinePlot({ width, ...props }: LineChartProps & { width: number }): ReactElement {
  const { dates, values, color, height, baseline, hasArea = true, hasGlow = true } = props;
  const gradientId = useSvgId();
  const plot = getPlotBounds(width, height - (props.footerHeight ?? 0), props.headerHeight);
  const xPositions = getDatePositions(dates, plot, props.spacing ?? 'index');
  const yScale = createValueScale(
    [...values, ...(props.domainValues ?? []), baseline ?? null],
    plot,
  );
  const ticks = props.ticks ?? yScale.ticks(getValueTickCount(plot));
  const shape = buildLineShape(xPositions, values, yScale);
  const geometry = { plot, xPositions, yScale, shape };
  const lastPoint = shape.points.at(-1);
  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <ValueAxis
          plot={plot}
          yScale={yScale}
          ticks={ticks}
          formatTick={props.formatTick ?? createTickFormat(ticks)}
        />
        <DateAxis dates={dates} xPositions={xPositions} chartHeight={height} />
        {props.renderUnderlay?.(geometry)}
        {baseline !== undefined && <LevelLine plot={plot} y={yScale(baseline)} />}
        {hasArea && <Path d={shape.areaPath} fill={`url(#${gradientId})`} />}
        <Path
          d={shape.linePath}
          fill="none"
          stroke={color}
          strokeWidth={props.strokeWidth ?? 2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {props.renderOverlay?.(geometry)}
        {lastPoint && <RingMarker point={lastPoint} color={color} />}
      </Svg>
      {hasGlow && <LineGlow shape={shape} color={color} />}
      <Scrubber
        key={dates[0]}
        plot={plot}
        xPositions={xPositions}
        points={shape.points}
        getTooltip={props.getTooltip}
      />
    </>
  );
}

/** A dated line with axes, shading, running light and scrubbing. */
export function LineChart(props: LineChartProps): ReactElement {
  return (
    <ChartFrame height={props.height} summary={props.summary} testID={props.testID}>
      {(width) => <LinePlot {...props} width={width} />}
    </ChartFrame>
  );
}
