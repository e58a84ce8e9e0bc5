import type { Page } from '@playwright/test';
import { callApi, generateEmail, readMailedCode, signOut } from './support/account';
import { expect, test } from './support/fixtures';
import { createPasskeyDevice, expectSignedInOnHome, getButton } from './support/signInPage';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('8-digit code').fill(code);
  await getButton(page, 'Confirm').click();
}

async function openDeletionSheet(page: Page) {
  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
}

test('Acceptance check 11: signing in again after deletion starts with an empty watchlist', async ({
  page,
  apiUrl,
}) => {
  const device = createPasskeyDevice(page);
  await device.signUp();
  await callApi(page, 'POST', `${apiUrl}/watchlist`, { code: '2330' });
  await page.goto('/watchlist');
  await expect(page.getByText('1 of 100 stocks')).toBeVisible();

  await openDeletionSheet(page);
  await getButton(page, 'Delete permanently').click();
  await getButton(page, 'Sign in').click();
  const signInPage = await device.openSignInPage();
  await getButton(signInPage, 'Use my passkey').click();
  await getButton(signInPage, 'Create a new account').click();
  await expectSignedInOnHome(page);
  await page.getByRole('tab', { name: 'Watchlist' }).click();

  await expect(page.getByText('Star a stock to follow it')).toBeVisible();
  expect(device.countPasskeys()).toBe(1);
});

test('deletion warns that the store subscription continues', async ({ page, signIn }) => {
  await signIn('pro');
  await openDeletionSheet(page);

  await expect(page.getByText('keeps charging until you cancel it there')).toBeVisible();
});

test('a deletion that fails says so', async ({ page, signIn, setOffline }) => {
  await signIn();
  await openDeletionSheet(page);
  await setOffline(true);
  await getButton(page, 'Delete permanently').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('can’t be reached');
});

test("signing out removes the user's data from the device", async ({ page, signIn }) => {
  const token = await signIn();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/stock/2330');
  await expect.poll(readStorage).toContain('/stocks/2330/snapshot');

  await signOut(page);

  expect(await readStorage()).not.toMatch(/user:|\/snapshot/);
  // The token stays stored until the server has revoked its session.
  await expect.poll(readStorage).not.toContain(token);
});

test.describe('contact e-mail', () => {
  test('is confirmed by the mailed code', async ({ page, apiUrl, signIn }) => {
    const email = generateEmail();
    await signIn();
    await page.goto('/settings');
    await getButton(page, /^Contact e-mail/).click();
    await requestCode(page, ` ${email.toUpperCase()} `);
    await submitCode(page, await readMailedCode(page, apiUrl, email, 'Confirm'));

    await expect(getButton(page, `Contact e-mail ${email}`)).toBeVisible();
  });

  test('shows an incomplete address as an error', async ({ page, signIn }) => {
    await signIn();
    await page.goto('/contact-email');
    await requestCode(page, 'mei@example');

    await expect(page.getByText('Enter a full address')).toBeVisible();
  });

  test('shows an incorrect code as an error', async ({ page, signIn }) => {
    await signIn();
    await page.goto('/contact-email');
    await requestCode(page, generateEmail());
    await submitCode(page, '00000000');

    await expect(page.getByText('That code isn’t right')).toBeVisible();
  });

  test('can be removed', async ({ page, apiUrl, signIn }) => {
    const email = generateEmail();
    await signIn();
    await page.goto('/settings');
    await getButton(page, /^Contact e-mail/).click();
    await requestCode(page, email);
    await submitCode(page, await readMailedCode(page, apiUrl, email, 'Confirm'));
    await getButton(page, `Contact e-mail ${email}`).click();
    await getButton(page, 'Remove contact e-mail').click();
    await getButton(page, 'Remove address').click();

    await expect(page.getByText('Keep a way back in')).toBeVisible();
  });

  test('asks for the passkey when the sign-in is not fresh, then continues', async ({
    page,
    apiUrl,
  }) => {
    const device = createPasskeyDevice(page);
    await device.signUp();
    // Stands in for the ten minutes after which the server gives this reply.
    const error = { code: 'fresh_sign_in_required', message: '' };
    await page.route(
      `${apiUrl}/me/email/code`,
      (route) => route.fulfill({ status: 403, json: { error } }),
      { times: 1 },
    );

    await page.goto('/contact-email');
    await page.getByLabel('E-mail address').fill(generateEmail());
    const signInPage = await device.openSignInPage('Send code');
    await Promise.all([
      signInPage.waitForEvent('close'),
      getButton(signInPage, 'Use my passkey').click(),
    ]);

    await expect(page.getByText('Check your mail')).toBeVisible();
  });
});

test.describe('after a restart', () => {
  test.beforeEach(({ page }) => page.goto('/settings'));

  test('the chosen language holds', async ({ page }) => {
    await page.getByRole('tab', { name: '繁體中文' }).click();
    await page.reload();

    await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  });

  test('green still means up', async ({ page }) => {
    await page.getByRole('tab', { name: 'Green is up' }).click();
    await page.reload();

    await expect(page.getByRole('main').getByText('Up', { exact: true })).toHaveCSS(
      'color',
      'rgb(34, 197, 94)',
    );
  });

  test('reduced motion still stops the light', async ({ page }) => {
    await page.getByRole('switch', { name: 'Reduce motion' }).click();
    await page.goto('/sign-in');

    await expect(page.getByRole('main').getByTestId('motion-stopped')).toBeAttached();
  });
});

test('the methodology screen states the thresholds and the sources', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, /^How figures are computed/).click();
  await expect(page.getByText('Percentile 80 or higher')).toBeVisible();

  await page.getByRole('tab', { name: 'Sources' }).click();
  await expect(getButton(page, /^Taiwan Stock Exchange/)).toBeVisible();
});
