import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { Billing } from '@/features/plans/billing';
import { apiBaseUrl } from './apiBaseUrl';

const CUSTOMER_ID_KEY = 'storeCustomerId';

const store = Platform.OS === 'android' ? 'google_play' : 'app_store';
const storefrontUrl = `${apiBaseUrl}/dev/storefronts/${store}`;
const http = axios.create({ timeout: 10_000 });

/** Like a real store account, the customer belongs to the device and outlives Sanwen sign-outs. */
async function getCustomerUrl(): Promise<string> {
  const customerId = (await AsyncStorage.getItem(CUSTOMER_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(CUSTOMER_ID_KEY, customerId);
  return `${storefrontUrl}/customers/${customerId}`;
}

/** Buys from the dev server's stand-in store, whose receipts go through the real verifiers. */
export const billingStandIn: Billing = {
  store,
  getProducts: async () => (await http.get(`${storefrontUrl}/products`)).data,
  purchase: async (tier, accountToken) =>
    (await http.post(`${await getCustomerUrl()}/orders`, { tier, accountToken })).data,
  restore: async () => (await http.get(`${await getCustomerUrl()}/receipts`)).data,
  async manage() {
    // Unlike openBrowserAsync, this resolves on every platform only once the page is closed.
    await openAuthSessionAsync(await getCustomerUrl());
  },
};
