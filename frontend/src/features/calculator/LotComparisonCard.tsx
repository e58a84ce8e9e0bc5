import type { CalculatorInputs, DividendProfile } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { formatNumber } from '@/utils/numberFormat';
import { formatDividend } from './formatDividend';
import { compareLots } from './lotComparison';

const BAR_HEIGHT = 10;
const BAR_COLORS = {
  entered: COLORS.softText,
  latest: COLORS.accent,
  average: COLORS.purple,
  lowest: COLORS.amber,
} as const;

interface LotComparisonCardProps {
  inputs: CalculatorInputs;
  profile: DividendProfile;
}

export function LotComparisonCard({
  inputs,
  profile,
}: LotComparisonCardProps): ReactElement | null {
  const { t } = useTranslation('calculator');
  const { history } = profile;
  if (!history) return null;
  return (
    <Card title={t('comparison.title')} subtitle={t('comparison.subtitle')} tone="purple">
      {compareLots(inputs, profile).map(({ basis, dividendPerShare, lots, fraction }) => (
        <Column key={basis} testID={`lots-at-${basis}`} gap="$xs">
          <Row gap="$sm" alignItems="flex-end">
            <Column flex={1}>
              <Text variant="control">
                {t(`comparison.${basis}`, {
                  yearCount: history.years.length,
                  year: history.lowest.year,
                })}
              </Text>
              <Text variant="small" muted>
                {t('perShare', { amount: formatDividend(dividendPerShare) })}
              </Text>
            </Column>
            <Text variant={lots === null ? 'control' : 'figure'} color={BAR_COLORS[basis]}>
              {lots === null
                ? t('comparison.unpaid')
                : t('lots', { count: lots, lots: formatNumber(lots) })}
            </Text>
          </Row>
          <Column
            height={BAR_HEIGHT}
            borderRadius="$pill"
            backgroundColor="$raised"
            overflow="hidden"
          >
            <Column
              height={BAR_HEIGHT}
              borderRadius="$pill"
              backgroundColor={BAR_COLORS[basis]}
              style={{ width: `${fraction * 100}%` }}
            />
          </Column>
        </Column>
      ))}
    </Card>
  );
}
