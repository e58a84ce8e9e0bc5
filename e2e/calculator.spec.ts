import type { Page } from '@playwright/test';
import { type DividendProfile, MAX_SCENARIO_COUNT } from '@sanwen/core';
import { expect, test } from './support/fixtures';

const TARGET_LABEL = 'Target monthly income';
const DIVIDEND_LABEL = 'Annual cash dividend per share';

async function fillAmounts(page: Page, target: string, dividend: string) {
  await page.getByLabel(TARGET_LABEL).fill(target);
  await page.getByLabel(DIVIDEND_LABEL).fill(dividend);
}

async function selectStock(page: Page, code: string) {
  await page.getByTestId('stock-picker').click();
  await page.getByRole('dialog').getByRole('textbox').fill(code);
  await page.getByTestId('search-result').filter({ hasText: code }).first().click();
}

async function saveScenario(page: Page, target: string, dividend: string) {
  await fillAmounts(page, target, dividend);
  await page.getByRole('button', { name: 'Save scenario' }).click();
  await expect(page.getByText('This is in your saved scenarios.')).toBeVisible();
}

test.describe('signed out', () => {
  test.beforeEach(({ page }) => page.goto('/calculator'));

  test('Acceptance check 5: 10,000 a month at a dividend of 4.0 is 30,000 shares and 30 lots', async ({
    page,
  }) => {
    await fillAmounts(page, '10,000', '4.0');
    await expect(page.getByTestId('result-shares')).toHaveText('30,000 shares');
    await expect(page.getByTestId('result-lots')).toHaveText('30 lots');
  });

  for (const [target, dividend, expectedLots] of [
    ['7,000', '2.8', '30 lots'],
    [' ２３０００ ', '２．３', '120 lots'],
  ] as const) {
    test(`"${target}" a month at "${dividend}" is ${expectedLots}`, async ({ page }) => {
      await fillAmounts(page, target, dividend);
      await expect(page.getByTestId('result-lots')).toHaveText(expectedLots);
    });
  }

  test('an invalid amount gets a message and no result', async ({ page }) => {
    await fillAmounts(page, '0', '5000');
    await expect(page.getByRole('alert')).toHaveText([
      'Enter at least NT$1.',
      'Enter at most NT$1,000.',
    ]);
    await expect(page.getByTestId('calculator-result')).toBeHidden();
  });

  test('capital and yield ask for a stock', async ({ page }) => {
    await fillAmounts(page, '10000', '4');
    await expect(page.getByTestId('result-capital')).toContainText('Needs a stock');
    await expect(page.getByTestId('result-yield')).toContainText('Needs a stock');
  });

  test('the health premium is a labelled estimate', async ({ page }) => {
    await fillAmounts(page, '10000', '4');
    await expect(page.getByTestId('health-premium')).toContainText(/Estimate.*NT\$2,532.*2\.11%/);
  });

  test('the draft survives signing in to save it', async ({ page }) => {
    await fillAmounts(page, '7000', '2.8');
    await page.getByRole('button', { name: 'Sign in to save' }).click();
    await page.getByRole('button', { name: 'Test Free' }).click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: /Dividend Calculator/ }).click();
    await expect(page.getByTestId('result-lots').filter({ visible: true })).toHaveText('30 lots');
  });

  test('a typed dividend still works when a stock is picked offline', async ({
    page,
    setOffline,
  }) => {
    await page.getByTestId('stock-picker').click();
    await expect(page.getByTestId('search-result').first()).toBeVisible();
    await setOffline(true);
    await page.getByTestId('search-result').first().click();
    await fillAmounts(page, '7000', '2.8');
    await expect(page.getByText('This stock’s dividends didn’t load.')).toBeVisible();
    await expect(page.getByTestId('result-lots')).toHaveText('30 lots');
  });
});

test.describe('with a stock', () => {
  let profile: DividendProfile;
  let token: string;

  test.beforeEach(async ({ page, request, apiUrl, signIn }) => {
    profile = await (await request.get(`${apiUrl}/stocks/2330/dividends`)).json();
    token = await signIn();
    await page.goto('/calculator');
    await page.getByRole('tab', { name: '10K' }).click();
    await selectStock(page, '2330');
    await expect(page.getByTestId('calculator-result')).toBeVisible();
  });

  test('prefills a year of payouts and says which', async ({ page }) => {
    const { cashPerShare } = profile.latest!;
    await expect(page.getByLabel(DIVIDEND_LABEL)).toHaveValue(String(cashPerShare));
    await expect(page.getByText(`Latest year: NT$${cashPerShare}, from`)).toBeVisible();
  });

  test('prices the lots at the close', async ({ page }) => {
    await page.getByLabel(DIVIDEND_LABEL).fill('4');
    const expectedCapital = Math.round(30_000 * profile.close!).toLocaleString('en-US');
    await expect(page.getByTestId('result-capital')).toContainText(`NT$${expectedCapital}`);
  });

  test('charts the lots at the average and lowest payout', async ({ page }) => {
    const { averageCashPerShare, lowest } = profile.history!;
    await expect(page.getByTestId('lots-at-average')).toContainText(
      `${Math.ceil(120 / averageCashPerShare)} lots`,
    );
    await expect(page.getByTestId('lots-at-lowest')).toContainText(
      `${Math.ceil(120 / lowest.cashPerShare)} lots`,
    );
  });

  test('marks the usual ex-dividend months', async ({ page }) => {
    const monthNames = profile.latest!.usualExMonths.map((month) =>
      new Date(2000, month - 1).toLocaleString('en-US', { month: 'short' }),
    );
    await expect(page.getByTestId('ex-months')).toHaveAccessibleName(
      `Usual ex-dividend months: ${monthNames.join(', ')}`,
    );
  });

  test('costs no daily view', async ({ request, apiUrl }) => {
    const response = await request.get(`${apiUrl}/me`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect((await response.json()).viewsLeft).toBe(3);
  });
});

test.describe('saved scenarios', () => {
  let token: string;

  test.beforeEach(async ({ page, signIn }) => {
    token = await signIn();
    await page.goto('/calculator');
  });

  test('a scenario reopens after a restart with its own dividend', async ({ page }) => {
    await selectStock(page, '2330');
    await saveScenario(page, '7000', '2.8');
    await page.reload();
    await page.getByText('NT$7,000 a month').click();
    await expect(page.getByTestId('result-capital')).toContainText('Close');
    await expect(page.getByLabel(DIVIDEND_LABEL)).toHaveValue('2.8');
  });

  for (const [buttonName, expectedRows] of [
    ['Save changes', [/120 lots/]],
    ['Save as new', [/120 lots/, /30 lots/]],
  ] as const) {
    test(`"${buttonName}" on an edited scenario leaves ${expectedRows.length} in the list`, async ({
      page,
    }) => {
      await saveScenario(page, '7000', '2.8');
      await page.getByText('NT$7,000 a month').click();
      await fillAmounts(page, '23000', '2.3');
      await page.getByRole('button', { name: buttonName }).click();
      await expect(page.getByTestId('scenario')).toHaveText([...expectedRows]);
    });
  }

  test('a deletion can be undone', async ({ page }) => {
    await saveScenario(page, '7000', '2.8');
    await page.getByRole('button', { name: /^Delete/ }).click();
    await expect(page.getByTestId('scenario')).toHaveCount(0);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByTestId('scenario')).toHaveText([/NT\$7,000 a month/]);
  });

  test('an offline save says so and can be repeated online', async ({ page, setOffline }) => {
    await fillAmounts(page, '7000', '2.8');
    await setOffline(true);
    await page.getByRole('button', { name: 'Save scenario' }).click();
    await expect(page.getByTestId('toast')).toContainText('can’t be reached');
    await setOffline(false);
    await page.getByRole('button', { name: 'Save scenario' }).click();
    await expect(page.getByTestId('scenario')).toHaveText([/30 lots/]);
  });

  test('a save past the limit names the limit', async ({ page, request, apiUrl }) => {
    for (let targetMonthly = 1; targetMonthly <= MAX_SCENARIO_COUNT; targetMonthly++) {
      await request.post(`${apiUrl}/scenarios`, {
        headers: { Authorization: `Bearer ${token}` },
        data: { targetMonthly, dividendPerShare: 1 },
      });
    }
    await fillAmounts(page, '7000', '2.8');
    await page.getByRole('button', { name: 'Save scenario' }).click();
    await expect(page.getByTestId('toast')).toContainText('up to 50 scenarios');
  });
});
