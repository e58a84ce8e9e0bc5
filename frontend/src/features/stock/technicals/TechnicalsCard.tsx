import { decodeDates, KD_SETTINGS, MACD_SETTINGS, RSI_SETTINGS } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Divider } from '@/components/Stack';
import { JumpNotice } from '../JumpNotice';
import type { SectionProps } from '../sectionTypes';
import { usePriceTerms } from '../usePriceTerms';
import { CalculationDetails } from '../CalculationDetails';
import { MacdPanel } from './MacdPanel';
import { OscillatorPanel } from './OscillatorPanel';

export function TechnicalsCard({ page, section, title }: SectionProps<'technicals'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { priceNoun, source, formatPeriod, lastDate } = usePriceTerms(page);
  const { zones, series } = section;
  const dates = decodeDates(series.dayDeltas);
  const rules = [
    t('technicals.rsi.rule', RSI_SETTINGS),
    t('technicals.kd.rule', KD_SETTINGS),
    t('technicals.macd.rule', MACD_SETTINGS),
  ];
  return (
    <Card title={title} tone="purple">
      {zones.rsi ? (
        <OscillatorPanel
          indicator="rsi"
          zone={zones.rsi}
          dates={dates}
          line={{ label: 'RSI', values: series.rsi }}
        />
      ) : (
        <Notice text={t('tooFewDays', { names: 'RSI' })} />
      )}
      <Divider marginVertical="$xs" />
      {zones.kd && (
        <OscillatorPanel
          indicator="kd"
          zone={zones.kd}
          dates={dates}
          line={{ label: 'K', values: series.k }}
          signalLine={{ label: 'D', values: series.d }}
        />
      )}
      <Divider marginVertical="$xs" />
      {zones.macd ? (
        <MacdPanel zone={zones.macd} dates={dates} series={series} />
      ) : (
        <Notice text={t('tooFewDays', { names: 'MACD' })} />
      )}
      {section.spansUnexplainedJump && <JumpNotice scope="all" />}
      <CalculationDetails
        inputs={t('technicals.inputs', { priceNoun })}
        rule={rules.join('\n')}
        period={t('technicals.period', { period: formatPeriod(dates[0] ?? lastDate) })}
        source={source}
      />
    </Card>
  );
}
