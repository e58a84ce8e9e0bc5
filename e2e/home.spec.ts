import { expect, test } from './support/fixtures';
import { getApiReply, recordMarketRequests } from './support/market';

const FIRST_VIEWS = [
  { path: '/', requestPath: '/market/today', testId: 'largest-stock' },
  { path: '/rankings', requestPath: '/rankings', testId: 'stock-row' },
  { path: '/flows', requestPath: '/flows/industry', testId: 'treemap-tile' },
  { path: '/summary', requestPath: '/summary', testId: 'summary-paragraph' },
];

function formatIndexClose(close: number) {
  return close.toLocaleString('en-US', { minimumFractionDigits: 2 });
}

test("a small phone's first screenful shows the index, the flows and breadth", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 667 });
  await page.goto('/');
  for (const testId of ['index-close', 'index-chart', 'total-dealer', 'breadth-decliners']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
  }
});

test('Home shows the published index and breadth', async ({ page, apiUrl }) => {
  const { index, breadth } = await getApiReply(page, `${apiUrl}/market/today`);
  await page.goto('/');
  await expect(page.getByTestId('index-close')).toHaveText(formatIndexClose(index.close));
  await expect(page.getByTestId('breadth-advancers')).toHaveText(
    breadth.advancers.toLocaleString('en-US'),
  );
});

test("scrubbing to the chart's left edge shows the chosen range's first close", async ({
  page,
  apiUrl,
}) => {
  const { closes, ranges } = (await getApiReply(page, `${apiUrl}/market/today`)).indexSeries;
  await page.goto('/');
  await page.getByRole('tab', { name: /^1M/ }).click();
  const chart = (await page.getByTestId('index-chart').boundingBox())!;
  await page.mouse.move(chart.x + 100, chart.y + 60);
  await page.mouse.down();
  await page.mouse.move(chart.x + 1, chart.y + 60, { steps: 8 });
  await expect(page.getByTestId('chart-tooltip')).toContainText(
    formatIndexClose(closes[ranges['1M'].startIndex]),
  );
});

for (const name of ['Money Flow', 'Rankings', 'Daily Summary', 'Calendar']) {
  test(`the ${name} preview opens its screen`, async ({ page }) => {
    await page.goto('/');
    await page.getByRole('heading', { name, level: 2 }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  });
}

test('a suggested stock opens its page', async ({ page, apiUrl }) => {
  const { largestStocks } = await getApiReply(page, `${apiUrl}/market/today`);
  await page.goto('/');
  await page.getByTestId('largest-stock').first().click();
  await expect(page).toHaveURL(`/stock/${largestStocks[0].code}`);
});

for (const { path, requestPath, testId } of FIRST_VIEWS) {
  test(`one request fills ${path}`, async ({ page, apiUrl }) => {
    const requestPaths = recordMarketRequests(page, apiUrl);
    await page.goto(path);
    await expect(page.getByTestId(testId).first()).toBeVisible();
    expect(requestPaths).toEqual([requestPath]);
  });

  test(`${path} explains a server without an edition`, async ({ page, apiUrl }) => {
    await page.route(`${apiUrl}${requestPath}`, (route) =>
      route.fulfill({ status: 404, json: { error: { code: 'no_edition', message: '' } } }),
    );
    await page.goto(path);
    await expect(page.getByTestId('error-state')).toContainText('No market data yet');
  });
}

test('a failed refresh keeps the content and dates it', async ({ page, setOffline }) => {
  await page.goto('/');
  await expect(page.getByTestId('index-close')).toBeVisible();
  await setOffline(true);
  await page.getByTestId('refresh').click();
  await expect(page.getByText(/^Data as of /)).toBeVisible();
  await expect(page.getByTestId('index-close')).toBeVisible();
});
