import { expect, test } from './support/fixtures';

test.use({ isFirstLaunch: true });

test('the disclaimer shows until it is accepted', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.waitForFunction(() => localStorage.getItem('preferences'));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'I understand' })).toBeHidden();
});

test('the full disclaimer opens in the browser', async ({ page, context }) => {
  await page.goto('/');
  const popup = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Read the full disclaimer' }).click();
  await expect((await popup).getByRole('heading', { name: 'No investment advice' })).toBeVisible();
});
