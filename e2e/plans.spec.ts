import type { Page } from '@playwright/test';
import { buyPlan, startPurchase } from './support/billing';
import { seedStorage } from './support/device';
import { test as baseTest, expect } from './support/fixtures';

const VERIFY_URL = '**/entitlements/verify';

const test = baseTest.extend<{ updateStoreCustomer(form: Record<string, string>): Promise<void> }>({
  updateStoreCustomer: [
    async ({ context, request, apiUrl }, provide) => {
      const customerId = crypto.randomUUID();
      await seedStorage(context, 'storeCustomerId', customerId);
      await provide(async (form) => {
        const url = `${apiUrl}/dev/storefronts/app_store/customers/${customerId}`;
        await expect(await request.post(url, { form })).toBeOK();
      });
    },
    { auto: true },
  ],
});

function restorePurchases(page: Page) {
  return page.getByRole('button', { name: 'Restore purchases' }).click();
}

test("signed out, Plans shows the store's prices and leads to sign-in", async ({ page }) => {
  await page.goto('/plans');
  await expect(page.getByTestId('offer-plus')).toContainText('NT$120');
  await page.getByRole('button', { name: 'Sign in to subscribe' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test('prices that failed to load can be retried', async ({ page }) => {
  await page.route('**/products', (route) => route.abort());
  await page.goto('/plans');
  await expect(page.getByText('The store’s prices didn’t load.')).toBeVisible();
  await page.unroute('**/products');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('offer-pro')).toContainText('NT$290');
});

test.describe('signed in', () => {
  let token: string;

  test.beforeEach(async ({ page, signIn }) => {
    token = await signIn();
    await page.goto('/plans');
  });

  test('a purchase activates the plan and shows its renewal', async ({ page }) => {
    await buyPlan(page, 'plus');
    await expect(page.getByTestId('plan-summary')).toContainText(/You’re on Plus.*Renews on/);
  });

  test('an upgrade applies at once', async ({ page }) => {
    await buyPlan(page, 'plus');
    await buyPlan(page, 'pro');
    await expect(page.getByTestId('plan-summary')).toContainText('You’re on Pro');
  });

  test('a downgrade waits for the renewal', async ({ page }) => {
    await buyPlan(page, 'pro');
    await startPurchase(page, 'plus');
    await expect(page.getByTestId('plan-summary')).toContainText(
      /You’re on Pro.*Changes to Plus on/,
    );
  });

  for (const [orderOutcome, expectedMessage] of [
    ['cancelled', 'Purchase cancelled.'],
    ['pending', 'Your purchase is pending.'],
    ['failed', 'The purchase failed.'],
  ] as const) {
    test(`a ${orderOutcome} purchase says so and grants nothing`, async ({
      page,
      updateStoreCustomer,
    }) => {
      await updateStoreCustomer({ orderOutcome });
      await startPurchase(page, 'pro');
      await expect(page.getByTestId('toast')).toContainText(expectedMessage);
      await expect(page.getByRole('button', { name: 'Get Pro' })).toBeEnabled();
    });
  }

  test('Rankings unlocks when the store approves a pending purchase', async ({
    page,
    updateStoreCustomer,
  }) => {
    await updateStoreCustomer({ orderOutcome: 'pending' });
    await page.goto('/rankings');
    await page.getByRole('tab', { name: 'Pro lists' }).click();
    await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
    await startPurchase(page, 'pro');
    await expect(page.getByTestId('purchase-progress')).toContainText('Waiting for the store');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Confirming your purchase…')).toBeVisible();
    const proListsResponse = page.waitForResponse(/\/rankings\/pro/);
    await updateStoreCustomer({ event: 'approve' });
    expect((await proListsResponse).status()).toBe(200);
  });

  test('an undelivered receipt is sent again after a restart', async ({ page }) => {
    await page.route(VERIFY_URL, (route) => route.abort());
    await startPurchase(page, 'pro');
    await expect(page.getByTestId('purchase-progress')).toContainText('Your receipt is saved');
    await page.goto('about:blank');
    await page.unroute(VERIFY_URL);
    await page.goto('/plans');
    await expect(page.getByTestId('plan-summary')).toContainText('You’re on Pro');
  });

  test('a cancellation in the store shows on return', async ({ page }) => {
    await buyPlan(page, 'pro');
    const popupEvent = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Manage subscription' }).click();
    const storePage = await popupEvent;
    await storePage.getByRole('button', { name: 'cancel', exact: true }).click();
    await expect(storePage.getByText('Renews as: nothing')).toBeVisible();
    await storePage.close();
    await expect(page.getByTestId('plan-summary')).toContainText('Renewal is off.');
  });

  test('a refund returns the account to Free', async ({ page, updateStoreCustomer }) => {
    await buyPlan(page, 'pro');
    await updateStoreCustomer({ event: 'refund' });
    await page.reload();
    await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  });

  test('restoring without a subscription says so', async ({ page }) => {
    await restorePurchases(page);
    await expect(page.getByTestId('toast')).toContainText('no subscription to restore');
  });

  test("restoring another account's subscription is refused", async ({ page, signIn }) => {
    await buyPlan(page, 'pro');
    await signIn();
    await page.reload();
    await restorePurchases(page);
    await expect(page.getByTestId('toast')).toContainText('belongs to another Sanwen account');
  });

  test("a deleted account's subscription is restored to a new account", async ({
    page,
    request,
    apiUrl,
    signIn,
  }) => {
    await buyPlan(page, 'pro');
    await page.goto('about:blank');
    await expect(
      await request.delete(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } }),
    ).toBeOK();
    await signIn();
    await page.goto('/plans');
    await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
    await restorePurchases(page);
    await expect(page.getByTestId('plan-summary')).toContainText('You’re on Pro');
  });
});
