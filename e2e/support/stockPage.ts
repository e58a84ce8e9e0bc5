import { expect, type Page } from '@playwright/test';

/** Opens a stock by its link, and waits until its page is on the device. */
export async function openStockPage(page: Page, code: string) {
  await page.goto(`/stock/${code}`);
  await expect(page.getByTestId('stock-page')).toBeVisible();
  await waitUntilCached(page, `/stocks/${code}/snapshot`);
}

export async function waitUntilCached(page: Page, requestUrl: string) {
  await page.waitForFunction((key) => localStorage.getItem(key), `reply:${requestUrl}`);
}
