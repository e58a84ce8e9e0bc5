import { load } from 'cheerio';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { type AccountApi, startAccountApi } from './support/accountApi';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});
beforeEach(() => api.resetRateLimits());

test.each(['en', 'zh-TW'])('opens in %s when the app asks for it', async (language) => {
  const { page } = await api.openAttempt({ ui_locales: language });
  expect(load(page.text)('html').attr('lang')).toBe(language);
});

test.each([
  ['sign_in', '用通行密鑰登入Sign in with a passkey'],
  ['recover', '找回帳號Recover your account'],
  ['reauthenticate', '請確認是你本人Confirm it’s you'],
])('shows the view for intent=%s in both languages', async (intent, expectedTitle) => {
  const { page } = await api.openAttempt({ intent });
  expect(load(page.text)('section:not([hidden]) h1').text()).toBe(expectedTitle);
});

test('allows only same-origin scripts and styles, and no framing', async () => {
  const { page } = await api.openAttempt();
  expect(page.get('Content-Security-Policy')!.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "frame-ancestors 'none'",
    ]),
  );
});

test('is never cached', async () => {
  const { page } = await api.openAttempt();
  expect(page.get('Cache-Control')).toBe('no-store');
});

test('serves every asset that it references', async () => {
  const $ = load((await api.openAttempt()).page.text);
  const assetPaths = $('script, link')
    .toArray()
    .map(({ attribs }) => attribs.src ?? attribs.href!);
  const responses = await Promise.all(assetPaths.map((path) => api.http.get(path)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test.each([
  ['redirect_uri', 'https://example.com/auth-callback'],
  ['redirect_uri', 'tw.sanwen.app://auth-callback.example.com'],
  ['redirect_uri', 'tw.sanwen.app://auth-callback?next=1'],
  ['redirect_uri', 'http://localhost:8081/auth-callback'],
  ['code_challenge_method', 'plain'],
  ['code_challenge', undefined],
  ['nonce', undefined],
  ['state', 'has a NUL \0 character'],
  ['state', ['repeated-value-1', 'repeated-value-2']],
  ['method', 'apple'],
])('refuses %s=%j without redirecting', async (parameter, value) => {
  const { page } = await api.openAttempt({ [parameter]: value });
  expect(page.status).toBe(400);
  expect(load(page.text)('code').text()).toContain(`query.${parameter}`);
});

test('does not list Apple when it is not configured', async () => {
  const { body } = await api.http.get('/auth/methods');
  expect(body).toEqual({ methods: ['passkey'] });
});
