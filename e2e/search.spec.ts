import { SAMPLE_CODES } from '../dev/sampleMarket/profiles/scenarios';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, signIn }) => {
  await signIn('pro');
  await page.goto('/search');
  await expect(page.getByText(/Searching 2,[7-9]\d\d securities/)).toBeVisible();
});

test('finds stocks from what people type, without a connection', async ({ page, setOffline }) => {
  await setOffline(true);
  for (const [text, expectedCode] of [
    ['２３１７', '2317'],
    ['tsmc', '2330'],
    ['00632r', '00632R'],
    ['臺積', '2330'],
  ]) {
    await page.getByRole('textbox').fill(text!);
    await expect(page.getByTestId('search-result').first()).toContainText(expectedCode!);
  }
});

test('shows at most 20 matches', async ({ page }) => {
  await page.getByRole('textbox').fill('2');
  await expect(page.getByTestId('search-result')).toHaveCount(20);
});

test('says so when nothing matches', async ({ page }) => {
  await page.getByRole('textbox').fill('zzzzzz');
  await expect(page.getByText('No matching stock')).toBeVisible();
});

test('labels a delisted stock', async ({ page }) => {
  await page.getByRole('textbox').fill(SAMPLE_CODES.delisted);
  await expect(page.getByTestId('search-result')).toContainText(['delisted']);
});

test('keeps its matches while a Zhuyin input method composes the next character', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await page.getByRole('textbox').fill('台積');
  await devTools.send('Input.imeSetComposition', {
    text: 'ㄉㄧㄢ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await expect(page.getByRole('textbox')).toHaveValue('台積ㄉㄧㄢ');
  await expect(page.getByTestId('search-result')).toHaveText([/2330/]);
  await devTools.send('Input.insertText', { text: '電' });
  await expect(page.getByRole('textbox')).toHaveValue('台積電');
});

test('Enter opens the best match', async ({ page }) => {
  await page.getByRole('textbox').fill('2317');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '2317 鴻海' })).toBeVisible();
});

test('an opened match is a recent search after a restart', async ({ page }) => {
  await page.getByRole('textbox').fill('1101');
  await page.getByRole('button', { name: /^1101/ }).click();
  await expect(page.getByTestId('stock-page')).toBeVisible();
  await page.goto('/search');
  await expect(page.getByTestId('search-result').first()).toContainText('1101');
});

test('a double tap on a match opens one page', async ({ page }) => {
  await page.getByRole('button', { name: /^2330/ }).evaluate((row: HTMLElement) => {
    row.click();
    row.click();
  });
  await expect(page.getByTestId('verdicts-card').first()).toBeAttached();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Recent searches')).toBeVisible();
});
