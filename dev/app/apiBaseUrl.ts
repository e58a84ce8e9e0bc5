declare global {
  /** Browser tests set this before the app loads, so that one web export serves any API. */
  var sanwenApiUrl: string | undefined;
}

export const apiBaseUrl: string =
  globalThis.sanwenApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
