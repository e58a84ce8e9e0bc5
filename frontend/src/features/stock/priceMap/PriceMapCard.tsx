import { BOLLINGER_BANDS, PRICE_LEVEL_IDS, RECENT_RANGE_TRADING_DAYS } from '@sanwen/core';
import { useMedia } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { useFontScale } from '@/components/charts/useFontScale';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Headline';
import { JumpNotice } from '../JumpNotice';
import type { SectionProps } from '../sectionTypes';
import { usePriceTerms } from '../usePriceTerms';
import { CalculationDetails } from '../CalculationDetails';
import { compareWithAverages, compareWithBands } from './closeComparison';
import { LevelRow } from './LevelRow';
import { listPriceMapRows } from './priceMapGeometry';
import { PriceMapScale } from './PriceMapScale';

const ROW_HEIGHT = 44;

function PriceMapHeadline({
  page,
  section,
}: Omit<SectionProps<'priceMap'>, 'title'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatPrice } = useFormat();
  const comparison = compareWithAverages(section.levels);
  if (!comparison) {
    const range = `${formatPrice(page.low60)} – ${formatPrice(page.high60)}`;
    return <Headline figure={range} caption={t('priceMap.rangeSoFar')} />;
  }
  return (
    <Headline
      figure={t(`priceMap.averages.${comparison}`)}
      caption={t(`priceMap.bands.${compareWithBands(section.levels)}`)}
    />
  );
}

export function PriceMapCard({ page, section, title }: SectionProps<'priceMap'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatPrice } = useFormat();
  const { priceLabel, priceNoun, source, lastDate } = usePriceTerms(page);
  const rowHeight = ROW_HEIGHT * useFontScale();
  const pathDayCount = useMedia().sm ? RECENT_RANGE_TRADING_DAYS : BOLLINGER_BANDS.period;

  const { levels } = section;
  const rows = listPriceMapRows(levels, page.close ?? 0);
  const recentCloses = page.price.isAvailable ? page.price.daily.closes.slice(-pathDayCount) : [];
  const missingNames = PRICE_LEVEL_IDS.filter((id) => page[id] === null).map((id) =>
    t(`priceMap.levels.${id}`),
  );
  const figures = {
    priceNoun,
    close: formatPrice(page.close),
    higherCount: levels.filter((level) => level.distancePct > 0).length,
    lowerCount: levels.filter((level) => level.distancePct < 0).length,
    dayCount: recentCloses.length,
  };

  return (
    <Card title={title} tone="accent">
      <PriceMapHeadline page={page} section={section} />
      <Row alignItems="flex-start">
        <Column flex={1}>
          <ChartFrame height={rows.length * rowHeight} summary={t('priceMap.summary', figures)}>
            {(width) => (
              <PriceMapScale
                rows={rows}
                recentCloses={recentCloses}
                width={width}
                rowHeight={rowHeight}
              />
            )}
          </ChartFrame>
        </Column>
        <Column $sm={{ minWidth: 180 }}>
          {rows.map((row) => (
            <LevelRow
              key={row.id}
              row={row}
              label={row.id === 'close' ? priceLabel : t(`priceMap.levels.${row.id}`)}
              height={rowHeight}
            />
          ))}
        </Column>
      </Row>
      <Text variant="caption" muted>
        {t('priceMap.legend', figures)}
      </Text>
      {missingNames.length > 0 && (
        <Notice text={t('tooFewDays', { names: missingNames.join(t('listSeparator')) })} />
      )}
      {levels.some((level) => level.spansUnexplainedJump) && <JumpNotice scope="marked" />}
      <CalculationDetails
        inputs={t('priceMap.inputs', figures)}
        rule={t('priceMap.rule', { priceNoun, ...BOLLINGER_BANDS })}
        period={t('priceMap.period', { date: formatDate(lastDate) })}
        source={source}
      />
    </Card>
  );
}
