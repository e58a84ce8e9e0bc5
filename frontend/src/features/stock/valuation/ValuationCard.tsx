import {
  SHORT_PE_HISTORY_DAYS,
  VALUATION_PERCENTILES,
  type ValuationSection,
  type Verdicts,
} from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoneGauge } from '@/components/charts/ZoneGauge';
import { Notice } from '@/components/Notice';
import { Tile, TileGrid } from '@/components/Tile';
import { getVerdictTone } from '@/constants/verdicts';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Headline';
import { formatPe, formatPercentile } from '../overview/evidence';
import type { SectionProps } from '../sectionTypes';
import { VerdictSectionCard } from '../VerdictSectionCard';
import { CalculationDetails } from '../CalculationDetails';
import { PeHistoryChart } from './PeHistoryChart';

const { cheap, expensive } = VALUATION_PERCENTILES;
const ZONES = [
  { verdict: 'cheap', size: cheap },
  { verdict: 'fair', size: expensive - cheap },
  { verdict: 'expensive', size: 100 - expensive },
] as const;

interface PercentileGaugeProps {
  percentile: number;
  verdict: Verdicts['valuation'];
  basis: string;
}

function PercentileGauge({ percentile, verdict, basis }: PercentileGaugeProps): ReactElement {
  const { t } = useTranslation('stock');
  const headline = formatPercentile(t, percentile);
  const zones = ZONES.map((zone) => ({
    label: t(`valuation.zones.${zone.verdict}`),
    tone: getVerdictTone(zone.verdict),
    size: zone.size,
    isCurrent: zone.verdict === verdict,
  }));
  return (
    <>
      <Headline figure={headline} caption={basis} />
      <ZoneGauge
        zones={zones}
        position={percentile}
        summary={t('valuation.gaugeSummary', { percentile: headline })}
      />
    </>
  );
}

function ValuationTiles({ section }: { section: ValuationSection }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  const { pe, bands, fiveYearDisplayPercentile, fiveYearDayCount } = section;
  return (
    <TileGrid>
      <Tile
        label={t('valuation.pe')}
        value={formatPe(pe)}
        note={bands ? t('valuation.median', { pe: formatPe(bands.median) }) : undefined}
      />
      {fiveYearDisplayPercentile !== null && (
        <Tile
          label={t('valuation.fiveYears')}
          value={formatPercentile(t, fiveYearDisplayPercentile)}
          note={t('valuation.dayCount', { days: formatNumber(fiveYearDayCount) })}
        />
      )}
    </TileGrid>
  );
}

export function ValuationCard({ page, section, title }: SectionProps<'valuation'>): ReactElement {
  const { t } = useTranslation('stock');
  const { formatDate, formatNumber } = useFormat();
  const { pe, peDate, displayPercentile, firstDate, coverage, lowerDayCount } = section;
  const days = formatNumber(section.dayCount);
  const basis = firstDate
    ? t(`valuation.basis.${coverage}`, { days, date: formatDate(firstDate) })
    : t('absence.no_data');
  const noPercentileText = t(`valuation.noPercentile.${section.noPercentileReason ?? 'missing'}`);
  const hasPercentile = displayPercentile !== null && peDate !== null;
  return (
    <VerdictSectionCard page={page} topic="valuation" title={title}>
      {hasPercentile ? (
        <PercentileGauge
          percentile={displayPercentile}
          verdict={page.verdicts.valuation}
          basis={basis}
        />
      ) : (
        <Notice text={noPercentileText} />
      )}
      {hasPercentile && section.isShortHistory && (
        <Notice
          tone="amber"
          title={t('valuation.shortHistory')}
          text={t('valuation.shortHistoryDetail', { days: SHORT_PE_HISTORY_DAYS })}
        />
      )}
      {section.bands && <PeHistoryChart section={section} bands={section.bands} />}
      {section.bands && <ValuationTiles section={section} />}
      <CalculationDetails
        inputs={
          hasPercentile
            ? t('valuation.inputs', {
                pe: formatPe(pe),
                date: formatDate(peDate),
                lowerDays: formatNumber(lowerDayCount),
                days,
              })
            : noPercentileText
        }
        rule={t('valuation.rule', VALUATION_PERCENTILES)}
        period={basis}
        source={t('valuation.source')}
      />
    </VerdictSectionCard>
  );
}
