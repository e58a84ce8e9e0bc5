import { isTierAtLeast, type PaidTier } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { RequestError } from '@/services/requestError';
import { useRuntime } from '@/services/runtime';
import type { Billing } from './billing';
import { isPermanentRefusal, usePurchaseStore } from './purchaseStore';

type BillingAction = PaidTier | 'restore' | 'manage';

export interface BillingActions {
  pendingAction: BillingAction | undefined;
  purchasePlan(tier: PaidTier): void;
  restorePurchases(): void;
  manageSubscription(): void;
}

/** Runs store actions and reports each outcome. `onSettled` runs after every action. */
export function useBillingActions(
  billing: Billing,
  onSettled: () => Promise<unknown>,
): BillingActions {
  const { t } = useTranslation(['plans', 'common']);
  const getErrorMessage = useErrorMessage();
  const { session } = useRuntime();
  const purchaseStore = usePurchaseStore();
  const { pendingAction, runAction } = useActionRunner<BillingAction>((message) =>
    showToast({ message, kind: 'warning' }),
  );

  async function getAccountId(): Promise<string> {
    if (!session.getState().account) await session.getState().refreshAccount();
    const { account } = session.getState();
    if (!account) throw new RequestError('offline', 'GET /me failed, so the account id is unknown');
    return account.id;
  }

  async function purchasePlan(tier: PaidTier): Promise<void> {
    const result = await billing.purchase(tier, await getAccountId());
    if (result.status === 'cancelled')
      return showToast({ message: t('outcomes.cancelled'), kind: 'warning' });

    const isDowngrade = isTierAtLeast(session.getState().tier, tier);
    if (!isDowngrade) purchaseStore.setState({ awaitedTier: tier });
    if (result.status === 'pending')
      return showToast({ message: t('outcomes.pending'), kind: 'warning' });

    const entitlement = await purchaseStore.getState().deliverReceipt(result.receipt);
    const plan = t(`common:tiers.${tier}`);
    if (entitlement.tier === tier) showToast({ message: t('outcomes.purchased', { plan }) });
    else if (isDowngrade) showToast({ message: t('outcomes.scheduled', { plan }) });
  }

  async function restorePurchases(): Promise<void> {
    const receipts = await billing.restore();
    if (receipts.length === 0)
      return showToast({ message: t('outcomes.nothingToRestore'), kind: 'warning' });

    const results = await Promise.allSettled(receipts.map(purchaseStore.getState().deliverReceipt));
    if (results.every((result) => result.status === 'rejected')) throw results[0]?.reason;
    showToast({ message: t('outcomes.restored') });
  }

  function describeFailure(error: unknown, storeFailureMessage: string): string {
    if (!(error instanceof RequestError)) return storeFailureMessage;
    const isQueued = purchaseStore.getState().undeliveredReceipts.length > 0;
    if (error.code === 'purchase_pending') return t('outcomes.pending');
    return isQueued && !isPermanentRefusal(error)
      ? t('outcomes.unconfirmed')
      : getErrorMessage(error);
  }

  function runStoreAction(
    name: BillingAction,
    action: () => Promise<void>,
    storeFailureMessage: string,
  ): void {
    runAction(
      name,
      () => action().finally(() => void onSettled()),
      (error) => describeFailure(error, storeFailureMessage),
    );
  }

  return {
    pendingAction,
    purchasePlan: (tier) => runStoreAction(tier, () => purchasePlan(tier), t('outcomes.failed')),
    restorePurchases: () =>
      runStoreAction('restore', restorePurchases, t('outcomes.storeUnreachable')),
    manageSubscription: () =>
      runStoreAction('manage', () => billing.manage(), t('outcomes.storeUnreachable')),
  };
}
