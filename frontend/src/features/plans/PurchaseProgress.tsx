import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { usePurchaseStore } from './purchaseStore';

/** Explains a purchase that has not reached the account yet. */
export function PurchaseProgress(): ReactElement | null {
  const { t } = useTranslation('plans');
  const { undeliveredReceipts, failureCount, isDelivering, awaitedTier } =
    useStore(usePurchaseStore());
  const isUndelivered = undeliveredReceipts.length > 0 && failureCount > 0;
  if (!isUndelivered && (awaitedTier === null || isDelivering)) return null;

  const stage = isUndelivered ? 'undelivered' : 'pending';
  return (
    <Notice
      testID="purchase-progress"
      tone="amber"
      icon="clock"
      title={t(`progress.${stage}.title`)}
      text={t(`progress.${stage}.detail`)}
    />
  );
}
