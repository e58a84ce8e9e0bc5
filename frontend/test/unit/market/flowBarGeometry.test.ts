import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  layOutFlowBars,
  PARTICLE_HEIGHT,
  scatterParticles,
} from '@/features/market/flows/flowBarGeometry';
import {
  chartWidthArbitrary,
  expectBoxesInside,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

const ROW_HEIGHT = 44;

describe('flow bars', () => {
  const { axisX, bars } = layOutFlowBars([900, 100, -450], 300, ROW_HEIGHT);

  it('starts buying at the axis and ends selling at it', () => {
    expect([bars[0]!.left, bars[2]!.right]).toEqual([axisX, axisX]);
  });

  it('draws both sides on one scale', () => {
    expect(axisX - bars[2]!.left).toBeCloseTo((bars[0]!.right - axisX) / 2);
  });

  it('leaves room for the labels when every amount is on one side', () => {
    expect(layOutFlowBars([5, 1], 300, ROW_HEIGHT).axisX).toBe(126);
  });

  it('gives a larger amount more particles', () => {
    expect(bars.map((bar) => scatterParticles(bar, 150, 0).length)).toEqual([8, 3, 6]);
  });

  it.each(SERIES_CASES)('keeps a %s series inside the plot', (_, amountsArbitrary) => {
    fc.assert(
      fc.property(amountsArbitrary, chartWidthArbitrary, (amounts, width) => {
        const plot = { left: 0, right: width, top: 0, bottom: amounts.length * ROW_HEIGHT };
        expectBoxesInside(layOutFlowBars(amounts, width, ROW_HEIGHT).bars, plot);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("keeps particles inside their bar's lane, so that the loop has no seam", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer()),
        chartWidthArbitrary,
        fc.nat(1),
        (amounts, width, layerIndex) => {
          for (const bar of layOutFlowBars(amounts, width, ROW_HEIGHT).bars) {
            const boxes = scatterParticles(bar, width / 2, layerIndex).map(({ x, y, length }) => ({
              left: x,
              right: x + length,
              top: y,
              bottom: y + PARTICLE_HEIGHT,
            }));
            expectBoxesInside(boxes, { ...bar, left: 0, right: width / 2 });
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
