import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  accountEndpoints,
  SIGN_IN_PAGE_PATH,
  SIGN_IN_REDIRECT_PATH,
  SIGN_IN_REDIRECT_URI,
  type SignInIntent,
  signInIntentSchema,
  type SignInMethod,
  signInMethodSchema,
} from '@sanwen/core';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { COLORS } from '@/constants/tokens';
import { i18n } from '@/locales/i18n';
import { RequestError } from '@/services/requestError';
import { createRuntimeHook, type Runtime } from '@/services/runtime';
import { readStoredValue } from '@/services/storage';

/** Stored because Android may kill the app's process while the browser is in the foreground. */
const PENDING_REQUEST_KEY = 'pendingAuthorization';
const pendingRequestSchema = z.object({
  method: signInMethodSchema,
  intent: signInIntentSchema,
  state: z.string(),
  nonce: z.string(),
  codeVerifier: z.string(),
});

const EXCHANGE_ENDPOINTS = {
  passkey: accountEndpoints.signInWithPasskey,
  apple: accountEndpoints.signInWithApple,
};

const BROWSER_OPTIONS = {
  toolbarColor: COLORS.page,
  // iOS: the page needs no shared cookies, so the system need not ask for consent.
  preferEphemeralSession: true,
  // Android: the page stays open while the user reads a code in the mail app.
  showInRecents: true,
};

export type RedirectParams = Partial<Record<'code' | 'state' | 'error', string>>;

/** Both methods resolve to false when the user cancels, and reject when authentication fails. */
interface BrowserAuthenticator {
  /** Opens the system browser, then starts a session or reauthenticates the current one. */
  authenticateUser(method: SignInMethod, intent: SignInIntent): Promise<boolean>;
  handleRedirect(params: RedirectParams): Promise<boolean>;
}

function createBrowserAuthenticator(runtime: Runtime): BrowserAuthenticator {
  const { api, deviceCache, services, session } = runtime;
  // Android delivers one redirect to both the auth session and the router, but a code works once.
  const exchangesByCode = new Map<string, Promise<void>>();

  async function exchangeCode(code: string, state: string | undefined): Promise<void> {
    const request = await readStoredValue(PENDING_REQUEST_KEY, pendingRequestSchema);
    if (!request || request.state !== state) {
      throw new RequestError('invalid_grant', 'The state matches no pending authorization request');
    }
    await AsyncStorage.removeItem(PENDING_REQUEST_KEY);

    const { method, intent, nonce, codeVerifier } = request;
    const grant = { code, nonce, codeVerifier };
    if (intent === 'reauthenticate') {
      await api.call(accountEndpoints.reauthenticate, { body: { ...grant, method } });
    } else {
      const { token } = await api.call(EXCHANGE_ENDPOINTS[method], { body: grant });
      await session.getState().startSession(token);
    }
  }

  async function handleRedirect({ code, state, error }: RedirectParams): Promise<boolean> {
    if (error === 'access_denied') return false;
    if (!code) {
      const errorCode = error === 'account_mismatch' ? error : 'invalid_grant';
      throw new RequestError(errorCode, `The redirect has no code: error=${error}`);
    }
    if (!exchangesByCode.has(code)) exchangesByCode.set(code, exchangeCode(code, state));
    await exchangesByCode.get(code);
    return true;
  }

  async function authenticateUser(method: SignInMethod, intent: SignInIntent): Promise<boolean> {
    const state = randomUUID();
    const nonce = randomUUID();
    const discovery = { authorizationEndpoint: `${services.apiBaseUrl}${SIGN_IN_PAGE_PATH}` };
    const request = new AuthRequest({
      clientId: 'sanwen',
      redirectUri: makeRedirectUri({ native: SIGN_IN_REDIRECT_URI, path: SIGN_IN_REDIRECT_PATH }),
      state,
      extraParams: { method, intent, nonce, ui_locales: i18n.language },
    });
    // Building the URL also generates the PKCE verifier.
    await request.makeAuthUrlAsync(discovery);
    const pendingRequest = { method, intent, state, nonce, codeVerifier: request.codeVerifier };
    await deviceCache.writeEssentialValue(PENDING_REQUEST_KEY, pendingRequest);

    const result = await request.promptAsync(discovery, BROWSER_OPTIONS);
    const wasRedirected = result.type === 'success' || result.type === 'error';
    return wasRedirected ? handleRedirect(result.params) : false;
  }

  return { authenticateUser, handleRedirect };
}

export const useBrowserAuthenticator = createRuntimeHook(createBrowserAuthenticator);
