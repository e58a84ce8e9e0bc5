import { getPricePoints, PRICE_RANGES, type PriceRange, toEpochDay } from '@sanwen/core';
import { extent } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { Headline } from '../Headline';
import { addJumpMark, JumpNotice } from '../JumpNotice';
import type { SectionProps } from '../sectionTypes';
import { usePriceTerms } from '../usePriceTerms';
import { CalculationDetails } from '../CalculationDetails';
import { PriceChart } from './PriceChart';
import { MarkLegend } from './PriceMarks';

function Extreme({ label, price }: { label: string; price: string }): ReactElement {
  return (
    <Row justifyContent="space-between" gap="$sm">
      <Text variant="caption" muted>
        {label}
      </Text>
      <Text variant="caption" tabular fontWeight="700">
        {price}
      </Text>
    </Row>
  );
}

export function PriceCard({ page, section, title }: SectionProps<'price'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatPercent, formatPrice } = useFormat();
  const { priceKind, priceLabel, priceNoun, source, formatPeriod } = usePriceTerms(page);
  const tones = useTones();
  const [range, setRange] = useState<PriceRange>('1Y');

  const { startDate, startClose, changePct, isPartial, spansUnexplainedJump } =
    section.ranges[range];
  const points = getPricePoints(section, startDate);
  const [firstDailyDay = 0] = section.daily.dayDeltas;
  const marks = section.marks.filter((mark) => mark.date > startDate);
  const [lowestClose = null, highestClose = null] = extent(points.closes);
  const isSingleDay = changePct === null;
  const tone = getDirectionTone(changePct);
  const figures = {
    period: formatPeriod(startDate),
    change: formatPercent(changePct, { signed: true }),
    start: formatPrice(startClose),
    end: formatPrice(page.close),
    high: formatPrice(highestClose),
    low: formatPrice(lowestClose),
    priceNoun,
  };

  return (
    <Card
      title={title}
      tone={tone}
      accessory={
        isPartial && <Chip label={t('price.partial', { range: t(`price.ranges.${range}`) })} />
      }
    >
      <Headline
        figure={isSingleDay ? figures.end : addJumpMark(figures.change, spansUnexplainedJump)}
        tone={tone}
        caption={isSingleDay ? t('price.singleDay') : figures.period}
        accessory={
          <Column>
            <Extreme label={t(`price.high.${priceKind}`)} price={figures.high} />
            <Extreme label={t(`price.low.${priceKind}`)} price={figures.low} />
          </Column>
        }
      />
      <PriceChart
        points={points}
        isThinned={toEpochDay(startDate) < firstDailyDay}
        marks={marks}
        startClose={startClose}
        priceLabel={priceLabel}
        color={tones[tone].color}
        summary={t('price.summary', figures)}
      />
      <SegmentedControl
        label={t('price.rangeLabel')}
        options={PRICE_RANGES.map((value) => ({ value, label: t(`price.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {marks.length > 0 && <MarkLegend marks={marks} />}
      {spansUnexplainedJump && <JumpNotice scope="all" />}
      <CalculationDetails
        inputs={t('price.inputs', figures)}
        rule={t('price.rule', figures)}
        period={figures.period}
        source={source}
      />
    </Card>
  );
}
