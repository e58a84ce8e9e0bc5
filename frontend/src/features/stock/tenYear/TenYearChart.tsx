import {
  fromEpochDay,
  getPricePoints,
  type IsoDate,
  type PriceSection,
  type TenYearSection,
} from '@sanwen/core';
import { bisectLeft } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartText, LevelLine } from '@/components/charts/Axes';
import { LineChart, type LineChartGeometry } from '@/components/charts/LineChart';
import { VALUE_AXIS_WIDTH } from '@/components/charts/plotGeometry';
import type { TooltipContent } from '@/components/charts/Tooltip';
import { useChartHeight } from '@/components/charts/useChartHeight';
import { COLORS, SPACE } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { getLabelCenterX } from './tenYearGeometry';

const CHART_HEIGHT = 240;
const LABEL_HEIGHT = 18;
const KNOB_WIDTH = 38;
const KNOB_HEIGHT = 20;

interface ExtremeProps {
  geometry: LineChartGeometry;
  side: 'high' | 'low';
  price: number;
  date: IsoDate;
  dates: IsoDate[];
}

/** The label lies outside the range, where the price line cannot cross it. */
function Extreme({ geometry, side, price, date, dates }: ExtremeProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatPrice } = useFormat();
  const { plot, xPositions, yScale } = geometry;
  const x = xPositions[bisectLeft(dates, date)] ?? plot.right;
  const y = yScale(price);
  const label = t(`tenYear.${side}`, { price: formatPrice(price), date: formatDate(date) });
  return (
    <G>
      <LevelLine plot={plot} y={y} />
      <Circle cx={x} cy={y} r={3.5} fill={COLORS.text} stroke={COLORS.card} />
      <ChartText
        x={getLabelCenterX(label, x, plot)}
        y={side === 'high' ? y - 10 : y + LABEL_HEIGHT}
        textAnchor="middle"
        fontWeight="700"
        fill={COLORS.text}
      >
        {label}
      </ChartText>
    </G>
  );
}

interface PositionGaugeProps {
  geometry: LineChartGeometry;
  section: TenYearSection;
  position: number;
}

/** Stands in place of the value axis: a track from the low to the high, filled up to the close. */
function PositionGauge({ geometry, section, position }: PositionGaugeProps): ReactElement {
  const { formatPercent } = useFormat();
  const x = geometry.plot.right + VALUE_AXIS_WIDTH - KNOB_WIDTH / 2;
  const lowY = geometry.yScale(section.low);
  const highY = geometry.yScale(section.high);
  const y = lowY + (highY - lowY) * position;
  return (
    <G strokeWidth={6} strokeLinecap="round">
      <Path d={`M${x},${lowY}V${highY}`} stroke={COLORS.outline} />
      <Path d={`M${x},${lowY}V${y}`} stroke={COLORS.accent} />
      <Rect
        x={x - KNOB_WIDTH / 2}
        y={y - KNOB_HEIGHT / 2}
        width={KNOB_WIDTH}
        height={KNOB_HEIGHT}
        rx={KNOB_HEIGHT / 2}
        fill={COLORS.text}
      />
      <ChartText x={x} y={y + 4} textAnchor="middle" fontWeight="800" fill={COLORS.page}>
        {formatPercent(position * 100, { digits: 0 })}
      </ChartText>
    </G>
  );
}

interface TenYearChartProps {
  price: PriceSection;
  section: TenYearSection;
  /** From 0 at the low to 1 at the high; null when the two are equal. */
  position: number | null;
  priceLabel: string;
  summary: string;
}

export function TenYearChart({
  price,
  section,
  position,
  priceLabel,
  summary,
}: TenYearChartProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatPercent, formatPrice } = useFormat();
  const { high, highDate, low, lowDate, startDate } = section;
  const { days, closes } = getPricePoints(price, startDate);
  const height = useChartHeight(CHART_HEIGHT);
  const dates = days.map(fromEpochDay);

  function getTooltip(index: number): TooltipContent {
    const close = closes[index] ?? high;
    return {
      title: formatDate(dates[index] ?? startDate),
      rows: [
        { label: priceLabel, value: formatPrice(close) },
        {
          label: t('tenYear.fromHigh'),
          value: formatPercent((close / high - 1) * 100, { digits: 1 }),
        },
      ],
    };
  }

  return (
    <LineChart
      testID="ten-year-chart"
      dates={dates}
      values={closes}
      domainValues={[low, high]}
      spacing="time"
      color={COLORS.accent}
      strokeWidth={1.75}
      height={height}
      headerHeight={LABEL_HEIGHT / 2}
      footerHeight={LABEL_HEIGHT + SPACE.xs}
      ticks={[]}
      summary={summary}
      getTooltip={getTooltip}
      renderOverlay={(geometry) => (
        <G>
          <Extreme geometry={geometry} side="high" price={high} date={highDate} dates={dates} />
          <Extreme geometry={geometry} side="low" price={low} date={lowDate} dates={dates} />
          {position !== null && (
            <PositionGauge geometry={geometry} section={section} position={position} />
          )}
        </G>
      )}
    />
  );
}
