import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

/** Puts a finger on the centre of `element`. Playwright's own touchscreen can only tap. */
export async function startTouch(element: Locator) {
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  const box = (await element.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async moveBy(deltaX: number, deltaY: number) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async end() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
