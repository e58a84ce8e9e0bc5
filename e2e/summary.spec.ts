import { expect, test } from './support/fixtures';
import { getApiReply, selectTab } from './support/market';

test("the paragraph states the day's breadth", async ({ page, apiUrl }) => {
  const { breadth } = await getApiReply(page, `${apiUrl}/summary`);
  await page.goto('/summary');
  await expect(page.getByTestId('summary-paragraph')).toContainText(
    `${breadth.advancers.toLocaleString('en-US')} stocks advanced`,
  );
});

test('the figures narrow to one board', async ({ page, apiUrl }) => {
  const { breadthByBoard } = await getApiReply(page, `${apiUrl}/summary`);
  await page.goto('/summary');
  await selectTab(page, 'TPEx');
  await expect(page.getByTestId('breadth-advancers')).toHaveText(
    String(breadthByBoard.TPEx.advancers),
  );
});

test('stepping back shows the previous day', async ({ page, apiUrl }) => {
  const { previousDate } = await getApiReply(page, `${apiUrl}/summary`);
  const { topNetBuys } = await getApiReply(page, `${apiUrl}/summary?date=${previousDate}`);
  await page.goto('/summary');
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByRole('button', { name: 'Next day' })).toBeEnabled();
  await expect(page.getByTestId('top-net_buy').getByTestId('stock-row')).toContainText(
    topNetBuys.map((row: { code: string }) => row.code),
  );
});

test('the top 5 opens the ranking that it comes from', async ({ page }) => {
  await page.goto('/summary');
  await page.getByRole('heading', { name: 'Top 5 net sells' }).click();
  for (const name of ['Net Sell', 'All three', 'NT$']) {
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});

test('the count of new streaks opens their list', async ({ page, apiUrl }) => {
  const { foreign } = await getApiReply(page, `${apiUrl}/summary/streaks`);
  await page.goto('/summary');
  await page.getByRole('heading', { name: /^[\d,]+ new streaks$/ }).click();
  await selectTab(page, 'Selling');
  await expect(page.getByTestId('stock-row').filter({ visible: true }).first()).toContainText(
    foreign.selling[0].code,
  );
});

test('a day without a summary leads to the latest one', async ({ page }) => {
  await page.goto('/summary?date=2001-01-01');
  await expect(page.getByText('No summary for that day')).toBeVisible();
  await page.getByRole('button', { name: 'Show the latest' }).click();
  await expect(page.getByTestId('summary-paragraph')).toBeVisible();
});
