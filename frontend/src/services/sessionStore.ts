import { type Account, accountEndpoints, accountSchema, type Tier } from '@sanwen/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from './apiClient';
import { getLastKnownTier } from './lastKnownTier';
import type { RequestError } from './requestError';
import type { ResourceStore } from './resourceStore';
import type { DeviceCache } from './deviceCache';
import type { TokenStore } from './services';
import { readStoredValue, USER_KEY_PREFIX } from './storage';

const ACCOUNT_KEY = `${USER_KEY_PREFIX}account`;
const storedAccountSchema = z.object({ account: accountSchema, checkedAt: z.number() });

/** Marks a stored token whose session the server has yet to end, as after signing out offline. */
const PENDING_REVOCATION_PREFIX = 'revoke:';

const SIGNED_OUT_STATE = { token: null, account: null, checkedAt: 0, tier: 'free' } as const;

export interface SessionState {
  token: string | null;
  /** The last reply of GET /me, received at `checkedAt`. */
  account: Account | null;
  checkedAt: number;
  /** The tier that screens follow. It differs from `account.tier` after 24 hours without a check. */
  tier: Tier;
  /** The stock that the user tried to open before signing in. */
  requestedStockCode: string | null;
  setRequestedStockCode(code: string | null): void;
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  /** On failure the last known tier applies. When signed out, it retries a pending revocation. */
  refreshAccount(): Promise<void>;
  /** Ends the session on the server and on the device. */
  signOut(): Promise<void>;
  /** Removes the token and the user's data from the device. */
  clearSession(): Promise<void>;
}

interface SessionDependencies {
  api: ApiClient;
  tokenStore: TokenStore;
  resources: ResourceStore;
  deviceCache: DeviceCache;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  api,
  tokenStore,
  resources,
  deviceCache,
}: SessionDependencies): SessionStore {
  let latestRefreshId = 0;
  let appliedRefreshId = 0;

  function saveAccount(token: string, account: Account): void {
    const checkedAt = Date.now();
    store.setState({ token, account, checkedAt, tier: account.tier });
    void deviceCache.writeEssentialValue(ACCOUNT_KEY, { account, checkedAt });
  }

  /** Until this succeeds, the server keeps sending the session's push notifications. */
  async function revokePendingSession(): Promise<void> {
    const storedToken = await tokenStore.readToken();
    if (!storedToken?.startsWith(PENDING_REVOCATION_PREFIX)) return;
    const { signOut } = accountEndpoints;
    const token = storedToken.slice(PENDING_REVOCATION_PREFIX.length);
    await api.sendRequest(signOut, signOut.path, { token }).catch((error: RequestError) => {
      if (!error.isRefusal) throw error;
    });
    if ((await tokenStore.readToken()) === storedToken) await tokenStore.deleteToken();
  }

  const store = createStore<SessionState>((set, get) => ({
    ...SIGNED_OUT_STATE,
    requestedStockCode: null,
    setRequestedStockCode: (requestedStockCode) => set({ requestedStockCode }),

    async restoreSession() {
      const token = await tokenStore.readToken().catch(() => null);
      if (!token || token.startsWith(PENDING_REVOCATION_PREFIX)) return;
      const stored = await readStoredValue(ACCOUNT_KEY, storedAccountSchema);
      const tier = stored
        ? getLastKnownTier(stored.account.tier, stored.checkedAt, Date.now())
        : 'free';
      set({ token, tier, ...stored });
    },

    async startSession(token) {
      const { getAccount } = accountEndpoints;
      const account = (await api.sendRequest(getAccount, getAccount.path, { token }))
        .data as Account;
      await revokePendingSession().catch(() => undefined);
      const stored = await readStoredValue(ACCOUNT_KEY, storedAccountSchema);
      // Signing in again as the same user keeps that user's cache and pending edits.
      if (stored?.account.id !== account.id) await get().clearSession();
      await tokenStore.writeToken(token);
      saveAccount(token, account);
    },

    async refreshAccount() {
      const { token } = get();
      if (!token) return revokePendingSession().catch(() => undefined);
      const refreshId = ++latestRefreshId;
      const freshAccount = await api.call(accountEndpoints.getAccount).catch(() => null);
      const { account, checkedAt } = get();
      if (get().token !== token || refreshId < appliedRefreshId) return;
      appliedRefreshId = refreshId;
      if (freshAccount) saveAccount(token, freshAccount);
      else if (account) set({ tier: getLastKnownTier(account.tier, checkedAt, Date.now()) });
    },

    async signOut() {
      const { token } = get();
      set({ requestedStockCode: null });
      await get().clearSession();
      void tokenStore
        .writeToken(PENDING_REVOCATION_PREFIX + token)
        .then(revokePendingSession)
        .catch(() => undefined);
    },

    async clearSession() {
      set(SIGNED_OUT_STATE);
      await Promise.allSettled([tokenStore.deleteToken(), resources.getState().clearUserData()]);
    },
  }));
  return store;
}
