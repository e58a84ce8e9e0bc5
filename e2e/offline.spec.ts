import { expect, test } from './support/fixtures';
import { openStockPage, waitUntilCached } from './support/stockPage';

test.beforeEach(({ signIn }) => signIn('pro'));

test('Acceptance check 8: offline, a previously opened stock shows with the "Data as of" banner', async ({
  page,
  setOffline,
}) => {
  await openStockPage(page, '2330');
  await setOffline(true);
  await page.reload();
  await expect(page.getByTestId('stock-page').getByTestId('stale-banner')).toContainText(
    /Data as of \w{3} \d+, \d{4}/,
  );
  await expect(page.getByTestId('verdict-valuation')).toHaveText('expensive');
});

test('an uncached stock asks for a connection, then loads by itself when it returns', async ({
  page,
  setOffline,
}) => {
  await setOffline(true);
  await page.goto('/stock/2317');
  await expect(page.getByText('Connect to load this stock')).toBeVisible();
  await setOffline(false);
  await expect(page.getByTestId('stock-page')).toBeVisible();
});

test('a server that hangs gives the cached page with the banner', async ({
  page,
  context,
  apiUrl,
}) => {
  await openStockPage(page, '2330');
  await context.route(`${apiUrl}/**`, () => undefined);
  await page.reload();
  await expect(page.getByTestId('stock-page').getByTestId('stale-banner')).toBeVisible({
    timeout: 25_000,
  });
});

test('a server that hangs ends the loading state of an uncached stock', async ({
  page,
  context,
  apiUrl,
}) => {
  await context.route(`${apiUrl}/**`, () => undefined);
  await page.goto('/stock/2330');
  await expect(page.getByText('Connect to load this stock')).toBeVisible({ timeout: 25_000 });
});

test('a damaged cached page counts as uncached', async ({ page, setOffline }) => {
  await openStockPage(page, '2330');
  await page.goto('/more');
  await page.evaluate(() =>
    localStorage.setItem(
      'reply:/stocks/2330/snapshot',
      '{"version":1,"value":{"data":{"code":"2330"}}}',
    ),
  );
  await setOffline(true);
  await page.goto('/stock/2330');
  await expect(page.getByText('Connect to load this stock')).toBeVisible();
});

test('a server error offers a retry that loads the page', async ({ page, context }) => {
  const json = { error: { code: 'internal_error', message: 'Injected failure' } };
  await context.route('**/snapshot', (route) => route.fulfill({ status: 500, json }));
  await page.goto('/stock/2330');
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
  await context.unroute('**/snapshot');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('stock-page')).toBeVisible();
});

const CACHED_SCREENS = {
  '/': '/market/today',
  '/rankings': '/rankings',
  '/flows': '/flows/industry',
  '/summary': '/summary',
  '/calendar': '/calendar',
  '/search': '/stocks',
};

for (const [path, requestUrl] of Object.entries(CACHED_SCREENS)) {
  test(`${path} opens offline after a restart`, async ({ page, setOffline }) => {
    await page.goto(path);
    await waitUntilCached(page, requestUrl);
    await setOffline(true);
    await page.reload();
    await expect(page.getByTestId('stale-banner').filter({ visible: true })).toContainText(
      'Data as of',
    );
  });
}
