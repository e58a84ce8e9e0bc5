import { SAMPLE_CODES } from '../dev/sampleMarket/profiles/scenarios';
import { expect, test } from './support/fixtures';
import { openStockPage } from './support/stockPage';

test.describe('a Pro user', () => {
  test.beforeEach(({ signIn }) => signIn('pro'));

  test('Acceptance check 3: a P/E of 27 with 82% of days below it reads expensive, 82nd percentile', async ({
    page,
  }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await expect(page.getByTestId('verdict-valuation')).toHaveText('expensive');
    await expect(page.getByTestId('question-valuation')).toContainText(
      'P/E of 27.0 is at the 82nd percentile',
    );
  });

  test('Acceptance check 4: a loss-maker reads n/a and its page renders to the end', async ({
    page,
  }) => {
    await openStockPage(page, SAMPLE_CODES.lossMaker);
    await expect(page.getByTestId('verdict-valuation')).toHaveText('n/a');
    await expect(page.getByText('It gives no investment advice')).toBeVisible();
  });

  test('sees all three verdicts in the first screenful of a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openStockPage(page, SAMPLE_CODES.expensive);
    await expect(page.getByTestId('verdicts-card')).toBeInViewport({ ratio: 1 });
  });

  test('loads a stock page with one request', async ({ page, apiUrl }) => {
    const stockUrls: string[] = [];
    page.on(
      'request',
      (request) => request.url().startsWith(`${apiUrl}/stocks/`) && stockUrls.push(request.url()),
    );
    await page.goto('/more');
    await expect(page.getByText('Pro plan')).toBeVisible();
    await openStockPage(page, '2330');
    await expect(page.getByTestId('section-peers')).toBeVisible();
    expect(stockUrls).toEqual([`${apiUrl}/stocks/2330/snapshot`]);
  });

  test('jumps from a chip to its section', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await page.getByTestId('verdict-health').click();
    await expect(page.getByRole('heading', { name: 'Health 9 Checks' })).toBeInViewport();
  });

  test('sees the section pills follow the scroll', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await expect(page.getByTestId('section-peers')).toBeVisible();
    await page.getByTestId('section-priceMap').evaluate((section) => section.scrollIntoView());
    await expect(page.getByRole('tab', { name: 'Price Map', selected: true })).toBeInViewport();
  });

  test('sees the last pill stay selected when the page ends on an absent section', async ({
    page,
  }) => {
    await openStockPage(page, SAMPLE_CODES.etf);
    await expect(page.getByTestId('section-peers')).toBeVisible();
    await page.getByTestId('section-peers').evaluate((section) => section.scrollIntoView());
    await expect(page.getByRole('tab', { name: 'Technicals', selected: true })).toBeInViewport();
  });

  test('opens a health check to see its last eight periods', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await page.getByRole('button', { name: /^Debt ratio/ }).click();
    await expect(page.getByTestId('health-trend-chart')).toHaveAccessibleName(
      /(\d{4} Q\d: [\d.]+%(, )?){8}$/,
    );
  });

  test("opens a section's calculation details", async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await page.getByTestId('section-valuation').getByText('How this is worked out').click();
    await expect(page.getByText(/It was lower on [\d,]+ of [\d,]+ earlier days/)).toBeVisible();
  });

  test('touches a revenue month to see its growth', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    await page.getByTestId('revenue-chart').locator('svg').waitFor();
    await page.getByTestId('revenue-chart').click({ position: { x: 10, y: 120 } });
    await expect(page.getByTestId('chart-tooltip')).toHaveText(/^Jan.*Growth[+−][\d.]+%$/);
  });

  test('sees a count in place of a health verdict for a bank', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.bank);
    await expect(page.getByTestId('verdict-health')).toHaveText(/^\d\/9 financial company$/);
  });

  test('is told why an ETF has no revenue', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.etf);
    await expect(page.getByTestId('section-revenue')).toContainText(
      'A fund has no company figures',
    );
  });

  test('sees light on the flow bars only while they are on screen', async ({ page }) => {
    await openStockPage(page, SAMPLE_CODES.expensive);
    const chart = page.getByTestId('flow-windows-chart');
    await chart.scrollIntoViewIfNeeded();
    await expect(chart.getByTestId('motion-running')).toBeAttached();
    await page.getByTestId('section-peers').scrollIntoViewIfNeeded();
    await expect(chart.getByTestId('motion-stopped')).toBeAttached();
  });

  for (const code of ['0000', 'not-a-code']) {
    test(`is told that ${code} matches no stock`, async ({ page }) => {
      await page.goto(`/stock/${code}`);
      await expect(page.getByText('No matching stock')).toBeVisible();
    });
  }

  test.describe('with a Traditional Chinese phone', () => {
    test.use({ locale: 'zh-TW' });
    test('reads the verdict in Chinese', async ({ page }) => {
      await openStockPage(page, SAMPLE_CODES.expensive);
      await expect(page.getByTestId('question-valuation')).toContainText(
        /本益比偏高.*第 82 百分位/,
      );
    });
  });
});

test('a signed-out user is asked to sign in', async ({ page }) => {
  await page.goto('/stock/2330');
  await expect(page.getByText('Sign in to see the three answers')).toBeVisible();
});
