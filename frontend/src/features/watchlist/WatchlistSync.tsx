import { watchlistEndpoints } from '@sanwen/core';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsSignedIn } from '@/hooks/useSession';
import { useRuntime } from '@/services/runtime';
import { useWatchlistStore } from './useWatchlist';

const RETRY_INTERVAL_MS = 15_000;

/** Restores the device's watchlist and, while the app is online, synchronises it with the server. */
export function WatchlistSync(): null {
  const { resources } = useRuntime();
  const { isRestored, pendingEdits, restoreWatchlist, sendPendingEdits } =
    useStore(useWatchlistStore());
  const showErrorToast = useErrorToast();
  const isSignedIn = useIsSignedIn();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const canSync = isRestored && isSignedIn && isAppActive && !isOffline;

  const sendEdits = useEffectEvent(() => sendPendingEdits(showErrorToast));

  useEffect(() => {
    void restoreWatchlist();
  }, [restoreWatchlist]);

  useEffect(() => {
    if (!canSync) return;
    const { getWatchlist } = watchlistEndpoints;
    void resources.getState().loadResource(getWatchlist, getWatchlist.path, 'firstView');
  }, [resources, canSync]);

  useEffect(() => {
    if (!canSync || pendingEdits.length === 0) return;
    void sendEdits();
    const timer = setInterval(() => void sendEdits(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canSync, pendingEdits]);

  return null;
}
