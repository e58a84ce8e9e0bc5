import { expect, test } from './support/fixtures';
import { getApiReply, scrollScreen, selectTab } from './support/market';

test('touching an industry shows its stocks for the chosen investor and window', async ({
  page,
  apiUrl,
}) => {
  const query = '?investor=foreign&window=5';
  const { industries } = await getApiReply(page, `${apiUrl}/flows/industry${query}`);
  const { stocks } = await getApiReply(
    page,
    `${apiUrl}/flows/industry/${industries[0].industry}${query}`,
  );
  await page.goto('/flows');
  for (const name of ['Foreign', '5D']) {
    const previousTotal = await page.getByTestId('net-flow').innerText();
    await selectTab(page, name);
    await expect(page.getByTestId('net-flow')).not.toHaveText(previousTotal);
  }
  await page.getByTestId('flow-row').first().click();
  await expect(page.getByTestId('stock-row').first()).toContainText(stocks[0].code);
});

test('the bars expand to every industry with a flow', async ({ page, apiUrl }) => {
  const { industries } = await getApiReply(page, `${apiUrl}/flows/industry`);
  await page.goto('/flows');
  await page.getByRole('button', { name: /^Show all/ }).click();
  await expect(page.getByTestId('flow-row')).toHaveCount(
    industries.filter((row: { netFlow: number }) => row.netFlow !== 0).length,
  );
});

test('the treemap switches from change to flow', async ({ page }) => {
  await page.goto('/flows');
  const largestTile = page.getByTestId('treemap-tile').first();
  await expect(largestTile).toHaveAccessibleName(/^Semiconductors, [+−]?[\d.]+%, /);
  await selectTab(page, 'Flow');
  await expect(largestTile).toHaveAccessibleName(/^Semiconductors, [+−][\d.]+[MB], /);
});

test("the treemap's strip zooms in on the smaller industries", async ({ page }) => {
  await page.goto('/flows');
  const largestTile = page.getByTestId('treemap-tile').first();
  await page.getByRole('button', { name: /^\d+ more/ }).click();
  await expect(largestTile).not.toHaveAccessibleName(/^Semiconductors/);
  await page.getByRole('button', { name: 'Back to the full map' }).click();
  await expect(largestTile).toHaveAccessibleName(/^Semiconductors/);
});

test('the list view has every industry', async ({ page, apiUrl }) => {
  const { industries } = await getApiReply(page, `${apiUrl}/flows/industry`);
  await page.goto('/flows');
  await selectTab(page, 'List');
  await expect(page.getByTestId('industry-row')).toHaveCount(industries.length);
});

for (const locale of ['en-US', 'zh-TW']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 740 } });

    test('no treemap label is truncated', async ({ page }) => {
      await page.goto('/flows');
      const lines = page.getByTestId('tile-text');
      await expect(lines.first()).toBeVisible();
      const truncatedLines = await lines.evaluateAll((elements) =>
        elements
          .filter((line) => line.scrollWidth > line.clientWidth)
          .map((line) => line.textContent),
      );
      expect(truncatedLines).toEqual([]);
    });
  });
}

test.describe('the glow', () => {
  test('moves', async ({ page }) => {
    await page.goto('/flows');
    const layer = page.getByTestId('flow-particles').first();
    const transform = await layer.evaluate((element) => getComputedStyle(element).transform);
    await expect(layer).not.toHaveCSS('transform', transform);
  });

  test('stops off screen', async ({ page }) => {
    await page.goto('/flows');
    await expect(page.getByTestId('flow-particles').first()).toBeAttached();
    await selectTab(page, 'List');
    await scrollScreen(page, 2000);
    await expect(page.getByTestId('motion-running')).toHaveCount(0);
  });

  test('stops behind another screen', async ({ page }) => {
    await page.goto('/flows');
    await expect(page.getByTestId('flow-particles').first()).toBeAttached();
    await page.getByTestId('open-search').click();
    await expect(page.getByTestId('motion-running')).toHaveCount(0);
  });

  test('never starts under reduced motion', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.clock.install();
    await page.goto('/flows');
    await expect(page.getByTestId('flow-row').first()).toBeVisible();
    await page.clock.runFor(2000);
    await expect(page.getByTestId('motion-running')).toHaveCount(0);
  });
});
