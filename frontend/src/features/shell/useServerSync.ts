import { MINUTE_MS, searchEndpoints } from '@sanwen/core';
import { useEffect } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRuntime } from '@/services/runtime';

const PROBE_INTERVAL_MS = 4000;
/** Keeps the parsing of the stock list from delaying the first screen. */
const STOCK_LIST_DELAY_MS = 600;
const ACCOUNT_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** While the app is in the foreground, keeps the connection state, account and stock list current. */
export function useServerSync(): void {
  const { api, session, resources } = useRuntime();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isAppActive || !isOffline) return;
    const timer = setInterval(api.probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isAppActive, isOffline]);

  useEffect(() => {
    if (!isAppActive) return;
    const { refreshAccount } = session.getState();
    void refreshAccount();
    const timer = setInterval(refreshAccount, ACCOUNT_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, isAppActive, isOffline]);

  useEffect(() => {
    if (!isAppActive) return;
    const { listStocks } = searchEndpoints;
    const { loadResource } = resources.getState();
    const timer = setTimeout(
      () => loadResource(listStocks, listStocks.path, 'firstView'),
      STOCK_LIST_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [resources, isAppActive, isOffline]);
}
