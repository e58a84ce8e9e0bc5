import { test as baseTest, expect } from '@playwright/test';
import type { Tier } from '@sanwen/core';
import { acceptDisclaimer, setApiUrl, signInDevice } from './device';

/** Chromium reports every 4xx, 5xx and unanswered request on the console. */
const NETWORK_MESSAGE_PATTERN = /^Failed to load resource/;

interface Fixtures {
  apiUrl: string;
  isFirstLaunch: boolean;
  /** Call it before `page.goto`. Each call creates a new user unless `name` repeats. */
  signIn(tier?: Tier, name?: string): Promise<string>;
  /** Cuts or restores the API's connection. The app itself still loads, as an installed app does. */
  setOffline(isOffline: boolean): Promise<void>;
}

/** Every test also fails on an uncaught exception, console error or console warning. */
export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.E2E_APP_URL,
  apiUrl: [process.env.E2E_API_URL!, { option: true }],
  isFirstLaunch: [false, { option: true }],

  page: async ({ page, context, apiUrl, isFirstLaunch }, provide) => {
    await setApiUrl(context, apiUrl);
    if (!isFirstLaunch) await acceptDisclaimer(context);
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text()))
        consoleProblems.push(message.text());
    });
    await provide(page);
    expect(consoleProblems).toEqual([]);
  },

  signIn: async ({ context, apiUrl }, provide) => {
    await provide((tier = 'free', name) => signInDevice(context, apiUrl, tier, name));
  },

  setOffline: async ({ context, apiUrl }, provide) => {
    await provide(async (isOffline) => {
      if (isOffline)
        await context.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      else await context.unroute(`${apiUrl}/**`);
    });
  },
});

export { expect };
