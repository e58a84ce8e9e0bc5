import { MINUTE_MS } from '@sanwen/core';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/hooks/useIsOffline';
import { isPermanentRefusal, usePurchaseStore } from './purchaseStore';

const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Resends undelivered receipts, one at a time and with exponential backoff, while the app is online. */
export function ReceiptSync(): null {
  const purchaseStore = usePurchaseStore();
  const { undeliveredReceipts, isDelivering, failureCount, loadStoredReceipts, deliverReceipt } =
    useStore(purchaseStore);
  const showErrorToast = useErrorToast();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const nextReceipt =
    isAppActive && !isOffline && !isDelivering ? undeliveredReceipts[0] : undefined;

  const reportFailure = useEffectEvent((error: unknown) => {
    if (isPermanentRefusal(error)) showErrorToast(error);
  });

  useEffect(() => {
    void loadStoredReceipts();
  }, [loadStoredReceipts]);

  useEffect(() => {
    if (!nextReceipt) return;
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => deliverReceipt(nextReceipt).catch(reportFailure), delayMs);
    return () => clearTimeout(timer);
  }, [nextReceipt, failureCount, deliverReceipt]);

  return null;
}
