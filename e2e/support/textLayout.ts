import type { Locator } from '@playwright/test';

/** Describes every text, in HTML or SVG, that overlaps another or leaves its chart or container. */
export function findTextLayoutProblems(containers: Locator) {
  return containers.evaluateAll((containerNodes) => {
    /** A text's box includes leading, so adjacent lines may share this much. */
    const VERTICAL_TOLERANCE = 4;
    const problems: string[] = [];
    for (const container of containerNodes) {
      const texts = [...container.querySelectorAll('*')]
        .filter((node) => node.childElementCount === 0 && node.textContent)
        .map((node) => ({ node, box: node.getBoundingClientRect() }));
      for (const [index, { node, box }] of texts.entries()) {
        const frame = (node.closest('svg') ?? container).getBoundingClientRect();
        if (box.left < frame.left - 1 || box.right > frame.right + 1)
          problems.push(`"${node.textContent}" overflows`);
        for (const other of texts.slice(index + 1)) {
          const width = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
          const height = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
          if (width > 1 && height > VERTICAL_TOLERANCE)
            problems.push(`"${node.textContent}" overlaps "${other.node.textContent}"`);
        }
      }
    }
    return problems;
  });
}
