import { HEALTH_CHECK_RULES, type HealthCheck } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { ChartText, LevelLine, ValueAxis } from '@/components/charts/Axes';
import { getBands, getBarBounds } from '@/components/charts/barGeometry';
import { ChartFrame } from '@/components/charts/ChartFrame';
import {
  buildRectanglePath,
  createValueScale,
  getPlotBounds,
} from '@/components/charts/plotGeometry';
import { Scrubber } from '@/components/charts/Scrubber';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/utils/numberFormat';
import { formatHealthFigure, formatHealthPeriod } from './healthFormat';
import { listThresholds } from './healthGeometry';
import { STATUS_APPEARANCE } from './statusAppearance';

const HEIGHT = 140;

/** "26Q2", "26/07" or "2025". */
function abbreviatePeriod(period: string): string {
  return period.length === 4 ? period : period.slice(2).replace('-', '/');
}

export function HealthTrendChart({ check }: { check: HealthCheck }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const rule = HEALTH_CHECK_RULES[check.id];
  // A check that counts periods charts each period's amount against zero.
  const countsPeriods = rule.periodCount !== undefined;
  const thresholds = countsPeriods ? [0] : listThresholds(rule);
  const seriesName = t(`health.checks.${check.id}.trend`);
  const points = check.trend.periods.map((period, index) => {
    const value = check.trend.values[index] ?? null;
    return {
      period,
      value,
      title: formatHealthPeriod(format, period),
      text: formatHealthFigure(t, format, { checkId: check.id, value, unit: rule.trendUnit }),
    };
  });

  /** Only the periods that decide the check are coloured. */
  function getBarColor(value: number, index: number): string {
    if (index < points.length - (rule.periodCount ?? 1)) return COLORS.dim;
    const periodStatus = value > 0 ? 'pass' : 'fail';
    return STATUS_APPEARANCE[countsPeriods ? periodStatus : check.status].color;
  }

  function formatTick(value: number): string {
    if (check.id === 'currentRatio')
      return formatHealthFigure(t, format, { checkId: check.id, value, unit: rule.trendUnit });
    return format.formatCompact(value) + (rule.trendUnit === 'percent' ? '%' : '');
  }

  function renderPlot(width: number): ReactElement {
    const plot = getPlotBounds(width, HEIGHT);
    const yScale = createValueScale([0, ...thresholds, ...check.trend.values], plot);
    const { centers, bandWidth } = getBands(points.length, plot);
    return (
      <>
        <Svg width={width} height={HEIGHT}>
          <ValueAxis plot={plot} yScale={yScale} ticks={yScale.ticks(3)} formatTick={formatTick} />
          {points.map(({ period, value }, index) => {
            const x = centers[index] ?? 0;
            return (
              <G key={period}>
                {value === null ? (
                  <ChartText x={x} y={yScale(0) - 4} textAnchor="middle">
                    {MISSING_VALUE}
                  </ChartText>
                ) : (
                  <Path
                    d={buildRectanglePath(
                      getBarBounds(x, Math.min(32, bandWidth * 0.62), value, yScale),
                      2,
                    )}
                    fill={getBarColor(value, index)}
                  />
                )}
                {index % 2 === 1 && (
                  <ChartText x={x} y={HEIGHT - 4} textAnchor="middle">
                    {abbreviatePeriod(period)}
                  </ChartText>
                )}
              </G>
            );
          })}
          {thresholds.map((threshold) => (
            <LevelLine key={threshold} plot={plot} y={yScale(threshold)} color={COLORS.text} />
          ))}
        </Svg>
        <Scrubber
          plot={plot}
          xPositions={centers}
          getTooltip={(index) => ({
            title: points[index]?.title ?? '',
            rows: [
              { label: t(`health.checks.${check.id}.name`), value: points[index]?.text ?? '' },
            ],
          })}
        />
      </>
    );
  }

  return (
    <ChartFrame
      testID="health-trend-chart"
      height={HEIGHT}
      summary={`${seriesName}. ${points.map(({ title, text }) => `${title}: ${text}`).join(', ')}`}
    >
      {renderPlot}
    </ChartFrame>
  );
}
