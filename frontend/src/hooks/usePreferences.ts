import { useStore } from 'zustand';
import type { PreferencesState } from '@/services/preferencesStore';
import { useRuntime } from '@/services/runtime';

export function usePreferences<Selected>(select: (state: PreferencesState) => Selected): Selected {
  return useStore(useRuntime().preferences, select);
}
