import type { YearlyReturn } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { useFontScale } from '@/components/charts/useFontScale';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { addJumpMark } from '../JumpNotice';
import { YearlyBars } from './YearlyBars';

/** Sizes at the default text size. */
const ROW_HEIGHT = 40;
const YEAR_WIDTH = 40;
const TOTAL_WIDTH = 64;
const DIVIDEND_WIDTH = 58;
/** From here a return drops its decimal, in order to fit `TOTAL_WIDTH`. */
const WHOLE_PERCENT_MINIMUM = 1000;

interface YearRowProps {
  year: YearlyReturn;
  partialYearLabel: string;
  fontScale: number;
}

function YearRow({ year, partialYearLabel, fontScale }: YearRowProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatNumber, formatPercent } = useFormat();
  const formatReturn = (pct: number | null): string =>
    formatPercent(pct, { digits: (pct ?? 0) < WHOLE_PERCENT_MINIMUM ? 1 : 0, signed: true });
  const figures = {
    year: addJumpMark(String(year.year), year.spansUnexplainedJump),
    total: formatReturn(year.totalPct),
    priceChange: formatReturn(year.priceChangePct),
    dividend: formatNumber(year.dividendPerShare, { digits: 1, maxDigits: 2 }),
    cashYield: formatPercent(year.yieldPct, { digits: 1 }),
  };
  return (
    <Row
      accessible
      role="group"
      aria-label={t('yearlyReturns.rowSummary', figures)}
      testID={`year-${year.year}`}
      height={ROW_HEIGHT * fontScale}
      borderTopWidth={1}
      borderColor="$gridline"
    >
      <Column flex={1}>
        <Text variant="control" tabular color="$softText">
          {figures.year}
        </Text>
        {year.isYearToDate && (
          <Text variant="caption" muted>
            {partialYearLabel}
          </Text>
        )}
      </Column>
      <Column alignItems="flex-end">
        <SignedText variant="control" value={year.totalPct}>
          {figures.total}
        </SignedText>
        <Text variant="caption" tabular muted>
          {figures.priceChange}
        </Text>
      </Column>
      <Column width={DIVIDEND_WIDTH * fontScale} alignItems="flex-end">
        <Text variant="control" tabular>
          {figures.dividend}
        </Text>
        <Text variant="caption" tabular color={year.yieldPct ? '$accent' : '$muted'}>
          {figures.cashYield}
        </Text>
      </Column>
    </Row>
  );
}

function ColumnHeading(props: { title: string; detail: string; width?: number }): ReactElement {
  return (
    <Column width={props.width} alignItems="flex-end">
      <Text variant="caption" fontWeight="700" color="$softText">
        {props.title}
      </Text>
      <Text variant="caption" muted>
        {props.detail}
      </Text>
    </Column>
  );
}

interface YearlyTableProps {
  /** In display order. */
  years: YearlyReturn[];
  partialYearLabel: string;
  summary: string;
}

/** A row of figures for each year, with all rows' bars drawn as one chart between the columns. */
export function YearlyTable({ years, partialYearLabel, summary }: YearlyTableProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const fontScale = useFontScale();
  const rowHeight = ROW_HEIGHT * fontScale;
  return (
    <Column gap="$xs">
      <Row justifyContent="flex-end">
        <ColumnHeading title={t('yearlyReturns.total')} detail={t('yearlyReturns.price')} />
        <ColumnHeading
          title={t('yearlyReturns.dividend')}
          detail={t('yearlyReturns.cashYield')}
          width={DIVIDEND_WIDTH * fontScale}
        />
      </Row>
      <Column>
        <Column
          position="absolute"
          left={YEAR_WIDTH * fontScale}
          right={(TOTAL_WIDTH + DIVIDEND_WIDTH) * fontScale}
        >
          <ChartFrame height={years.length * rowHeight} summary={summary}>
            {(width) => <YearlyBars years={years} width={width} rowHeight={rowHeight} />}
          </ChartFrame>
        </Column>
        {years.map((year) => (
          <YearRow
            key={year.year}
            year={year}
            partialYearLabel={partialYearLabel}
            fontScale={fontScale}
          />
        ))}
      </Column>
    </Column>
  );
}
