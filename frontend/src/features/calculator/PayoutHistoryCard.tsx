import type { DividendProfile } from '@sanwen/core';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

const MAX_BAR_HEIGHT = 72;
const HALF_YEARS = [range(1, 7), range(7, 13)];

function YearlyPayoutChart({
  years,
}: Pick<NonNullable<DividendProfile['history']>, 'years'>): ReactElement {
  const { formatNumber } = useFormat();
  const maxCash = Math.max(...years.map(({ cashPerShare }) => cashPerShare));
  const bars = years.map(({ year, cashPerShare }) => ({
    year,
    label: formatNumber(cashPerShare, { maxDigits: 2 }),
    height: maxCash > 0 ? (cashPerShare / maxCash) * MAX_BAR_HEIGHT : 0,
  }));
  return (
    <Row
      accessible
      role="img"
      aria-label={bars.map(({ year, label }) => `${year}: ${label}`).join(', ')}
      alignItems="flex-end"
    >
      {bars.map(({ year, label, height }) => (
        <Column key={year} flex={1} flexBasis={0}>
          <Column alignItems="center" gap="$xxs" borderBottomWidth={1} borderColor="$outline">
            <Text variant="control" tabular>
              {label}
            </Text>
            <Column
              width={28}
              borderTopLeftRadius={4}
              borderTopRightRadius={4}
              backgroundColor="$accent"
              style={{ height }}
            />
          </Column>
          <Text variant="caption" muted textAlign="center" paddingTop="$xs">
            {year}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function ExMonthsChart({ months }: { months: number[] }): ReactElement {
  const { t } = useTranslation('calculator');
  const { formatMonthName } = useFormat();
  return (
    <Column
      testID="ex-months"
      accessible
      role="img"
      aria-label={`${t('history.exMonths')}: ${months.map(formatMonthName).join(', ')}`}
      gap="$xs"
    >
      <Text variant="label">{t('history.exMonths')}</Text>
      {HALF_YEARS.map((halfYear) => (
        <Row key={halfYear[0]} gap="$xs">
          {halfYear.map((month) => {
            const isUsual = months.includes(month);
            return (
              <Column
                key={month}
                flex={1}
                flexBasis={0}
                alignItems="center"
                paddingVertical={6}
                borderRadius={6}
                backgroundColor={isUsual ? '$accent' : '$inset'}
              >
                <Text
                  variant={isUsual ? 'control' : 'small'}
                  color={isUsual ? '$page' : '$muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatMonthName(month)}
                </Text>
              </Column>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

export function PayoutHistoryCard({ profile }: { profile: DividendProfile }): ReactElement | null {
  const { t } = useTranslation('calculator');
  const { history, latest } = profile;
  const months = latest?.usualExMonths ?? [];
  if (!history && months.length === 0) return null;
  return (
    <Card
      title={t('history.title')}
      subtitle={t(history ? 'history.subtitle' : 'history.tooShort')}
      tone="accent"
    >
      {history && <YearlyPayoutChart years={history.years} />}
      {months.length > 0 && <ExMonthsChart months={months} />}
    </Card>
  );
}
