import type { Locator, Page } from '@playwright/test';
import { SAMPLE_CODES } from '../dev/sampleMarket/profiles/scenarios';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';
import { createWatchlistClient } from './support/watchlist';

const POINTER_STEP_COUNT = 20;
/** A drag starts in the handle's `onPressIn`, which must run before the first move. */
const PRESS_DURATION_MS = 240;

let server: ReturnType<typeof createWatchlistClient>;

function getRow(page: Page, code: string) {
  return page.getByTestId(`watchlist-row-${code}`);
}

async function expectRows(page: Page, codes: string[]) {
  await expect(page.getByTestId(/^watchlist-row-/)).toHaveText(
    codes.map((code) => new RegExp(code)),
  );
}

/** Moves one finger from the centre of `target` by `offset`. */
async function dragByTouch(target: Locator, offset: { x: number; y: number }) {
  const page = target.page();
  await target.tap({ trial: true });
  const touch = await startTouch(target);
  await page.waitForTimeout(PRESS_DURATION_MS);
  await touch.moveBy(offset.x, offset.y);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await touch.end();
}

async function starStock(page: Page, code: string) {
  await page.goto(`/stock/${code}`);
  await page.getByRole('button', { name: 'Add to watchlist' }).click();
}

async function pressRowButton(page: Page, name: string) {
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name }).click();
}

test.use({ hasTouch: true });

test('asks a signed-out user to sign in', async ({ page }) => {
  await page.goto('/watchlist');

  await expect(page.getByText('Sign in to keep a watchlist')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ signIn, request, apiUrl }) => {
    server = createWatchlistClient(request, apiUrl, await signIn());
  });

  test('Acceptance check 7: the order of two starred stocks persists after a restart', async ({
    page,
  }) => {
    await page.goto('/watchlist');
    await expect(page.getByText('Star a stock to follow it')).toBeVisible();
    await starStock(page, '2330');
    await starStock(page, '2317');
    await page.goto('/watchlist');
    await expectRows(page, ['2330', '2317']);
    await expect(page.getByTestId('sparkline')).toHaveCount(2);

    await dragByTouch(getRow(page, '2317').getByTestId('drag-handle'), { x: 0, y: -110 });
    await expect.poll(server.getCodes).toEqual(['2317', '2330']);
    await page.reload();

    await expectRows(page, ['2317', '2330']);
  });

  test('a row shows its change and verdicts', async ({ page }) => {
    await server.addStocks([SAMPLE_CODES.expensive]);

    await page.goto('/watchlist');

    await expect(getRow(page, SAMPLE_CODES.expensive)).toContainText(
      /\d\.\d\d%expensive(buying|selling|mixed)(strong|average|weak)/,
    );
  });

  test('opens with what changed', async ({ page }) => {
    await server.addStocks([SAMPLE_CODES.newlyExpensive]);

    await page.goto('/watchlist');

    await expect(page.getByTestId('changes-card')).toContainText('Valuation: fair → expensive');
  });

  test('a swipe removes a stock', async ({ page }) => {
    await server.addStocks(['2330', '2317']);
    await page.goto('/watchlist');

    await dragByTouch(getRow(page, '2330'), { x: -160, y: 0 });

    await expectRows(page, ['2317']);
    await expect.poll(server.getCodes).toEqual(['2317']);
  });

  test('a swipe with a pointer does not also open the stock', async ({ page }) => {
    await server.addStocks(['2330', '2317']);
    await page.goto('/watchlist');
    await getRow(page, '2330').hover();
    const box = (await getRow(page, '2330').boundingBox())!;

    await page.mouse.down();
    await page.mouse.move(box.x, box.y + box.height / 2, { steps: POINTER_STEP_COUNT });
    await page.mouse.up();

    await expectRows(page, ['2317']);
    await expect(page).toHaveURL('/watchlist');
  });

  test('undo restores a removed stock at its position', async ({ page }) => {
    await server.addStocks(['2330', '2317', '0050']);
    await page.goto('/watchlist');
    await pressRowButton(page, 'Remove 2317');

    await page.getByRole('button', { name: 'Undo' }).click();

    await expectRows(page, ['2330', '2317', '0050']);
    await expect.poll(server.getCodes).toEqual(['2330', '2317', '0050']);
  });

  test('refuses the 101st stock with a message', async ({ page, request, apiUrl }) => {
    const { stocks } = await (await request.get(`${apiUrl}/stocks`)).json();
    const otherCodes = (stocks as { code: string }[])
      .map((stock) => stock.code)
      .filter((code) => code !== '2330');
    await server.addStocks(otherCodes.slice(0, 100));

    await starStock(page, '2330');

    await expect(page.getByTestId('toast')).toContainText('Your watchlist is full at 100 stocks');
    await expect(page.getByRole('button', { name: 'Add to watchlist' })).toBeVisible();
  });

  test.describe('after an offline reorder and a restart', () => {
    test.beforeEach(async ({ page, setOffline }) => {
      await server.addStocks(['2330', '2317']);
      await page.goto('/watchlist');
      await expectRows(page, ['2330', '2317']);
      await setOffline(true);
      await pressRowButton(page, 'Move 2317 up');
      await page.reload();
    });

    test('the order is kept under the offline banner', async ({ page }) => {
      await expectRows(page, ['2317', '2330']);
      await expect(page.getByText(/^Data as of/)).toBeVisible();
    });

    test("reconnecting merges the order with another device's addition", async ({
      page,
      setOffline,
    }) => {
      await server.addStocks(['0050']);

      await setOffline(false);

      await expectRows(page, ['2317', '2330', '0050']);
      expect(await server.getCodes()).toEqual(['2317', '2330', '0050']);
    });
  });
});
