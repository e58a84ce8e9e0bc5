import type { Page } from '@playwright/test';
import { buyPlan, startPurchase } from './support/billing';
import { expect, test } from './support/fixtures';
import { getApiReply, scrollScreen, selectTab } from './support/market';

const PRO_LIST_NAMES = {
  'High P/E': 'Highest P/E percentile',
  'Low P/E': 'Lowest P/E percentile',
  Health: 'Most health checks passed',
  Foreign: 'Largest 20-day foreign net buy',
};

const SECOND_PAGE_RANK_PATTERN = /^1[1-9]\d$/;

async function expectLeadingRows(page: Page, url: string) {
  const { rows } = await getApiReply(page, url);
  for (const index of [0, 1, 2]) {
    await expect(page.getByTestId('stock-row').nth(index)).toContainText(rows[index].code);
  }
  return rows;
}

async function openProLists(page: Page) {
  await page.goto('/rankings');
  await selectTab(page, 'Pro lists');
}

async function scrollUntilVisible(page: Page, text: string | RegExp) {
  test.slow();
  await expect(async () => {
    // react-native-web renders list batches in idle callbacks, which Chromium defers during input.
    await page.evaluate(() => new Promise<void>((resolve) => requestIdleCallback(() => resolve())));
    await scrollScreen(page, 1500);
    await expect(page.getByText(text).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('every filter changes the ranking', async ({ page, apiUrl }) => {
  await page.goto('/rankings');
  for (const name of ['Net Sell', 'Trust', '5D', 'NT$']) await selectTab(page, name);
  await page.getByRole('checkbox', { name: 'Include ETFs' }).uncheck();
  await expectLeadingRows(
    page,
    `${apiUrl}/rankings?type=net_sell&investor=trust&window=5&metric=amount&etfs=exclude`,
  );
  await expect(page.getByTestId('row-value').first()).toHaveText(/^−NT\$/);
});

test('Streak ranks by days', async ({ page, apiUrl }) => {
  await page.goto('/rankings');
  for (const name of ['Streak', 'Selling']) await selectTab(page, name);
  const rows = await expectLeadingRows(page, `${apiUrl}/rankings?type=sell_streak`);
  await expect(page.getByTestId('row-value').first()).toHaveText(`${-rows[0].streakDays} days`);
});

test('the rows stay while another filter loads', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/rankings?window=20`, () => undefined);
  await page.goto('/rankings');
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
  await selectTab(page, '20D');
  await expectLeadingRows(page, `${apiUrl}/rankings`);
});

test('a row opens its stock', async ({ page, apiUrl }) => {
  await page.goto('/rankings');
  const rows = await expectLeadingRows(page, `${apiUrl}/rankings`);
  await page.getByTestId('stock-row').first().click();
  await expect(page).toHaveURL(`/stock/${rows[0].code}`);
});

test('Acceptance check 6: a Plus user sees the four Pro lists locked', async ({ page, signIn }) => {
  await signIn('plus');
  await openProLists(page);
  for (const name of Object.values(PRO_LIST_NAMES)) {
    await expect(page.getByTestId('locked-pro-lists')).toContainText(name);
  }
  await expect(page.getByRole('img', { name: 'Locked' })).toHaveCount(4);
  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  await expect(page.getByTestId('stock-row')).toHaveCount(0);
});

test('Acceptance check 10: the Pro lists unlock within 10 s of a purchase', async ({
  page,
  signIn,
}) => {
  await signIn('free');
  await openProLists(page);
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await buyPlan(page, 'pro');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('stock-row').first()).toBeVisible({ timeout: 10_000 });
});

test('Rankings polls until a slow server confirms the purchase', async ({
  page,
  apiUrl,
  signIn,
}) => {
  const token = await signIn('free');
  const freeAccount = await page.request.get(`${apiUrl}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const json = await freeAccount.json();
  await page.route(`${apiUrl}/me`, (route) => route.fulfill({ json }));
  await openProLists(page);
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await Promise.all([page.waitForResponse('**/entitlements/verify'), startPurchase(page, 'pro')]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Confirming your purchase…' })).toBeVisible();
  await page.unroute(`${apiUrl}/me`);
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
});

test.describe('as a Pro user', () => {
  test.beforeEach(({ signIn }) => signIn('pro'));

  test('each of the four lists opens', async ({ page }) => {
    await openProLists(page);
    for (const [shortName, name] of Object.entries(PRO_LIST_NAMES)) {
      await selectTab(page, shortName);
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await expect(page.getByTestId('stock-row').first()).toBeVisible();
    }
  });

  test('scrolling loads the next page and unmounts distant rows', async ({ page }) => {
    await openProLists(page);
    await scrollUntilVisible(page, SECOND_PAGE_RANK_PATTERN);
    await expect(page.getByText('20', { exact: true })).toHaveCount(0);
  });

  test('a page that failed to load can be retried', async ({ page }) => {
    await openProLists(page);
    await expect(page.getByRole('heading', { name: PRO_LIST_NAMES['High P/E'] })).toBeVisible();
    await page.route('**/rankings/pro?page=2', (route) =>
      route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: '' } } }),
    );
    await scrollUntilVisible(page, 'Try again');
    await page.unroute('**/rankings/pro?page=2');
    await page.getByRole('button', { name: 'Try again' }).click();
    await scrollUntilVisible(page, SECOND_PAGE_RANK_PATTERN);
  });
});
