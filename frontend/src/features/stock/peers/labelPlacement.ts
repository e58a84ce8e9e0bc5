import { least, sum } from 'd3-array';
import { type Bounds, clampNumber, type Point } from '@/components/charts/plotGeometry';
import { estimateTextWidth } from '@/components/charts/textMetrics';

const LABEL_HEIGHT = 13;
const LABEL_GAP = 2;
/** From a bubble to its label, in order of preference. */
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
] as const;

interface LabelledCircle extends Point {
  radius: number;
  label: string;
}

function listCandidates({ x, y, radius, label }: LabelledCircle): Bounds[] {
  const width = estimateTextWidth(label);
  return DIRECTIONS.map(([xSign, ySign]) => {
    const offset = (radius + LABEL_GAP) / Math.hypot(xSign, ySign);
    const left = x + xSign * (offset + width / 2) - width / 2;
    const top = y + ySign * (offset + LABEL_HEIGHT / 2) - LABEL_HEIGHT / 2;
    return { left, right: left + width, top, bottom: top + LABEL_HEIGHT };
  });
}

function isInside(box: Bounds, area: Bounds): boolean {
  return (
    box.left >= area.left &&
    box.right <= area.right &&
    box.top >= area.top &&
    box.bottom <= area.bottom
  );
}

function overlapsBox(box: Bounds, other: Bounds): boolean {
  return (
    box.left < other.right &&
    other.left < box.right &&
    box.top < other.bottom &&
    other.top < box.bottom
  );
}

function countCoveredCircles(box: Bounds, circles: readonly LabelledCircle[]): number {
  return sum(circles, ({ x, y, radius }) => {
    const nearestX = clampNumber(x, box.left, box.right);
    const nearestY = clampNumber(y, box.top, box.bottom);
    return Number(Math.hypot(x - nearestX, y - nearestY) < radius);
  });
}

/**
 * Returns each circle's label box, or null where no position is free of labels and circles.
 * Earlier circles choose first, and the first one may cover circles rather than go unlabelled.
 */
export function placeLabels(circles: readonly LabelledCircle[], plot: Bounds): (Bounds | null)[] {
  const boxes: (Bounds | null)[] = [];
  for (const circle of circles) {
    const candidates = listCandidates(circle).filter(
      (box) => isInside(box, plot) && !boxes.some((other) => other && overlapsBox(box, other)),
    );
    const box =
      boxes.length === 0
        ? least(candidates, (candidate) => countCoveredCircles(candidate, circles))
        : candidates.find((candidate) => countCoveredCircles(candidate, circles) === 0);
    boxes.push(box ?? null);
  }
  return boxes;
}
