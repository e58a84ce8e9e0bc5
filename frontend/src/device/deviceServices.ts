import Constants from 'expo-constants';
import { z } from 'zod';
import type { Services } from '@/services/services';
import { expoCalendar } from './expoCalendar';
import { keychainTokenStore } from './keychainTokenStore';

/** A store build adds its `billing` and `push` adapters here. */
export function createDeviceServices(): Services {
  return {
    apiBaseUrl: z.string().parse(Constants.expoConfig?.extra?.apiBaseUrl),
    tokenStore: keychainTokenStore,
    calendar: expoCalendar,
  };
}
