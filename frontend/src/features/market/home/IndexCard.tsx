import { INDEX_RANGES, type IndexQuote, type IndexRange, type IndexSeries } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { clampNumber } from '@/components/charts/plotGeometry';
import type { TooltipContent } from '@/components/charts/Tooltip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { IndexQuoteBlock } from '../shared/IndexQuoteBlock';

/** The height of everything else in Home's first screenful, which the chart must leave room for. */
const RESERVED_HEIGHT = 574;
const CHART_HEIGHTS = { minimum: 96, maximum: 200 };

function IndexChart({ series, range }: { series: IndexSeries; range: IndexRange }): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate, formatNumber, formatPercent } = useFormat();
  const tones = useTones();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const { startIndex } = series.ranges[range];
  const dates = series.dates.slice(startIndex);
  const closes = series.closes.slice(startIndex);
  const getDateLabel = (index: number): string => formatDate(dates.at(index) ?? '');
  const getCloseLabel = (index: number): string =>
    formatNumber(closes.at(index) ?? null, { digits: 2 });

  function getTooltip(index: number): TooltipContent {
    const previousClose = series.closes[startIndex + index - 1];
    const close = closes[index];
    const changePct = close && previousClose ? (close / previousClose - 1) * 100 : null;
    return {
      title: getDateLabel(index),
      rows: [
        { label: t('index.close'), value: getCloseLabel(index) },
        {
          label: t('index.dayChange'),
          value: formatPercent(changePct, { signed: true }),
          tone: getDirectionTone(changePct),
        },
      ],
    };
  }

  return (
    <LineChart
      testID="index-chart"
      dates={dates}
      values={closes}
      baseline={closes[0]}
      color={tones[getDirectionTone((closes.at(-1) ?? 0) - (closes[0] ?? 0))].color}
      height={clampNumber(freeHeight, CHART_HEIGHTS.minimum, CHART_HEIGHTS.maximum)}
      summary={t('index.chartSummary', {
        first: getCloseLabel(0),
        firstDate: getDateLabel(0),
        last: getCloseLabel(-1),
        lastDate: getDateLabel(-1),
      })}
      getTooltip={getTooltip}
    />
  );
}

export function IndexCard({
  quote,
  series,
}: {
  quote: IndexQuote | null;
  series: IndexSeries;
}): ReactElement {
  const { t } = useTranslation('market');
  const { formatPercent } = useFormat();
  const [range, setRange] = useState<IndexRange>('6M');
  const options = INDEX_RANGES.map((value) => {
    const name = t(`index.ranges.${value}`);
    const { changePct } = series.ranges[value];
    const change = formatPercent(changePct, { digits: 1, signed: true });
    return { value, label: changePct === null ? name : `${name}  ${change}` };
  });
  return (
    <Card tone={getDirectionTone(quote?.change ?? null)}>
      <IndexQuoteBlock quote={quote} />
      {series.dates.length > 1 && (
        <>
          <IndexChart series={series} range={range} />
          <SegmentedControl
            label={t('index.range')}
            options={options}
            value={range}
            onChange={setRange}
          />
        </>
      )}
    </Card>
  );
}
