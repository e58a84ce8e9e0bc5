import { type IsoDate, KD_SETTINGS, type OscillatorZone, RSI_SETTINGS } from '@sanwen/core';
import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { buildRectanglesPath } from '@/components/charts/plotGeometry';
import { ZoneGauge } from '@/components/charts/ZoneGauge';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import type { Tone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Headline';
import { IndicatorChart, type IndicatorSeries } from './IndicatorChart';

const SETTINGS = { rsi: RSI_SETTINGS, kd: KD_SETTINGS };
const ZONES: OscillatorZone[] = ['oversold', 'neutral', 'overbought'];
/** The value axis reaches at least this far into each outer zone. */
const VISIBLE_ZONE_DEPTH = 10;

/** Both outer zones share a tone, so that neither reads as good or bad. */
function getZoneTone(zone: OscillatorZone): Tone {
  return zone === 'neutral' ? 'neutral' : 'purple';
}

interface OscillatorPanelProps {
  indicator: keyof typeof SETTINGS;
  zone: OscillatorZone;
  dates: IsoDate[];
  line: IndicatorSeries;
  signalLine?: IndicatorSeries;
}

/** An indicator that runs from 0 to 100. */
export function OscillatorPanel({
  indicator,
  zone,
  dates,
  line,
  signalLine,
}: OscillatorPanelProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatNumber } = useFormat();
  const { oversold, overbought } = SETTINGS[indicator];
  const zoneSizes = { oversold, neutral: overbought - oversold, overbought: 100 - overbought };
  const latestValue = line.values.at(-1) ?? null;
  const [lowestValue = null, highestValue = null] = extent(line.values, (value) => value);
  const figures = {
    ...SETTINGS[indicator],
    name: line.label,
    zone: t(`technicals.${indicator}.zones.${zone}`),
    value: formatNumber(latestValue, { digits: 1 }),
    signal: formatNumber(signalLine?.values.at(-1) ?? null, { digits: 1 }),
    low: formatNumber(lowestValue, { digits: 1 }),
    high: formatNumber(highestValue, { digits: 1 }),
    dayCount: dates.length,
  };
  return (
    <Column testID={`indicator-${indicator}`} gap="$sm">
      <Headline
        isCompact
        figure={t(`technicals.${indicator}.figure`, figures)}
        caption={t(`technicals.${indicator}.caption`, figures)}
        accessory={<Chip label={figures.zone} tone={getZoneTone(zone)} />}
      />
      <ZoneGauge
        zones={ZONES.map((gaugeZone) => ({
          label: t(`technicals.${indicator}.zones.${gaugeZone}`),
          tone: getZoneTone(gaugeZone),
          size: zoneSizes[gaugeZone],
          isCurrent: gaugeZone === zone,
        }))}
        position={latestValue ?? 0}
        summary={t('technicals.gaugeSummary', figures)}
      />
      <IndicatorChart
        dates={dates}
        line={line}
        signalLine={signalLine}
        decimalCount={1}
        domainValues={[
          oversold - VISIBLE_ZONE_DEPTH,
          overbought + VISIBLE_ZONE_DEPTH,
          ...(signalLine?.values ?? []),
        ]}
        ticks={[oversold, 50, overbought]}
        summary={t('technicals.chartSummary', figures)}
        renderUnderlay={({ plot, yScale }) => (
          <Path
            d={buildRectanglesPath([
              { ...plot, bottom: yScale(overbought) },
              { ...plot, top: yScale(oversold) },
            ])}
            fill={COLORS.purple}
            fillOpacity={0.09}
          />
        )}
      />
    </Column>
  );
}
