/** Rewrites the README's screenshots from the sample market. */
import { chromium } from '@playwright/test';
import { startScratchApi } from '../dev/server/launch/scratchApi';
import { serveWebExport } from '../dev/server/webExport';
import { getLaunchOptions } from '../e2e/support/chromium';
import { acceptDisclaimer, setApiUrl, signInDevice } from '../e2e/support/device';

const SETTLE_DURATION_MS = 2500;

const SCREENSHOTS = [
  { name: 'verdicts', path: '/stock/2330', locale: 'en-US' },
  { name: 'health', path: '/stock/2330', locale: 'zh-TW', tabName: '健檢' },
  { name: 'home', path: '/', locale: 'en-US' },
  { name: 'money-flow', path: '/flows', locale: 'zh-TW' },
];

const [app, api, browser] = await Promise.all([
  serveWebExport(),
  startScratchApi(),
  chromium.launch(getLaunchOptions()),
]);
try {
  for (const { name, path, locale, tabName } of SCREENSHOTS) {
    const context = await browser.newContext({
      locale,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
    });
    await setApiUrl(context, api.url);
    await acceptDisclaimer(context);
    await signInDevice(context, api.url, 'pro');
    const page = await context.newPage();
    await page.goto(app.url + path);
    if (tabName) await page.getByRole('tab', { name: tabName }).click();
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
    await context.close();
  }
} finally {
  app.stop();
  await Promise.all([browser.close(), api.stop()]);
}
