import type { TokenStore } from '@/services/services';

const TOKEN_KEY = 'keychain';

/** Stands in for the keychain, which browsers lack. */
export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
