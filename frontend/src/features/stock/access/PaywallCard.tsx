import { getTaipeiDate, TIER_FEATURES } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Inset } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';

export function PaywallCard({ viewsResetAt }: { viewsResetAt: string }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatMonthDay } = useFormat();
  const tier = useSession((state) => state.tier);
  const resetDate = formatMonthDay(getTaipeiDate(new Date(viewsResetAt)));
  return (
    <Card
      testID="paywall-card"
      tone="purple"
      icon="lock"
      title={t('paywall.title')}
      subtitle={t('paywall.reset', { date: resetDate })}
    >
      <Inset paddingVertical="$xs">
        {tier === 'free' && (
          <ListRow
            icon="sparkle"
            tone="purple"
            title={t('common:tiers.plus')}
            detail={t('paywall.plus', { limit: TIER_FEATURES.plus.dailyViewLimit })}
          />
        )}
        <ListRow
          icon="crown"
          tone="purple"
          title={t('common:tiers.pro')}
          detail={t('paywall.pro')}
        />
      </Inset>
      <Button label={t('common:actions.upgrade')} onPress={() => router.navigate('/plans')} />
      <Text variant="small" muted textAlign="center">
        {t('paywall.reopening')}
      </Text>
    </Card>
  );
}
