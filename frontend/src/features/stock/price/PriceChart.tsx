import { fromEpochDay, type PriceMark, type PricePoints } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import { LineChart, type LineChartGeometry } from '@/components/charts/LineChart';
import { buildRectanglesPath, VALUE_AXIS_WIDTH } from '@/components/charts/plotGeometry';
import type { TooltipContent } from '@/components/charts/Tooltip';
import { useChartHeight } from '@/components/charts/useChartHeight';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { getVolumeBars, MARK_BADGE_SIZE, placeMarks } from './priceGeometry';
import { MarkBadges } from './PriceMarks';

const CHART_HEIGHT = 240;
const VOLUME_HEIGHT = 30;
const VOLUME_GAP = 6;

interface PriceChartProps {
  points: PricePoints;
  isThinned: boolean;
  marks: PriceMark[];
  startClose: number;
  priceLabel: string;
  color: string;
  summary: string;
}

export function PriceChart({
  points: { days, closes, volumeShares },
  isThinned,
  marks,
  startClose,
  priceLabel,
  color,
  summary,
}: PriceChartProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatLots, formatPercent, formatPrice } = useFormat();
  const height = useChartHeight(CHART_HEIGHT);
  const dates = days.map(fromEpochDay);
  const footerHeight = VOLUME_HEIGHT + VOLUME_GAP + (marks.length > 0 ? MARK_BADGE_SIZE : 0);

  function getTooltip(index: number): TooltipContent {
    const date = dates[index] ?? '';
    const close = closes[index] ?? startClose;
    const changePct = (close / startClose - 1) * 100;
    return {
      title: formatDate(date),
      rows: [
        { label: priceLabel, value: formatPrice(close) },
        {
          label: t('price.sinceStart'),
          value: formatPercent(changePct, { signed: true }),
          tone: getDirectionTone(changePct),
        },
        {
          label: t(isThinned ? 'price.meanVolume' : 'price.volume'),
          value: formatLots(volumeShares[index] ?? null),
        },
        ...marks
          .filter((mark) => mark.date === date)
          .map(({ kind }) => ({ label: t(`price.markKinds.${kind}`), value: '' })),
      ],
    };
  }

  function renderFooter({ plot, xPositions, shape }: LineChartGeometry): ReactElement {
    const bottom = plot.bottom + footerHeight;
    const strip = { ...plot, top: bottom - VOLUME_HEIGHT, bottom };
    return (
      <G>
        <Path
          d={buildRectanglesPath(getVolumeBars(xPositions, volumeShares, strip))}
          fill={COLORS.dim}
        />
        <ChartText x={plot.right + VALUE_AXIS_WIDTH} y={bottom - 1} textAnchor="end">
          {t('price.volumeAxis')}
        </ChartText>
        <MarkBadges
          placements={placeMarks(marks, dates, shape.points)}
          y={strip.top - MARK_BADGE_SIZE / 2}
        />
      </G>
    );
  }

  return (
    <LineChart
      testID="price-chart"
      dates={dates}
      values={closes}
      spacing={isThinned ? 'time' : 'index'}
      color={color}
      height={height}
      footerHeight={footerHeight}
      baseline={startClose}
      summary={summary}
      getTooltip={getTooltip}
      renderUnderlay={renderFooter}
    />
  );
}
