import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateTextWidth } from '@/components/charts/textMetrics';
import { getLabelCenterX } from '@/features/stock/tenYear/tenYearGeometry';
import { createNumberArbitrary, expectBoxesInside, PROPERTY_OPTIONS } from '../../support/geometry';

const PLOT = { left: 4, right: 208, top: 0, bottom: 100 };

describe('getLabelCenterX', () => {
  it.each(['High 12,535.25 · May 23, 2026', '高點 12,535.25 · 2026/05/23'])(
    'keeps "%s" inside the plot of a 320-point screen',
    (label) => {
      const halfWidth = estimateTextWidth(label) / 2;
      fc.assert(
        fc.property(createNumberArbitrary(PLOT.left, PLOT.right), (x) => {
          const centerX = getLabelCenterX(label, x, PLOT);
          expectBoxesInside(
            [{ ...PLOT, left: centerX - halfWidth, right: centerX + halfWidth }],
            PLOT,
          );
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('centres a label on its point where there is room', () => {
    expect(getLabelCenterX('Low 20.25', 100, PLOT)).toBe(100);
  });
});
