import type { IsoDate } from '@sanwen/core';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Text as SvgText, type TextProps } from 'react-native-svg';
import { COLORS, FONT_FAMILY, TEXT_STYLES } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { type DateTick, getDateTicks } from './dateTicks';
import {
  type Bounds,
  getValueTickCount,
  type Point,
  VALUE_AXIS_WIDTH,
  type ValueScale,
} from './plotGeometry';

/** SVG text in the app's font. `y` is the baseline. */
export function ChartText(props: TextProps): ReactElement {
  return (
    <SvgText
      fill={COLORS.muted}
      fontFamily={FONT_FAMILY}
      fontSize={TEXT_STYLES.caption.fontSize}
      fontWeight="500"
      {...props}
    />
  );
}

interface ValueAxisProps {
  plot: Bounds;
  yScale: ValueScale;
  formatTick(value: number): string;
  ticks?: number[];
}

/** Gridlines, labelled to the right of the plot. */
export function ValueAxis({ plot, yScale, formatTick, ticks }: ValueAxisProps): ReactElement {
  const values = ticks ?? yScale.ticks(getValueTickCount(plot));
  return (
    <G>
      <Path
        d={values.map((value) => `M${plot.left},${yScale(value)}H${plot.right}`).join('')}
        stroke={COLORS.gridline}
      />
      {values.map((value) => (
        <ChartText
          key={value}
          x={plot.right + VALUE_AXIS_WIDTH}
          y={yScale(value) + 4}
          textAnchor="end"
        >
          {formatTick(value)}
        </ChartText>
      ))}
    </G>
  );
}

interface DateAxisProps {
  dates: readonly IsoDate[];
  xPositions: readonly number[];
  chartHeight: number;
}

export function DateAxis({ dates, xPositions, chartHeight }: DateAxisProps): ReactElement {
  const { formatMonthDay, formatMonthName } = useFormat();
  function formatTick({ date, unit }: DateTick): string {
    const monthNumber = Number(date.slice(5, 7));
    if (unit === 'day') return formatMonthDay(date);
    return unit === 'year' || monthNumber === 1 ? date.slice(0, 4) : formatMonthName(monthNumber);
  }
  return (
    <G>
      {getDateTicks(dates, xPositions).map((tick) => (
        <ChartText key={tick.date} x={tick.x} y={chartHeight - 4} textAnchor="middle">
          {formatTick(tick)}
        </ChartText>
      ))}
    </G>
  );
}

/** A dashed horizontal line across the plot. */
export function LevelLine({
  plot,
  y,
  color = COLORS.dim,
}: {
  plot: Bounds;
  y: number;
  color?: string;
}): ReactElement {
  return (
    <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={color} strokeDasharray={[4, 4]} />
  );
}

export function RingMarker({ point, color }: { point: Point; color: string }): ReactElement {
  return (
    <G>
      <Circle cx={point.x} cy={point.y} r={8} fill={color} opacity={0.22} />
      <Circle
        cx={point.x}
        cy={point.y}
        r={3.5}
        fill={COLORS.card}
        stroke={color}
        strokeWidth={2.5}
      />
    </G>
  );
}
