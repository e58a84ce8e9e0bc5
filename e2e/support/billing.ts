import { expect, type Page } from '@playwright/test';
import type { PaidTier } from '@sanwen/core';

/** Presses the purchase button of `tier` on the open Plans screen. */
export async function startPurchase(page: Page, tier: PaidTier): Promise<void> {
  await page.getByTestId(`offer-${tier}`).getByRole('button').click();
}

/** Buys `tier` on the open Plans screen, and waits until the account has it. */
export async function buyPlan(page: Page, tier: PaidTier): Promise<void> {
  await startPurchase(page, tier);
  await expect(page.getByTestId(`offer-${tier}`)).toContainText('Current plan');
}
