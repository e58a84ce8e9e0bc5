import { hash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { createMemoryTokenStore } from '../support/memoryTokenStore';
import { renderApp } from './renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.hash('sha256', text, 'base64'),
  };
});
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const buildConstants = { executionEnvironment: 'bare', expoConfig: { scheme: 'tw.sanwen.app' } };
  return { ...actual, __esModule: true, default: { ...actual.default, ...buildConstants } };
});

const ACCOUNT = {
  id: '0b0e8f5c-58f1-4c53-9f0c-0a4f5d1c2e3f',
  email: null,
  appleEmail: null,
  signInMethods: ['passkey'],
  createdAt: '2026-08-21T11:00:00.000Z',
  tier: 'free',
  expiresAt: null,
  viewsLeft: 3,
  viewsResetAt: '2026-08-21T16:00:00.000Z',
};
const REPLIES: Record<string, object> = {
  '/auth/methods': { methods: ['passkey'] },
  '/auth/passkey': { token: 'session-token' },
  '/me': ACCOUNT,
};

let exchangedGrants: Record<string, string>[];
let tokenStore: ReturnType<typeof createMemoryTokenStore>;
let closeBrowser: (result: WebBrowserAuthSessionResult) => void;

beforeEach(() => {
  exchangedGrants = [];
  tokenStore = createMemoryTokenStore();
  axios.defaults.adapter = async (config) => {
    if (config.url === '/auth/passkey') exchangedGrants.push(JSON.parse(config.data));
    const data = REPLIES[config.url!];
    const response = { data, status: data ? 200 : 404, statusText: '', headers: {}, config };
    if (!data) throw new AxiosError('Not found', undefined, config, undefined, response);
    return response;
  };
  jest
    .mocked(openAuthSessionAsync)
    .mockClear()
    .mockImplementation(() => new Promise((resolve) => (closeBrowser = resolve)));
});

function launchApp(initialUrl: string) {
  return renderApp(initialUrl, { apiBaseUrl: 'http://localhost', tokenStore });
}

/** Returns the query of the URL that the system browser was opened with. */
async function startSignIn() {
  await launchApp('/sign-in');
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with a passkey' }));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  const [url] = jest.mocked(openAuthSessionAsync).mock.calls[0]!;
  return Object.fromEntries(new URL(url).searchParams);
}

function redirectBrowser(query: string) {
  return act(async () =>
    closeBrowser({ type: 'success', url: `tw.sanwen.app://auth-callback?${query}` }),
  );
}

function dismissBrowser() {
  return act(async () => closeBrowser({ type: 'dismiss' } as WebBrowserAuthSessionResult));
}

async function expectSignedInOnHome() {
  await screen.findByRole('heading', { name: 'Market' });
  await waitFor(async () => expect(await tokenStore.readToken()).toBe('session-token'));
}

it("asks for a redirect to the app's scheme", async () => {
  const query = await startSignIn();
  await dismissBrowser();
  expect(query.redirect_uri).toBe('tw.sanwen.app://auth-callback');
});

it('exchanges the code with the nonce and the verifier of its request', async () => {
  const query = await startSignIn();
  await redirectBrowser(`code=abc&state=${query.state}`);
  await expectSignedInOnHome();

  const [grant] = exchangedGrants;
  expect(grant).toMatchObject({ code: 'abc', nonce: query.nonce });
  expect(hash('sha256', grant!.codeVerifier!, 'base64url')).toBe(query.code_challenge);
});

it('refuses a redirect with another state', async () => {
  await startSignIn();
  await redirectBrowser('code=abc&state=other');

  expect(await screen.findByText('Sign-in didn’t finish. Please try again.')).toBeOnTheScreen();
  expect(exchangedGrants).toEqual([]);
});

it('exchanges the code once when the router receives the redirect too', async () => {
  const { state } = await startSignIn();
  act(() => router.push(`/auth-callback?code=abc&state=${state}`));
  await redirectBrowser(`code=abc&state=${state}`);

  await expectSignedInOnHome();
  expect(exchangedGrants).toHaveLength(1);
});

it('finishes signing in when the redirect starts a new process', async () => {
  const { state } = await startSignIn();
  await dismissBrowser();
  screen.unmount();

  // Keeps the device's storage, which renderApp would clear.
  jest.mocked(AsyncStorage.clear).mockResolvedValueOnce();
  await launchApp(`/auth-callback?code=abc&state=${state}`);

  await expectSignedInOnHome();
});
