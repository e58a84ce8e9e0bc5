import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutAudit';
import { SCREENS } from './support/screens';

for (const { path, expectedText, isSignedOut } of SCREENS) {
  test.describe(path, () => {
    test.use({ viewport: { width: 360, height: 740 } });

    test.beforeEach(async ({ page, signIn, apiUrl }) => {
      if (!isSignedOut) {
        const headers = { Authorization: `Bearer ${await signIn('pro')}` };
        await page.request.post(`${apiUrl}/watchlist`, { headers, data: { code: '2330' } });
      }
      await page.goto(path);
      const screen = page.getByRole('main');
      await expect(screen.getByText(/^(Sample data|範例資料)$/)).toBeVisible();
      await expect(screen.getByTestId('skeleton')).toHaveCount(0);
      if (path.startsWith('/stock/'))
        await expect(screen.getByTestId('section-peers')).toBeVisible();
    });

    test('has no accessibility violations or layout problems', async ({ page }) => {
      await expect(page.getByRole('main').getByText(expectedText).first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`))
        .toEqual([]);
      expect(await findLayoutProblems(page)).toEqual([]);
    });

    test.describe('in Traditional Chinese', () => {
      test.use({ locale: 'zh-TW' });
      test('has no layout problems', async ({ page }) => {
        expect(await findLayoutProblems(page)).toEqual([]);
      });
    });
  });
}
