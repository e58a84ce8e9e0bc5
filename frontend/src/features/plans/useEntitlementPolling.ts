import { isTierAtLeast } from '@sanwen/core';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { usePurchaseStore } from './purchaseStore';

const POLL_INTERVAL_MS = 1000;
const POLL_TIMEOUT_MS = 10_000;

/**
 * After a purchase that the account does not show yet, refreshes the account for up to
 * `POLL_TIMEOUT_MS` from when the calling screen gains focus. Returns whether it is polling.
 */
export function useEntitlementPolling(): boolean {
  const purchaseStore = usePurchaseStore();
  const awaitedTier = useStore(purchaseStore, (state) => state.awaitedTier);
  const tier = useSession((state) => state.tier);
  const refreshAccount = useSession((state) => state.refreshAccount);
  const isFocused = useIsFocused();
  const isPolling = isFocused && awaitedTier !== null && !isTierAtLeast(tier, awaitedTier);

  useEffect(() => {
    if (!isPolling) return;
    void refreshAccount();
    const interval = setInterval(refreshAccount, POLL_INTERVAL_MS);
    const timeout = setTimeout(
      () => purchaseStore.setState({ awaitedTier: null }),
      POLL_TIMEOUT_MS,
    );
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [isPolling, refreshAccount, purchaseStore]);

  return isPolling;
}
