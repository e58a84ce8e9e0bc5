import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { callApi, generateEmail, getAccountId, readMailedCode, signOut } from './support/account';
import { expect, test } from './support/fixtures';
import {
  createPasskeyDevice,
  expectSignedInOnHome,
  getButton,
  openSystemBrowser,
} from './support/signInPage';

async function signInWithApple(page: Page, email: string) {
  const applePage = await openSystemBrowser(page, 'Continue with Apple');
  await applePage.getByLabel('Apple Account').fill(email);
  await getButton(applePage, 'Continue').click();
  await expectSignedInOnHome(page);
}

test('a passkey signs up, and signs in to the same account after sign-out', async ({
  page,
  apiUrl,
}) => {
  const device = createPasskeyDevice(page);
  await device.signUp();
  const accountId = await getAccountId(page, apiUrl);
  await signOut(page);

  await getButton(page, 'Sign in').click();
  await getButton(await device.openSignInPage(), 'Use my passkey').click();

  await expectSignedInOnHome(page);
  expect(await getAccountId(page, apiUrl)).toBe(accountId);
});

test('Apple signs up, and signs in to the same account after sign-out', async ({
  page,
  apiUrl,
}) => {
  const email = generateEmail();
  await page.goto('/sign-in');
  await signInWithApple(page, email);
  const accountId = await getAccountId(page, apiUrl);
  await signOut(page);

  await getButton(page, 'Sign in').click();
  await signInWithApple(page, email);

  expect(await getAccountId(page, apiUrl)).toBe(accountId);
});

test('cancelling at Apple returns to the sign-in screen without an error', async ({ page }) => {
  await page.goto('/sign-in');
  const applePage = await openSystemBrowser(page, 'Continue with Apple');
  await Promise.all([applePage.waitForEvent('close'), getButton(applePage, 'Cancel').click()]);

  await expect(getButton(page, 'Continue with Apple')).toBeEnabled();
  await expect(page.getByText('Sign-in didn’t finish')).toBeHidden();
});

test('a server without Apple gets no Apple button', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/auth/methods`, (route) =>
    route.fulfill({ json: { methods: ['passkey'] } }),
  );
  await Promise.all([page.waitForResponse(`${apiUrl}/auth/methods`), page.goto('/sign-in')]);

  await expect(getButton(page, /^Continue with/)).toHaveText(['Continue with a passkey']);
});

test('a device without a passkey is told so', async ({ page }) => {
  await page.goto('/sign-in');
  const signInPage = await createPasskeyDevice(page).openSignInPage();
  await getButton(signInPage, 'Use my passkey').click();

  await expect(signInPage.getByText('this device has no passkey')).toBeVisible();
});

test('the sign-in page switches language', async ({ page }) => {
  await page.goto('/sign-in');
  const signInPage = await openSystemBrowser(page, 'Continue with a passkey');
  await getButton(signInPage, '中文').click();

  await expect(signInPage.getByRole('heading')).toHaveAccessibleName('用通行密鑰登入');
});

test('the sign-in page has no accessibility violation', async ({ page }) => {
  await page.goto('/sign-in');
  const signInPage = await openSystemBrowser(page, 'Lost your passkey?');

  expect((await new AxeBuilder({ page: signInPage }).analyze()).violations).toEqual([]);
});

test('a confirmed address recovers the account on a device without its passkey', async ({
  page,
  apiUrl,
}) => {
  const email = generateEmail();
  await createPasskeyDevice(page).signUp();
  const accountId = await getAccountId(page, apiUrl);
  await callApi(page, 'POST', `${apiUrl}/me/email/code`, { email });
  const code = await readMailedCode(page, apiUrl, email, 'Confirm');
  await callApi(page, 'POST', `${apiUrl}/me/email`, { email, code });
  await signOut(page);

  await getButton(page, 'Sign in').click();
  const signInPage = await createPasskeyDevice(page).openSignInPage('Lost your passkey?');
  await signInPage.getByRole('textbox', { name: 'Contact e-mail' }).fill(email);
  await getButton(signInPage, 'Send code').click();
  const recoveryCode = await readMailedCode(page, apiUrl, email, 'Recover');
  await signInPage.getByRole('textbox', { name: '8-digit code' }).fill(recoveryCode);
  await getButton(signInPage, 'Continue').click();
  await getButton(signInPage, 'Create a new passkey').click();

  await expectSignedInOnHome(page);
  expect(await getAccountId(page, apiUrl)).toBe(accountId);
});

test('after sign-in, Home offers the stock that the user asked for', async ({ page }) => {
  await page.goto('/stock/2330');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Test Pro').click();
  await expectSignedInOnHome(page);
  await getButton(page, /^Open 2330/).click();

  await expect(page).toHaveURL('/stock/2330');
});

test('a 401 signs the user out', async ({ page, apiUrl, signIn }) => {
  await signIn();
  await page.goto('/contact-email');
  await page.getByLabel('E-mail address').fill(generateEmail());
  await callApi(page, 'DELETE', `${apiUrl}/me/session`);
  await getButton(page, 'Send code').click();

  await expect(page.getByText('You’re not signed in')).toBeVisible();
});
