import { type Entitlement, planEndpoints } from '@sanwen/core';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/screen/StackScreen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useResource } from '@/hooks/useResource';
import { useSession } from '@/hooks/useSession';
import { useRuntime } from '@/services/runtime';
import { PlanComparison } from './PlanComparison';
import { PlanOffers } from './PlanOffers';
import { PlanSummary } from './PlanSummary';

/** The session's tier is authoritative; GET /entitlements adds the renewal details when it agrees. */
function useEntitlement(): { entitlement: Entitlement; refreshEntitlement(): Promise<void> } {
  const { data, refresh } = useResource(planEndpoints.getEntitlement);
  const tier = useSession((state) => state.tier);
  const expiresAt = useSession((state) => state.account?.expiresAt ?? null);
  const refreshAccount = useSession((state) => state.refreshAccount);

  useEffect(() => {
    if (data && data.tier !== tier) void refreshAccount();
  }, [data, tier, refreshAccount]);

  return {
    entitlement: data?.tier === tier ? data : { tier, expiresAt, subscription: null },
    refreshEntitlement: refresh,
  };
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { billing } = useRuntime().services;
  const { entitlement, refreshEntitlement } = useEntitlement();
  const openLegalPage = useOpenLegalPage();
  return (
    <StackScreen title={t('common:more.plans')}>
      <PlanSummary entitlement={entitlement} />
      {billing ? (
        <PlanOffers
          billing={billing}
          entitlement={entitlement}
          onStoreActionSettled={refreshEntitlement}
        />
      ) : (
        <Notice title={t('unavailable.title')} text={t('unavailable.detail')} />
      )}
      <PlanComparison currentTier={entitlement.tier} />
      <Text variant="small" muted>
        {t('renewalTerms')}
      </Text>
      <Row justifyContent="center" flexWrap="wrap">
        <Button
          variant="link"
          label={t('common:more.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <Button
          variant="link"
          label={t('common:more.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </Row>
    </StackScreen>
  );
}
