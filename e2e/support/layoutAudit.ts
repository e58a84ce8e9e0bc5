import type { Page } from '@playwright/test';

/** Describes each touch target under 44 points, text outside the window, and raw string key on the screen. */
export function findLayoutProblems(page: Page) {
  return page.getByRole('main').evaluate((screen) => {
    const problems: string[] = [];
    for (const target of screen.querySelectorAll(
      'button, input, [role=tab], [role=switch], [role=checkbox], [role=radio]',
    )) {
      const { width, height } = target.getBoundingClientRect();
      if (width > 0 && Math.min(width, height) < 43.5) {
        problems.push(
          `Small target (${width} × ${height}): ${target.ariaLabel ?? target.textContent}`,
        );
      }
    }
    for (const text of screen.querySelectorAll('span, text')) {
      const { left, right } = text.getBoundingClientRect();
      const isInScroller = text.closest('[role=tablist], [aria-hidden=true]') !== null;
      if (!isInScroller && (left < -0.5 || right > innerWidth + 0.5))
        problems.push(`Outside the window: ${text.textContent}`);
      if (/\{\{|NaN|undefined|^[a-z]+(\.[a-zA-Z_]+)+$/.test(text.textContent ?? ''))
        problems.push(`Raw text: ${text.textContent}`);
    }
    return problems;
  });
}
