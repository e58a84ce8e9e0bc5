import { createStore, type StoreApi } from 'zustand';

/** `isOffline` is true from an unanswered request until the next answered one. */
export type ConnectionStore = StoreApi<{ isOffline: boolean }>;

export function createConnectionStore(): ConnectionStore {
  return createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));
}
