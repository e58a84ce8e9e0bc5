import { useStore } from 'zustand';
import { useRuntime } from '@/services/runtime';

export function useIsOffline(): boolean {
  return useStore(useRuntime().connection, (state) => state.isOffline);
}
