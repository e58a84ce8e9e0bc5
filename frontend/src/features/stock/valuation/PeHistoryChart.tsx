import { VALUATION_PERCENTILES, type ValuationSection } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { LevelLine } from '@/components/charts/Axes';
import { Legend, type LegendItem } from '@/components/charts/Legend';
import { LineChart, type LineChartGeometry } from '@/components/charts/LineChart';
import { buildRectanglePath } from '@/components/charts/plotGeometry';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { formatPe } from '../overview/evidence';
import { buildPeChartModel } from './peChartModel';

type PeBands = NonNullable<ValuationSection['bands']>;

function BandZones({ bands, plot, yScale }: LineChartGeometry & { bands: PeBands }): ReactElement {
  const cheapY = yScale(bands.cheap);
  const expensiveY = yScale(bands.expensive);
  return (
    <G>
      <Path
        d={buildRectanglePath({ ...plot, bottom: expensiveY })}
        fill={COLORS.amber}
        opacity={0.1}
      />
      <Path d={buildRectanglePath({ ...plot, top: cheapY })} fill={COLORS.accent} opacity={0.12} />
      <LevelLine plot={plot} y={expensiveY} color={COLORS.amber} />
      <LevelLine plot={plot} y={cheapY} color={COLORS.accent} />
    </G>
  );
}

export function PeHistoryChart({
  section,
  bands,
}: {
  section: ValuationSection;
  bands: PeBands;
}): ReactElement {
  const { t } = useTranslation('stock');
  const { formatDate, formatNumber } = useFormat();
  const { dates, values, plottedValues, ceiling } = buildPeChartModel(section, bands.expensive);
  const describeBand = (band: 'cheap' | 'expensive'): string =>
    t('valuation.band', {
      percentile: VALUATION_PERCENTILES[band],
      pe: formatNumber(bands[band], { digits: 1 }),
    });
  const legendItems: LegendItem[] = [
    { label: describeBand('cheap'), color: COLORS.accent, shape: 'dashed' },
    { label: describeBand('expensive'), color: COLORS.amber, shape: 'dashed' },
  ];
  if (section.pe !== null)
    legendItems.push({ label: t('valuation.today'), color: COLORS.text, shape: 'dot' });
  const notes = [...new Set(section.gaps.map((gap) => t(`valuation.gaps.${gap.kind}`)))];
  if (ceiling !== null) notes.push(t('valuation.ceiling', { pe: formatNumber(ceiling) }));

  return (
    <Column gap="$sm">
      <LineChart
        testID="pe-chart"
        dates={dates}
        values={plottedValues}
        domainValues={[bands.cheap, bands.expensive]}
        spacing="time"
        color={COLORS.softText}
        strokeWidth={1.5}
        height={190}
        hasArea={false}
        hasGlow={false}
        summary={t('valuation.chartSummary', {
          cheap: describeBand('cheap'),
          expensive: describeBand('expensive'),
          pe: formatPe(section.pe),
        })}
        getTooltip={(index) => ({
          title: formatDate(dates[index] ?? ''),
          rows: [{ label: t('valuation.pe'), value: formatPe(values[index] ?? null) }],
        })}
        renderUnderlay={(geometry) => <BandZones {...geometry} bands={bands} />}
      />
      <Legend items={legendItems} />
      {notes.length > 0 && (
        <Text variant="caption" muted>
          {notes.join(' ')}
        </Text>
      )}
    </Column>
  );
}
