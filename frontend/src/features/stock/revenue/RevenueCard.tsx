import type { RevenueComparison } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignedText } from '@/components/SignedText';
import { Tile, TileGrid } from '@/components/Tile';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Headline';
import type { SectionProps } from '../sectionTypes';
import { CalculationDetails } from '../CalculationDetails';
import { RevenueChart } from './RevenueChart';

const GROWTH_FORMAT = { digits: 1, signed: true };

function ComparisonTile({
  label,
  comparison,
}: {
  label: string;
  comparison: RevenueComparison;
}): ReactElement {
  const { t } = useTranslation('stock');
  const { formatCompact, formatPercent } = useFormat();
  const { currentTwd, previousTwd, growthPct } = comparison;
  return (
    <Tile
      label={label}
      value={formatPercent(growthPct, GROWTH_FORMAT)}
      tone={getDirectionTone(growthPct)}
      note={t('revenue.versus', {
        current: formatCompact(currentTwd),
        previous: formatCompact(previousTwd),
      })}
    />
  );
}

export function RevenueCard({ section, title }: SectionProps<'revenue'>): ReactElement {
  const { t } = useTranslation('stock');
  const { formatMonth, formatNumber, formatPercent, formatTwd } = useFormat();
  const { year, latestMonth, yearToDate, januaryFebruary } = section;
  const {
    currentTwd = null,
    previousTwd = null,
    growthPct = null,
  } = section.months[latestMonth - 1] ?? {};
  const month = formatMonth(`${year}-${String(latestMonth).padStart(2, '0')}`);
  return (
    <Card title={title} tone="accent">
      <Headline
        figure={formatTwd(currentTwd)}
        caption={growthPct === null ? month : t('revenue.headline', { month })}
        accessory={
          growthPct !== null && (
            <SignedText variant="figure" value={growthPct}>
              {formatPercent(growthPct, GROWTH_FORMAT)}
            </SignedText>
          )
        }
      />
      <RevenueChart section={section} />
      <TileGrid>
        <ComparisonTile label={t('revenue.yearToDate')} comparison={yearToDate} />
        <ComparisonTile label={t('revenue.januaryFebruary')} comparison={januaryFebruary} />
      </TileGrid>
      <CalculationDetails
        inputs={t('revenue.inputs', {
          month,
          current: formatNumber(currentTwd),
          previous: formatNumber(previousTwd),
        })}
        rule={t('revenue.rule')}
        period={t('revenue.period', { year, previousYear: year - 1, month })}
        source={t('revenue.source')}
      />
    </Card>
  );
}
