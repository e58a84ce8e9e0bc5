import type { IsoDate } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Legend } from '@/components/charts/Legend';
import { LineChart, type LineChartGeometry } from '@/components/charts/LineChart';
import { buildLineShape } from '@/components/charts/lineGeometry';
import { Column } from '@/components/Stack';
import { useChartHeight } from '@/components/charts/useChartHeight';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';

const CHART_HEIGHT = 128;

export interface IndicatorSeries {
  label: string;
  values: (number | null)[];
}

interface IndicatorChartProps {
  dates: IsoDate[];
  line: IndicatorSeries;
  /** The smoothed line that accompanies `line`, drawn dashed. */
  signalLine?: IndicatorSeries;
  /** Listed in the tooltip; `renderUnderlay` draws it. */
  histogram?: IndicatorSeries;
  decimalCount: number;
  domainValues: (number | null)[];
  ticks?: number[];
  summary: string;
  renderUnderlay(geometry: LineChartGeometry): ReactNode;
}

export function IndicatorChart({
  line,
  signalLine,
  histogram,
  decimalCount,
  ...chartProps
}: IndicatorChartProps): ReactElement {
  const { formatDate, formatNumber } = useFormat();
  const height = useChartHeight(CHART_HEIGHT);
  const tooltipSeries = [line, signalLine, histogram].filter((series) => series !== undefined);
  return (
    <Column gap="$sm">
      <LineChart
        {...chartProps}
        values={line.values}
        color={COLORS.accent}
        height={height}
        hasArea={false}
        hasGlow={false}
        getTooltip={(index) => ({
          title: formatDate(chartProps.dates[index] ?? ''),
          rows: tooltipSeries.map(({ label, values }) => ({
            label,
            value: formatNumber(values[index] ?? null, { digits: decimalCount }),
          })),
        })}
        renderOverlay={({ xPositions, yScale }) =>
          signalLine && (
            <Path
              d={buildLineShape(xPositions, signalLine.values, yScale).linePath}
              fill="none"
              stroke={COLORS.purple}
              strokeWidth={1.5}
              strokeDasharray={[4, 2]}
            />
          )
        }
      />
      {signalLine && (
        <Legend
          items={[
            { label: line.label, color: COLORS.accent, shape: 'line' },
            { label: signalLine.label, color: COLORS.purple, shape: 'dashed' },
          ]}
        />
      )}
    </Column>
  );
}
