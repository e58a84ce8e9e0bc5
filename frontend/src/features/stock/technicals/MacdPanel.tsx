import { type IsoDate, MACD_SETTINGS, type TechnicalsSection } from '@sanwen/core';
import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { getBands, getBarBounds } from '@/components/charts/barGeometry';
import type { LineChartGeometry } from '@/components/charts/LineChart';
import { buildRectanglesPath } from '@/components/charts/plotGeometry';
import { ZoneGauge } from '@/components/charts/ZoneGauge';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { Headline } from '../Headline';
import { IndicatorChart } from './IndicatorChart';
import { computeHistogram, getMacdGaugePosition } from './macdGeometry';

const MAXIMUM_BAR_WIDTH = 7;
const BAR_WIDTH_RATIO = 0.65;

interface HistogramProps {
  values: (number | null)[];
  geometry: LineChartGeometry;
}

function Histogram({
  values,
  geometry: { plot, xPositions, yScale },
}: HistogramProps): ReactElement {
  const tones = useTones();
  const { bandWidth } = getBands(values.length, plot);
  const barWidth = Math.min(MAXIMUM_BAR_WIDTH, bandWidth * BAR_WIDTH_RATIO);
  const bars = xPositions.map((x, index) => ({ x, value: values[index] ?? 0 }));
  return (
    <G fillOpacity={0.65}>
      {(['rise', 'fall'] as const).map((tone) => (
        <Path
          key={tone}
          fill={tones[tone].color}
          d={buildRectanglesPath(
            bars
              .filter(({ value }) => getDirectionTone(value) === tone)
              .map(({ x, value }) => getBarBounds(x, barWidth, value, yScale)),
          )}
        />
      ))}
    </G>
  );
}

interface MacdPanelProps {
  zone: NonNullable<TechnicalsSection['zones']['macd']>;
  dates: IsoDate[];
  series: TechnicalsSection['series'];
}

export function MacdPanel({ zone, dates, series }: MacdPanelProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatNumber } = useFormat();
  const { macd, macdSignal } = series;
  const histogram = computeHistogram(macd, macdSignal);
  const [lowestValue = null, highestValue = null] = extent(macd, (value) => value);
  // MACD is in units of price, so a low-priced security needs a third decimal.
  const digits = macd.some((value) => Math.abs(value ?? 0) >= 1) ? 2 : 3;
  const figures = {
    ...MACD_SETTINGS,
    name: t('technicals.macd.line'),
    zone: t(`technicals.macd.zones.${zone}`),
    value: formatNumber(macd.at(-1) ?? null, { digits }),
    signal: formatNumber(macdSignal.at(-1) ?? null, { digits }),
    low: formatNumber(lowestValue, { digits }),
    high: formatNumber(highestValue, { digits }),
    dayCount: dates.length,
  };
  return (
    <Column testID="indicator-macd" gap="$sm">
      <Headline
        isCompact
        figure={`${figures.name} ${figures.value}`}
        caption={t('technicals.macd.caption', figures)}
        accessory={<Chip label={figures.zone} tone={zone === 'at_signal' ? 'neutral' : 'purple'} />}
      />
      <ZoneGauge
        zones={(['below_signal', 'above_signal'] as const).map((gaugeZone) => ({
          label: t(`technicals.macd.zones.${gaugeZone}`),
          tone: 'purple',
          size: 50,
          isCurrent: gaugeZone === zone,
        }))}
        position={getMacdGaugePosition(histogram)}
        summary={t('technicals.gaugeSummary', figures)}
      />
      <IndicatorChart
        dates={dates}
        line={{ label: figures.name, values: macd }}
        signalLine={{ label: t('technicals.macd.signalLine'), values: macdSignal }}
        histogram={{ label: t('technicals.macd.histogram'), values: histogram }}
        decimalCount={digits}
        domainValues={[0, ...macdSignal, ...histogram]}
        summary={t('technicals.chartSummary', figures)}
        renderUnderlay={(geometry) => <Histogram values={histogram} geometry={geometry} />}
      />
    </Column>
  );
}
