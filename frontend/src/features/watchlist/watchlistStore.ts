import {
  applyWatchlistEdit,
  type Watchlist,
  type WatchlistEdit,
  watchlistEditSchema,
  watchlistEndpoints,
} from '@sanwen/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '@/services/apiClient';
import { RequestError } from '@/services/requestError';
import type { ResourceEntry } from '@/services/resourceStore';
import type { Runtime } from '@/services/runtime';
import { readStoredValue, USER_KEY_PREFIX } from '@/services/storage';

const { getWatchlist, addStock, removeStock, reorderStocks } = watchlistEndpoints;

const STORAGE_KEY = `${USER_KEY_PREFIX}watchlist`;

const localWatchlistSchema = z.object({
  /** The order that the server last reported; null until it has reported one. */
  syncedCodes: z.array(z.string()).nullable(),
  /** Edits that the server has not confirmed, oldest first. */
  pendingEdits: z.array(watchlistEditSchema),
});
type LocalWatchlist = z.infer<typeof localWatchlistSchema>;

const EMPTY_WATCHLIST: LocalWatchlist = { syncedCodes: null, pendingEdits: [] };

interface WatchlistState extends LocalWatchlist {
  isRestored: boolean;
  restoreWatchlist(): Promise<void>;
  /** Requests the watchlist again, and discards any reply in flight. */
  reloadWatchlist(): Promise<void>;
  /** Shows `edit` at once and queues it. Resolves to whether the queue was stored on the device. */
  queueEdit(edit: WatchlistEdit): Promise<boolean>;
  /** Sends the queue in order. A refused edit is dropped; any other failure leaves the rest queued. */
  sendPendingEdits(onRefusal: (error: RequestError) => void): Promise<void>;
}

export type WatchlistStore = StoreApi<WatchlistState>;

/** Returns the order that the user sees. */
export function selectWatchedCodes({ syncedCodes, pendingEdits }: LocalWatchlist): string[] {
  return pendingEdits.reduce(applyWatchlistEdit, syncedCodes ?? []);
}

function sendEdit(api: ApiClient, edit: WatchlistEdit): Promise<{ codes: string[] }> {
  switch (edit.type) {
    case 'add':
      return api.call(addStock, { body: { code: edit.code, position: edit.position } });
    case 'remove':
      return api.call(removeStock, { params: { code: edit.code } });
    case 'reorder':
      return api.call(reorderStocks, { body: { codes: edit.codes } });
  }
}

/** A reorder lists every code, so it supersedes the earlier ones. */
function appendEdit(edits: WatchlistEdit[], edit: WatchlistEdit): WatchlistEdit[] {
  if (edit.type !== 'reorder') return [...edits, edit];
  return [...edits.filter(({ type }) => type !== 'reorder'), edit];
}

export function createWatchlistStore({
  api,
  deviceCache,
  resources,
  session,
}: Runtime): WatchlistStore {
  let isSending = false;

  function saveWatchlist(changes: Partial<LocalWatchlist>): Promise<boolean> {
    store.setState(changes);
    const { syncedCodes, pendingEdits } = store.getState();
    return deviceCache.writeEssentialValue(STORAGE_KEY, { syncedCodes, pendingEdits });
  }

  /** Returns whether an edit left the queue. */
  async function sendNextEdit(onRefusal: (error: RequestError) => void): Promise<boolean> {
    const [edit] = store.getState().pendingEdits;
    if (!edit) return false;
    const { token } = session.getState();
    const result = await sendEdit(api, edit).catch((error: RequestError) => error);
    if (session.getState().token !== token) return false;

    const pendingEdits = store.getState().pendingEdits.filter((pending) => pending !== edit);
    if (result instanceof RequestError) {
      if (!result.isRefusal) return false;
      void saveWatchlist({ pendingEdits });
      onRefusal(result);
    } else {
      void saveWatchlist({ pendingEdits, syncedCodes: result.codes });
    }
    // Reloading fetches the added rows, and discards any reply in flight that predates the edits.
    if (pendingEdits.length === 0) void store.getState().reloadWatchlist();
    return true;
  }

  /** A cached reply, or one that arrives between edits, may be older than `syncedCodes`. */
  function adoptReply(entry: ResourceEntry, previousEntry: ResourceEntry | undefined): void {
    const { syncedCodes, pendingEdits } = store.getState();
    // Only a reply from the server replaces `headers`.
    const isNewReply = entry.headers !== previousEntry?.headers;
    if (syncedCodes === null || (isNewReply && pendingEdits.length === 0)) {
      void saveWatchlist({ syncedCodes: (entry.data as Watchlist).codes });
    }
  }

  const store = createStore<WatchlistState>((set, get) => ({
    ...EMPTY_WATCHLIST,
    isRestored: false,
    async restoreWatchlist() {
      const stored = await readStoredValue(STORAGE_KEY, localWatchlistSchema);
      const isSignedIn = session.getState().token !== null;
      set({ ...(isSignedIn && stored), isRestored: true });
    },
    reloadWatchlist: () =>
      resources.getState().reloadResource(getWatchlist, getWatchlist.path, 'firstView'),

    queueEdit: (edit) => saveWatchlist({ pendingEdits: appendEdit(get().pendingEdits, edit) }),
    async sendPendingEdits(onRefusal) {
      if (isSending) return;
      isSending = true;
      while (isSending) isSending = await sendNextEdit(onRefusal);
    },
  }));

  resources.subscribe(({ entries }, { entries: previousEntries }) => {
    const entry = entries[getWatchlist.path];
    if (entry?.data && store.getState().isRestored) {
      adoptReply(entry, previousEntries[getWatchlist.path]);
    }
  });
  session.subscribe(({ token }) => {
    if (token === null) store.setState(EMPTY_WATCHLIST);
  });
  return store;
}
