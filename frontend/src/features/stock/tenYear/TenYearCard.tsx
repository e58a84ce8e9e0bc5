import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Tile, TileGrid } from '@/components/Tile';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Headline';
import { addJumpMark, JumpNotice } from '../JumpNotice';
import type { SectionProps } from '../sectionTypes';
import { usePriceTerms } from '../usePriceTerms';
import { CalculationDetails } from '../CalculationDetails';
import { TenYearChart } from './TenYearChart';

export function TenYearCard({ page, section, title }: SectionProps<'tenYear'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatNumber, formatPercent, formatPrice } = useFormat();
  const { priceLabel, priceNoun, source, formatPeriod } = usePriceTerms(page);
  const { close, pctFromHigh, tenYearPosition } = page;
  const pctFromLow = close === null ? null : (close / section.low - 1) * 100;
  const figures = {
    priceNoun,
    close: formatPrice(close),
    high: formatPrice(section.high),
    highDate: formatDate(section.highDate),
    low: formatPrice(section.low),
    lowDate: formatDate(section.lowDate),
    startDate: formatDate(section.startDate),
    distance: formatPercent(pctFromHigh && -pctFromHigh, { digits: 1 }),
    position: formatPercent(tenYearPosition && tenYearPosition * 100, { digits: 0 }),
  };

  return (
    <Card
      title={title}
      tone="accent"
      accessory={section.isLessThanTenYears && <Chip label={t('tenYear.lessThanTenYears')} />}
    >
      <Headline
        figure={addJumpMark(
          t(pctFromHigh === 0 ? 'tenYear.atHigh' : 'tenYear.belowHigh', figures),
          section.spansUnexplainedJump,
        )}
        caption={t(
          section.isLessThanTenYears ? 'tenYear.highSince' : 'tenYear.tenYearHigh',
          figures,
        )}
      />
      {page.price.isAvailable && (
        <TenYearChart
          price={page.price}
          section={section}
          position={tenYearPosition}
          priceLabel={priceLabel}
          summary={t('tenYear.summary', figures)}
        />
      )}
      <TileGrid>
        <Tile
          label={priceLabel}
          value={figures.close}
          note={t('tenYear.fromLow', {
            change: formatPercent(pctFromLow, { digits: 1, signed: true }),
          })}
        />
        <Tile
          label={t('tenYear.position')}
          value={figures.position}
          note={t('tenYear.positionScale')}
        />
      </TileGrid>
      {section.spansUnexplainedJump && <JumpNotice scope="all" />}
      <CalculationDetails
        inputs={t('tenYear.inputs', figures)}
        rule={t('tenYear.rule', figures)}
        period={t('tenYear.period', {
          period: formatPeriod(section.startDate),
          dayCount: formatNumber(section.tradingDayCount),
        })}
        source={source}
      />
    </Card>
  );
}
