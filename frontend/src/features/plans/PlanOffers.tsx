import { type Entitlement, paidTierSchema } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { SPACE, TOUCH_SIZE } from '@/constants/tokens';
import { useIsSignedIn } from '@/hooks/useSession';
import type { Billing } from './billing';
import { OfferCard } from './OfferCard';
import { getOfferState } from './planStatus';
import { PurchaseProgress } from './PurchaseProgress';
import { TIER_TONES } from './tierTones';
import { useBillingActions } from './useBillingActions';
import { useProducts } from './useProducts';

interface PlanOffersProps {
  billing: Billing;
  entitlement: Entitlement;
  onStoreActionSettled(): Promise<unknown>;
}

/** The store's prices and every action that needs `billing`. */
export function PlanOffers({
  billing,
  entitlement,
  onStoreActionSettled,
}: PlanOffersProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const isSignedIn = useIsSignedIn();
  const { products, hasFailed, reloadProducts } = useProducts(billing);
  const { pendingAction, purchasePlan, restorePurchases, manageSubscription } = useBillingActions(
    billing,
    onStoreActionSettled,
  );
  const subscribedStore = entitlement.subscription?.store ?? billing.store;

  return (
    <>
      <PurchaseProgress />
      <Row alignItems="stretch" gap="$md">
        {paidTierSchema.options.map((tier) => {
          const product = products?.find((candidate) => candidate.tier === tier);
          const { action, note } = getOfferState(tier, entitlement, billing.store);
          return (
            <OfferCard key={tier} tier={tier} displayPrice={product?.displayPrice}>
              {note && (
                <Row minHeight={TOUCH_SIZE}>
                  <Chip
                    label={t(`offerNotes.${note}`)}
                    tone={note === 'current' ? TIER_TONES[tier] : 'neutral'}
                  />
                </Row>
              )}
              {action && isSignedIn && !hasFailed && (
                <Button
                  variant={tier === 'pro' ? 'primary' : 'secondary'}
                  label={t(`offerActions.${action}`, { plan: t(`common:tiers.${tier}`) })}
                  isBusy={pendingAction === tier}
                  isDisabled={!product || pendingAction !== undefined}
                  onPress={() => purchasePlan(tier)}
                />
              )}
            </OfferCard>
          );
        })}
      </Row>
      {hasFailed && (
        <>
          <Notice tone="amber" icon="alert" text={t('pricesFailed')} />
          <Button variant="secondary" label={t('common:actions.retry')} onPress={reloadProducts} />
        </>
      )}
      {subscribedStore !== billing.store && (
        <Notice text={t('otherStore', { store: t(`stores.${subscribedStore}`) })} />
      )}
      {isSignedIn ? (
        <Row
          justifyContent="center"
          flexWrap="wrap"
          marginHorizontal={-SPACE.lg}
          marginVertical={-SPACE.sm}
        >
          <Button
            variant="link"
            label={t('restore')}
            isBusy={pendingAction === 'restore'}
            isDisabled={pendingAction !== undefined}
            onPress={restorePurchases}
          />
          <Button
            variant="link"
            label={t('manage')}
            isDisabled={pendingAction !== undefined}
            onPress={manageSubscription}
          />
        </Row>
      ) : (
        <Button label={t('signInToSubscribe')} onPress={() => router.navigate('/sign-in')} />
      )}
    </>
  );
}
