import type { Page } from '@playwright/test';
import { seedStorage } from './support/device';
import { expect, test } from './support/fixtures';

let asOf: string;

test.beforeEach(async ({ signIn, request, apiUrl }) => {
  await signIn();
  ({ asOf } = await (await request.get(`${apiUrl}/summary`)).json());
});

async function emitPush(page: Page, screen: string, wasTapped: boolean) {
  const message = { title: 'Test message', data: { screen, date: asOf }, wasTapped };
  await page.waitForFunction('globalThis.emitTestPush !== undefined');
  await page.evaluate(`emitTestPush(${JSON.stringify(message)})`);
}

function getScreenTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

test('an opt-in persists after a restart', async ({ page }) => {
  await page.goto('/settings');
  const digestSwitch = page.getByRole('switch', { name: /Watchlist alerts/ });

  await digestSwitch.click();
  await expect(digestSwitch).toBeEnabled();
  await page.reload();

  await expect(digestSwitch).toBeChecked();
});

test('denied permission leaves the switch off and says why', async ({ page, context }) => {
  await seedStorage(context, 'pushPermission', 'denied');
  await page.goto('/settings');
  const summarySwitch = page.getByRole('switch', { name: /Daily summary/ });

  await summarySwitch.click();

  await expect(page.getByTestId('toast')).toContainText('Notifications are off for Sanwen');
  await expect(summarySwitch).not.toBeChecked();
});

test('a device with permission registers its token and language at launch', async ({
  page,
  context,
  apiUrl,
}) => {
  const token = crypto.randomUUID();
  await seedStorage(context, 'pushToken', token);
  const registration = page.waitForRequest(`${apiUrl}/me/push`);

  await page.goto('/more');

  expect((await registration).postDataJSON()).toEqual({ token, language: 'en' });
});

for (const path of ['/more', '/calendar']) {
  test(`a tapped digest opens the watchlist from ${path}`, async ({ page }) => {
    await page.goto(path);

    await emitPush(page, 'watchlist', true);

    await expect(getScreenTitle(page)).toHaveText('Watchlist');
  });
}

test('a tapped summary opens the summary', async ({ page }) => {
  await page.goto('/more');

  await emitPush(page, 'summary', true);

  await expect(getScreenTitle(page)).toHaveText('Daily Summary');
});

test('a message in the foreground opens its screen only on request', async ({ page }) => {
  await page.goto('/more');
  await emitPush(page, 'watchlist', false);
  await expect(getScreenTitle(page)).toHaveText('More');

  await page.getByTestId('toast').getByRole('button', { name: 'Open' }).click();

  await expect(getScreenTitle(page)).toHaveText('Watchlist');
});
