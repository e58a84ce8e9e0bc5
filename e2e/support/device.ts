import type { BrowserContext } from '@playwright/test';
import type { Tier } from '@sanwen/core';

/** Puts `value` under `key` in the device's storage once, before the app's next start. */
export async function seedStorage(
  context: BrowserContext,
  key: string,
  value: string,
): Promise<void> {
  await context.addInitScript(
    (seed) => {
      if (!location.href.startsWith('http') || localStorage.getItem(seed.marker)) return;
      localStorage.setItem(seed.marker, 'true');
      localStorage.setItem(seed.key, seed.value);
    },
    { key, value, marker: `seeded:${crypto.randomUUID()}` },
  );
}

export async function setApiUrl(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript(`globalThis.sanwenApiUrl = ${JSON.stringify(apiUrl)}`);
}

export async function acceptDisclaimer(context: BrowserContext): Promise<void> {
  await seedStorage(
    context,
    'preferences',
    JSON.stringify({ version: 1, value: { hasAcceptedDisclaimer: true } }),
  );
}

/** Stores a new session's token on the device, and returns it. */
export async function signInDevice(
  context: BrowserContext,
  apiUrl: string,
  tier: Tier,
  name: string = crypto.randomUUID(),
): Promise<string> {
  const response = await context.request.post(`${apiUrl}/dev/sign-in`, { data: { name, tier } });
  const { token } = (await response.json()) as { token: string };
  await seedStorage(context, 'keychain', token);
  return token;
}
