import type { RevenueSection } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartText, ValueAxis } from '@/components/charts/Axes';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { Legend, type LegendItem } from '@/components/charts/Legend';
import { buildRectanglesPath } from '@/components/charts/plotGeometry';
import { Scrubber } from '@/components/charts/Scrubber';
import type { TooltipContent } from '@/components/charts/Tooltip';
import { Column } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { layOutRevenue, REVENUE_CHART_HEIGHT } from './revenueGeometry';

/** Below this chart width, months are labelled by number. */
const MONTH_NAME_MIN_WIDTH = 420;

interface RevenuePlotProps {
  section: RevenueSection;
  tooltips: TooltipContent[];
  width: number;
}

function RevenuePlot({ section, tooltips, width }: RevenuePlotProps): ReactElement {
  const { formatCompact, formatMonthName } = useFormat();
  const { plot, yScale, xPositions, previousBars, currentBars, recordMarks } = layOutRevenue(
    section.months,
    width,
  );
  return (
    <>
      <Svg width={width} height={REVENUE_CHART_HEIGHT}>
        <ValueAxis plot={plot} yScale={yScale} formatTick={(value) => formatCompact(value)} />
        <Path d={buildRectanglesPath(previousBars, 2)} fill={COLORS.dim} />
        <Path d={buildRectanglesPath(currentBars, 2)} fill={COLORS.accent} />
        {recordMarks.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={COLORS.amber} />
        ))}
        {xPositions.map((x, index) => (
          <ChartText
            key={x}
            x={x}
            y={REVENUE_CHART_HEIGHT - 4}
            textAnchor="middle"
            fill={index + 1 === section.latestMonth ? COLORS.text : COLORS.muted}
          >
            {width < MONTH_NAME_MIN_WIDTH ? String(index + 1) : formatMonthName(index + 1)}
          </ChartText>
        ))}
      </Svg>
      <Scrubber
        plot={plot}
        xPositions={xPositions}
        getTooltip={(index) => tooltips[index] ?? { title: '', rows: [] }}
      />
    </>
  );
}

export function RevenueChart({ section }: { section: RevenueSection }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatMonth, formatMonthName, formatPercent, formatTwd } = useFormat();
  const { year, months, latestMonth, firstMonth } = section;
  const tooltips = months.map(({ month, currentTwd, previousTwd, growthPct }) => ({
    title: formatMonthName(month),
    rows: [
      { label: String(year), value: formatTwd(currentTwd) },
      { label: String(year - 1), value: formatTwd(previousTwd) },
      {
        label: t('revenue.growth'),
        value: formatPercent(growthPct, { digits: 1, signed: true }),
        tone: getDirectionTone(growthPct),
      },
    ],
  }));
  const summary = tooltips
    .slice(0, latestMonth)
    .map(
      ({ title, rows }) => `${title}: ${rows.map((row) => `${row.label} ${row.value}`).join(', ')}`,
    )
    .join('. ');
  const legendItems: LegendItem[] = [
    { label: String(year - 1), color: COLORS.dim },
    { label: String(year), color: COLORS.accent },
  ];
  if (months.some((month) => month.isRecord)) {
    legendItems.push({
      label: t('revenue.record', { month: formatMonth(firstMonth) }),
      color: COLORS.amber,
      shape: 'dot',
    });
  }

  return (
    <Column gap="$sm">
      <ChartFrame testID="revenue-chart" height={REVENUE_CHART_HEIGHT} summary={summary}>
        {(width) => <RevenuePlot section={section} tooltips={tooltips} width={width} />}
      </ChartFrame>
      <Legend items={legendItems} />
    </Column>
  );
}
