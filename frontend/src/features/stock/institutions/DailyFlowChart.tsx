import type { IsoDate } from '@sanwen/core';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { DateAxis, LevelLine, RingMarker, ValueAxis } from '@/components/charts/Axes';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { Legend } from '@/components/charts/Legend';
import { Scrubber } from '@/components/charts/Scrubber';
import { SweepGlow } from '@/components/charts/SweepGlow';
import type { TooltipContent } from '@/components/charts/Tooltip';
import { Column } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { accumulateFlows, DAILY_CHART_HEIGHT, layOutDailyFlows } from './flowGeometry';
import { buildFlowSweeps } from './flowSweeps';

const PANEL_TICK_COUNT = 3;

interface DailyFlowChartProps {
  dates: IsoDate[];
  /** Net shares; null on a day without a report. */
  dailyNets: (number | null)[];
  investorName: string;
}

function DailyFlowPlot({
  dates,
  dailyNets,
  width,
}: DailyFlowChartProps & { width: number }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatCompact, formatDate, formatLots } = useFormat();
  const tones = useTones();
  const { plot, xPositions, cumulative, daily } = layOutDailyFlows(dailyNets, width);
  const sweeps = buildFlowSweeps(daily.bars, 'vertical');
  const cumulativeNets = accumulateFlows(dailyNets);
  const lastPoint = cumulative.shape.points.at(-1);

  function getTooltip(index: number): TooltipContent {
    const figures = [
      { label: t('institutions.thatDay'), net: dailyNets[index] ?? null },
      { label: t('institutions.cumulative'), net: cumulativeNets[index] ?? null },
    ];
    return {
      title: formatDate(dates[index] ?? ''),
      rows: figures.map(({ label, net }) => ({
        label,
        value: formatLots(net, { signed: true }),
        tone: getDirectionTone(net),
      })),
    };
  }

  return (
    <>
      <Svg width={width} height={DAILY_CHART_HEIGHT}>
        {[cumulative, daily].map((panel) => (
          <ValueAxis
            key={panel.plot.top}
            plot={panel.plot}
            yScale={panel.yScale}
            ticks={panel.yScale.ticks(PANEL_TICK_COUNT)}
            formatTick={(lots) => formatCompact(lots)}
          />
        ))}
        <LevelLine plot={plot} y={cumulative.yScale(0)} />
        <DateAxis dates={dates} xPositions={xPositions} chartHeight={DAILY_CHART_HEIGHT} />
        {sweeps.map(({ tone, clipPath }) => (
          <Path key={tone} d={clipPath} fill={tones[tone].color} />
        ))}
        <Path
          d={cumulative.shape.linePath}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {lastPoint && <RingMarker point={lastPoint} color={COLORS.accent} />}
      </Svg>
      <SweepGlow sweeps={sweeps} />
      <Scrubber
        plot={plot}
        xPositions={xPositions}
        points={cumulative.shape.points}
        getTooltip={getTooltip}
      />
    </>
  );
}

export function DailyFlowChart(props: DailyFlowChartProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatLots } = useFormat();
  const tones = useTones();
  const { dailyNets, investorName } = props;
  const summary = t('institutions.dailySummary', {
    investor: investorName,
    buyingDays: dailyNets.filter((net) => (net ?? 0) > 0).length,
    sellingDays: dailyNets.filter((net) => (net ?? 0) < 0).length,
    lots: formatLots(sum(dailyNets), { signed: true }),
  });
  return (
    <Column gap="$sm">
      <ChartFrame testID="daily-flow-chart" height={DAILY_CHART_HEIGHT} summary={summary}>
        {(width) => <DailyFlowPlot {...props} width={width} />}
      </ChartFrame>
      <Legend
        items={[
          { label: t('institutions.cumulative'), color: COLORS.accent, shape: 'line' },
          { label: t('institutions.netBuy'), color: tones.rise.color },
          { label: t('institutions.netSell'), color: tones.fall.color },
        ]}
      />
    </Column>
  );
}
