import { type Entitlement, getTaipeiDate } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { getRenewalStatus } from './planStatus';

/** The screen's headline: an invitation on the free tier, otherwise the plan and how it renews. */
export function PlanSummary({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { formatDate } = useFormat();
  const { tier, expiresAt, subscription } = entitlement;
  const renewalStatus = getRenewalStatus(entitlement);
  const detail =
    tier === 'free' || expiresAt === null
      ? t('invitation.detail')
      : t(`renewal.${renewalStatus}`, {
          date: formatDate(getTaipeiDate(new Date(expiresAt))),
          plan: t(`common:tiers.${subscription?.renewalTier ?? tier}`),
        });
  return (
    <Column testID="plan-summary" alignItems="center" gap="$md" paddingVertical="$sm">
      <IconTile name="crown" tone="purple" size={52} />
      <Column gap="$xs" maxWidth={360}>
        <Text role="heading" aria-level={2} variant="verdict" textAlign="center">
          {tier === 'free'
            ? t('invitation.title')
            : t('currentPlan', { plan: t(`common:tiers.${tier}`) })}
        </Text>
        <Text textAlign="center" color={renewalStatus === 'paymentFailed' ? '$amber' : '$muted'}>
          {detail}
        </Text>
      </Column>
    </Column>
  );
}
