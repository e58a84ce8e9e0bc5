import type { Page } from '@playwright/test';

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function getApiReply(page: Page, url: string) {
  return (await page.request.get(url)).json();
}

/** Collects the path of each request for market data from now on. */
export function recordMarketRequests(page: Page, apiUrl: string) {
  const paths: string[] = [];
  page.on('request', (request) => {
    const path = request.url().replace(apiUrl, '');
    if (/^\/(market|rankings|flows|summary|calendar)/.test(path)) paths.push(path);
  });
  return paths;
}

/** Scrolls the screen's list by `distance` points. */
export async function scrollScreen(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}
