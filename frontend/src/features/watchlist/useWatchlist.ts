import { MAX_WATCHLIST_SIZE, type WatchlistEdit } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showToast } from '@/components/Toast';
import { createRuntimeHook, useRuntime } from '@/services/runtime';
import { createWatchlistStore, selectWatchedCodes } from './watchlistStore';

export const useWatchlistStore = createRuntimeHook(createWatchlistStore);

/** The user's stocks in order, with pending edits applied. */
export function useWatchedCodes(): string[] {
  return useStore(useWatchlistStore(), useShallow(selectWatchedCodes));
}

interface WatchlistActions {
  /** Returns false, after telling the user, when the watchlist is full. */
  addStock(code: string, position?: number): boolean;
  /** Offers an undo in a toast. */
  removeStock(code: string): void;
  /** Does nothing when either index is outside the list. */
  moveStock(fromIndex: number, toIndex: number): void;
}

export function useWatchlistActions(): WatchlistActions {
  const { t } = useTranslation('watchlist');
  const { connection } = useRuntime();
  const store = useWatchlistStore();
  const getCodes = (): string[] => selectWatchedCodes(store.getState());

  async function queueEdit(edit: WatchlistEdit): Promise<void> {
    const isStored = await store.getState().queueEdit(edit);
    if (!isStored && connection.getState().isOffline) {
      showToast({ message: t('notStored'), kind: 'warning' });
    }
  }

  function addStock(code: string, position?: number): boolean {
    if (getCodes().length >= MAX_WATCHLIST_SIZE) {
      showToast({ message: t('errors.watchlist_full'), kind: 'warning' });
      return false;
    }
    void queueEdit({ type: 'add', code, position });
    return true;
  }

  function removeStock(code: string): void {
    const position = getCodes().indexOf(code);
    if (position < 0) return;
    void queueEdit({ type: 'remove', code });
    showToast({
      message: t('removed', { code }),
      action: { label: t('undo'), onPress: () => addStock(code, position) },
    });
  }

  function moveStock(fromIndex: number, toIndex: number): void {
    const codes = getCodes();
    if (codes[fromIndex] === undefined || codes[toIndex] === undefined) return;
    void queueEdit({ type: 'reorder', codes: reorderItems(codes, fromIndex, toIndex) });
  }

  return { addStock, removeStock, moveStock };
}
