import type { APIRequestContext } from '@playwright/test';

/** Edits and reads a user's watchlist directly on the server, as another device would. */
export function createWatchlistClient(request: APIRequestContext, apiUrl: string, token: string) {
  const options = { headers: { Authorization: `Bearer ${token}` }, failOnStatusCode: true };
  return {
    async addStocks(codes: string[]) {
      for (const code of codes)
        await request.post(`${apiUrl}/watchlist`, { ...options, data: { code } });
    },
    async getCodes() {
      const response = await request.get(`${apiUrl}/watchlist`, options);
      return ((await response.json()) as { codes: string[] }).codes;
    },
  };
}
