import { type DividendProfile, estimateHealthPremium, HEALTH_PREMIUM } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Inset } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatNumber, formatPercent } from '@/utils/numberFormat';
import { FigureRow } from './FigureRow';

/** Without a stock's payouts, the year's income counts as one payment. */
function getPaymentWeights(latest: DividendProfile['latest'] | undefined): number[] {
  if (!latest) return [1];
  if (latest.isAnnualized) return Array<number>(latest.payoutsPerYear).fill(1);
  return latest.payouts.map(({ cashPerShare }) => cashPerShare);
}

interface HealthPremiumCardProps {
  annualIncome: number;
  profile: DividendProfile | undefined;
}

export function HealthPremiumCard({ annualIncome, profile }: HealthPremiumCardProps): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const paymentWeights = getPaymentWeights(profile?.latest);
  const { annualPremium, chargedPaymentCount } = estimateHealthPremium(
    annualIncome,
    paymentWeights,
  );
  return (
    <Card
      testID="health-premium"
      title={t('premium.title')}
      tone="neutral"
      accessory={<Chip label={t('common:estimate')} />}
    >
      <Inset gap="$md">
        <FigureRow
          label={t('premium.annual')}
          value={t('amount', { amount: formatNumber(annualPremium) })}
          note={t('premium.chargedPayments', {
            charged: chargedPaymentCount,
            count: paymentWeights.length,
          })}
        />
        <FigureRow
          label={t('premium.net')}
          value={t('amount', { amount: formatNumber(annualIncome - annualPremium) })}
          note={t('premium.netNote')}
        />
      </Inset>
      <Text variant="small" muted>
        {t('premium.rule', {
          rate: formatPercent(HEALTH_PREMIUM.ratePct),
          threshold: formatNumber(HEALTH_PREMIUM.minPaymentTwd),
          assumption: t(profile?.latest ? 'premium.splitByPayouts' : 'premium.singlePayment'),
        })}
      </Text>
    </Card>
  );
}
