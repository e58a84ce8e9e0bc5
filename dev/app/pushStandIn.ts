import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Push, ReceivedPush } from '@/features/push/push';
import { apiBaseUrl } from './apiBaseUrl';

declare global {
  /** Delivers a test message to the app, from the browser's console or a test. */
  var emitTestPush: ((message: ReceivedPush) => void) | undefined;
}

/** Set it to `denied` to refuse permission. */
const PERMISSION_KEY = 'pushPermission';
const TOKEN_KEY = 'pushToken';
const POLL_INTERVAL_MS = 3000;

function readToken(): string | null {
  return localStorage.getItem(PERMISSION_KEY) === 'denied' ? null : localStorage.getItem(TOKEN_KEY);
}

async function takeMessages(): Promise<ReceivedPush[]> {
  const token = readToken();
  if (!token) return [];
  const response = await axios.post<Omit<ReceivedPush, 'wasTapped'>[]>(
    `${apiBaseUrl}/dev/push/deliveries`,
    { token },
    { timeout: POLL_INTERVAL_MS },
  );
  return response.data.map((message) => ({ ...message, wasTapped: false }));
}

/** Records its registration in localStorage, and polls the dev server for this device's messages. */
export const pushStandIn: Push = {
  async requestPermission() {
    localStorage.setItem(TOKEN_KEY, localStorage.getItem(TOKEN_KEY) ?? randomUUID());
    return readToken() !== null;
  },
  register: async () => readToken(),
  onReceive(listener) {
    globalThis.emitTestPush = listener;
    const timer = setInterval(async () => {
      for (const message of await takeMessages().catch(() => [])) listener(message);
    }, POLL_INTERVAL_MS);
    return () => {
      globalThis.emitTestPush = undefined;
      clearInterval(timer);
    };
  },
};
