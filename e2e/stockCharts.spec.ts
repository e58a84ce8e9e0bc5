import type { Locator, Page } from '@playwright/test';
import { SAMPLE_CODES } from '../dev/sampleMarket/profiles/scenarios';
import { expect, test } from './support/fixtures';
import { findTextLayoutProblems } from './support/textLayout';
import { startTouch } from './support/touch';

const CHART_SECTION_PATTERN = /^section-(price|priceMap|tenYear|yearlyReturns|technicals|peers)$/;
const DATE_PATTERN = '[A-Z][a-z]{2} \\d{1,2}, \\d{4}';

/** Opens a stock, waits until every section is mounted, and scrolls to the element `testId`. */
async function openAt(page: Page, testId: string, code: string = SAMPLE_CODES.expensive) {
  await page.goto(`/stock/${code}`);
  await expect(page.getByTestId('section-peers')).toBeVisible();
  const element = page.getByTestId(testId);
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  return element;
}

/** Replaces `pattern` in the JSON of stock pages, for states that the sample market lacks. */
async function rewriteSnapshots(page: Page, pattern: RegExp, replacement: string) {
  await page.route('**/stocks/*/snapshot', async (route) => {
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    const json = JSON.parse((await response.text()).replace(pattern, replacement));
    await route.fulfill({ response, json });
  });
}

async function tapCenter(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  await element.page().touchscreen.tap(x + width / 2, y + height / 2);
}

function getScrollTop(page: Page) {
  return page.getByTestId('stock-page').evaluate((node) => node.scrollTop);
}

test.use({ hasTouch: true });
test.beforeEach(({ signIn }) => signIn('pro'));

test.describe('the price card', () => {
  test('switches range without another request', async ({ page }) => {
    const card = await openAt(page, 'section-price');
    const oneYearHeadline = await card.getByTestId('headline').textContent();
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await card.getByRole('tab', { name: '1M' }).tap();
    await expect(card.getByTestId('headline')).not.toHaveText(oneYearHeadline!);
    expect(requestUrls.filter((url) => url.includes('/stocks/'))).toEqual([]);
  });

  test('follows a horizontal drag with date and close until the finger lifts', async ({ page }) => {
    const touch = await startTouch(await openAt(page, 'price-chart'));
    const tooltip = page.getByTestId('chart-tooltip');
    await touch.moveBy(40, 0);
    await expect(tooltip).toHaveText(new RegExp(`^${DATE_PATTERN}Close[\\d,.]+`));
    const firstText = await tooltip.textContent();
    await touch.moveBy(-120, 0);
    await expect(tooltip).not.toHaveText(firstText!);
    await touch.end();
    await expect(tooltip).toBeHidden();
  });

  test('leaves a vertical drag to the page', async ({ page }) => {
    const touch = await startTouch(await openAt(page, 'price-chart'));
    const initialScrollTop = await getScrollTop(page);
    await touch.moveBy(0, -200);
    await touch.end();
    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(initialScrollTop + 100);
  });

  test('shows the tooltip under a resting finger', async ({ page }) => {
    await startTouch(await openAt(page, 'price-chart'));
    await expect(page.getByTestId('chart-tooltip')).toBeVisible();
  });

  test('dismisses a pinned tooltip with a second tap near it', async ({ page }) => {
    const chart = await openAt(page, 'price-chart');
    await chart.tap({ position: { x: 100, y: 150 } });
    await expect(page.getByTestId('chart-tooltip')).toBeVisible();
    await chart.tap({ position: { x: 106, y: 150 } });
    await expect(page.getByTestId('chart-tooltip')).toBeHidden();
  });

  test('runs light along the line', async ({ page }) => {
    const chart = await openAt(page, 'price-chart');
    const light = chart.getByTestId('motion-running').locator('path').first();
    await expect(light).toHaveAttribute('stroke-dashoffset');
    const firstOffset = await light.getAttribute('stroke-dashoffset');
    await expect(light).not.toHaveAttribute('stroke-dashoffset', firstOffset!);
  });

  test('marks a split only in a range that spans it', async ({ page }) => {
    const card = await openAt(page, 'section-price', SAMPLE_CODES.split);
    await expect(card).not.toContainText('Split');
    await card.getByRole('tab', { name: '5Y' }).tap();
    await expect(card.getByTestId('price-chart').getByText('S', { exact: true })).toBeVisible();
    await expect(card.getByTestId('price-marks')).toContainText('Split, 1 share into 4');
  });
});

test('an emerging stock has an average price and no close', async ({ page }) => {
  const priceMap = await openAt(page, 'section-priceMap', SAMPLE_CODES.emerging);
  await expect(priceMap).toContainText('Average price');
  const sectionTexts = await page.getByTestId(CHART_SECTION_PATTERN).allTextContents();
  expect(sectionTexts.join()).not.toMatch(/close/i);
});

test('a new listing says what its history is too short for', async ({ page }) => {
  const priceMap = await openAt(page, 'section-priceMap', SAMPLE_CODES.newListing);
  await expect(priceMap).toContainText('Too few trading days so far for: MA20, MA60, MA120');
  await expect(page.getByTestId('section-price')).toContainText('less than 1Y');
  await expect(page.getByTestId('section-tenYear')).toContainText('less than 10y');
  await expect(page.getByTestId('section-technicals')).toContainText('so far for: MACD');
});

test('figures that span an unexplained jump say that they may be off', async ({ page }) => {
  await rewriteSnapshots(page, /"spansUnexplainedJump":false/g, '"spansUnexplainedJump":true');
  await openAt(page, 'section-price');
  for (const sectionId of ['price', 'priceMap', 'tenYear', 'yearlyReturns', 'technicals']) {
    await expect(page.getByTestId(`section-${sectionId}`)).toContainText('may be off');
  }
});

test('the price map lists seven levels, each with its price and distance', async ({ page }) => {
  const card = await openAt(page, 'section-priceMap');
  await expect(card.getByTestId(/^level-(?!close)/)).toHaveText(
    Array(7).fill(/\.\d{2}[+−]?\d+\.\d%$/),
  );
});

test('the ten-year chart dates its high and low', async ({ page }) => {
  const chart = await openAt(page, 'ten-year-chart');
  await expect(chart).toContainText(new RegExp(`High [\\d,.]+ · ${DATE_PATTERN}`));
  await expect(chart).toContainText(new RegExp(`Low [\\d,.]+ · ${DATE_PATTERN}`));
});

test('a year shows its dividend as paid', async ({ page }) => {
  await rewriteSnapshots(page, /"dividendPerShare":[\d.]+/g, '"dividendPerShare":12.5');
  const card = await openAt(page, 'section-yearlyReturns');
  await expect(
    card
      .getByTestId(/^year-/)
      .nth(1)
      .getByText('12.5', { exact: true }),
  ).toBeVisible();
});

test('a dividend paid before a split is restated for today’s shares', async ({ page }) => {
  const card = await openAt(page, 'section-yearlyReturns', SAMPLE_CODES.split);
  await expect(card).toContainText(/\d{4}’s [\d.]+ is [\d.]+ on today’s shares/);
});

test('each indicator speaks its value and zone', async ({ page }) => {
  const gauges = (await openAt(page, 'section-technicals')).getByRole('img', { name: /^Gauge/ });
  await expect(gauges.nth(0)).toHaveAccessibleName(/RSI is [\d.]+, (oversold|neutral|overbought)/);
  await expect(gauges.nth(1)).toHaveAccessibleName(/K is [\d.]+, (low zone|neutral|high zone)/);
  await expect(gauges.nth(2)).toHaveAccessibleName(/MACD is −?[\d.]+, (above|below) signal line/);
});

test.describe('the peers card', () => {
  const peerCode = SAMPLE_CODES.newlyExpensive;

  test('shows a touched bubble’s figures without opening the peer', async ({ page }) => {
    await tapCenter(await openAt(page, `bubble-${peerCode}`));
    await expect(page.getByTestId('peer-detail')).toHaveText(
      new RegExp(`^${peerCode}.*P/E [\\d.]+ · ROE [\\d.]+%\\sMarket cap`),
    );
    await expect(page).toHaveURL(`/stock/${SAMPLE_CODES.expensive}`);
  });

  test('opens a touched peer with a separate button', async ({ page }) => {
    await tapCenter(await openAt(page, `bubble-${peerCode}`));
    await page.getByTestId('peer-detail').getByRole('button', { name: 'Open' }).tap();
    await expect(page).toHaveURL(`/stock/${peerCode}`);
  });

  test('opens a peer from its row in two taps', async ({ page }) => {
    const row = await openAt(page, `peer-${peerCode}`);
    await row.getByRole('button').tap();
    await row.getByRole('button', { name: `Open ${peerCode}` }).tap();
    await expect(page).toHaveURL(`/stock/${peerCode}`);
  });

  test('lists a company without a P/E instead of dropping it', async ({ page }) => {
    const unplottedPeers = await openAt(page, 'unplotted-peers', SAMPLE_CODES.lossMaker);
    await expect(unplottedPeers).toContainText(SAMPLE_CODES.lossMaker);
    await expect(page.getByTestId(`bubble-${SAMPLE_CODES.lossMaker}`)).toHaveCount(0);
  });
});

for (const locale of ['en-US', 'zh-TW']) {
  test.describe(`on a 320-point screen in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    for (const scenario of ['expensive', 'capitalReduction', 'newListing'] as const) {
      test(`no chart text of the ${scenario} stock overlaps or overflows`, async ({ page }) => {
        const priceCard = await openAt(page, 'section-price', SAMPLE_CODES[scenario]);
        await priceCard.getByRole('tab').last().tap();
        expect(await findTextLayoutProblems(page.getByTestId(CHART_SECTION_PATTERN))).toEqual([]);
      });
    }
  });
}
