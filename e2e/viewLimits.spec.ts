import { expect, test } from './support/fixtures';
import { openStockPage } from './support/stockPage';

test.describe('a free user who has opened three stocks', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn('free');
    for (const code of ['2330', '2317', '2454']) {
      await openStockPage(page, code);
      await expect(page.getByRole('heading', { name: 'Yearly Returns & Yield' })).toBeVisible();
    }
  });

  test('Acceptance check 1: a fourth stock shows its header and the paywall card', async ({
    page,
  }) => {
    await page.goto('/stock/2881');
    await expect(page.getByTestId('paywall-card')).toContainText('00:00 Taipei time');
    await expect(page.getByTestId('stock-close')).toHaveText(/\d/);
    await expect(page.getByTestId('stock-page')).toBeHidden();
  });

  test('Acceptance check 2: reopening 2330 shows the full page', async ({ page }) => {
    await openStockPage(page, '2330');
    await expect(page.getByText('0 views left today')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Health 9 Checks' })).toBeVisible();
  });

  test("gets the server's 402 even for a cached page", async ({ page }) => {
    await page.evaluate(() =>
      localStorage.setItem(
        'reply:/stocks/2881/snapshot',
        localStorage.getItem('reply:/stocks/2330/snapshot')!,
      ),
    );
    await page.goto('/stock/2881');
    await expect(page.getByTestId('paywall-card')).toBeVisible();
  });
});

for (const [tier, expectedCount] of [
  ['free', 2],
  ['plus', 0],
] as const) {
  test(`a ${tier} user sees ${expectedCount} locked sections`, async ({ page, signIn }) => {
    await signIn(tier);
    await openStockPage(page, '2330');
    await expect(page.getByRole('heading', { name: 'Peers' })).toBeVisible();
    await expect(page.getByTestId('locked-card')).toHaveCount(expectedCount);
  });
}

test('cached paid sections lock after 24 hours without an entitlement check', async ({
  page,
  signIn,
  setOffline,
}) => {
  await signIn('plus');
  await openStockPage(page, '2330');
  await page.waitForFunction(() => localStorage.getItem('user:account'));
  await setOffline(true);
  await page.clock.install({ time: Date.now() + 25 * 3_600_000 });
  await page.reload();
  await expect(page.getByTestId('locked-card')).toHaveCount(2);
});

test("a free user is offered no upgrade for a fund's peers, which do not exist", async ({
  page,
  signIn,
}) => {
  await signIn('free');
  await openStockPage(page, '0050');
  await expect(page.getByTestId('section-peers')).toContainText('A fund has no company figures');
});
