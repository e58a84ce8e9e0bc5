import { hash } from 'node:crypto';
import { type Account, SIGN_IN_PAGE_PATH, SIGN_IN_REDIRECT_URI } from '@sanwen/core';
import { load } from 'cheerio';
import type { Express } from 'express';
import supertest from 'supertest';
import { generateToken } from '../../../src/accounts/sessions';
import type { CeremonyOverrides, SoftwareAuthenticator } from './softwareAuthenticator';

export interface OpenAttempt {
  page: supertest.Response;
  attemptToken: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export function createGrant({ codeVerifier, nonce }: OpenAttempt, redirectUrl: string) {
  return { code: new URL(redirectUrl).searchParams.get('code')!, codeVerifier, nonce };
}

/** Makes the requests that the app and the sign-in page make, to an Express app or a base URL. */
export function createAccountClient(server: Express | string) {
  const http = supertest(server);

  /** Returns a client whose requests carry `token`. */
  function useToken(token: string) {
    return supertest.agent(server).auth(token, { type: 'bearer' });
  }

  async function openAttempt(queryOverrides: object = {}): Promise<OpenAttempt> {
    const secrets = {
      state: generateToken(),
      nonce: generateToken(),
      codeVerifier: generateToken(),
    };
    const page = await http.get(SIGN_IN_PAGE_PATH).query({
      method: 'passkey',
      redirect_uri: SIGN_IN_REDIRECT_URI,
      state: secrets.state,
      nonce: secrets.nonce,
      code_challenge: hash('sha256', secrets.codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
      ...queryOverrides,
    });
    return { ...secrets, page, attemptToken: load(page.text)('#attempt-token').attr('value')! };
  }

  function postFromPage(path: string, { attemptToken }: OpenAttempt, fields: object = {}) {
    return http.post(path).send({ attemptToken, ...fields });
  }

  async function registerPasskey(
    attempt: OpenAttempt,
    authenticator: SoftwareAuthenticator,
    overrides?: CeremonyOverrides,
  ) {
    const options = await postFromPage('/auth/passkey/registration-options', attempt).expect(200);
    const credential = authenticator.createRegistration(options.body, overrides);
    return postFromPage('/auth/passkey/registration', attempt, { credential });
  }

  async function assertPasskey(
    attempt: OpenAttempt,
    authenticator: SoftwareAuthenticator,
    overrides?: CeremonyOverrides,
  ) {
    const options = await postFromPage('/auth/passkey/assertion-options', attempt).expect(200);
    const credential = authenticator.createAssertion(options.body, overrides);
    return postFromPage('/auth/passkey/assertion', attempt, { credential });
  }

  async function getAssertionGrant(authenticator: SoftwareAuthenticator) {
    const attempt = await openAttempt();
    return createGrant(attempt, (await assertPasskey(attempt, authenticator)).body.redirectUrl);
  }

  async function exchangeGrant(
    path: string,
    grant: object,
  ): Promise<{ token: string; account: Account }> {
    const { token } = (await http.post(path).send(grant).expect(200)).body;
    return { token, account: (await useToken(token).get('/me').expect(200)).body };
  }

  return {
    http,
    openAttempt,
    postFromPage,
    registerPasskey,
    assertPasskey,
    getAssertionGrant,
    exchangeGrant,
    useToken,

    async registerAndSignIn(authenticator: SoftwareAuthenticator, attempt?: OpenAttempt) {
      attempt ??= await openAttempt();
      const { body } = await registerPasskey(attempt, authenticator);
      return exchangeGrant('/auth/passkey', createGrant(attempt, body.redirectUrl));
    },

    async signIn(authenticator: SoftwareAuthenticator) {
      return exchangeGrant('/auth/passkey', await getAssertionGrant(authenticator));
    },
  };
}
