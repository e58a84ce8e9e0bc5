import type { TokenStore } from '@/services/services';

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
