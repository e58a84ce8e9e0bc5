import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceCache } from './deviceCache';
import { readStoredValue } from './storage';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['device', 'en', 'zh-TW']).default('device'),
  riseColor: z.enum(['red', 'green']).default('red'),
  reduceMotion: z.boolean().default(false),
  hasAcceptedDisclaimer: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(deviceCache: DeviceCache): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    async restorePreferences() {
      set({ ...(await readStoredValue(PREFERENCES_KEY, preferencesSchema)) });
    },
    updatePreferences(changes) {
      set(changes);
      void deviceCache.writeEssentialValue(PREFERENCES_KEY, preferencesSchema.parse(get()));
    },
  }));
}
