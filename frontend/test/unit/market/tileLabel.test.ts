import { sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateTextWidth } from '@/components/charts/textMetrics';
import { fitTileLabel, TILE_LINE_HEIGHT_RATIO } from '@/features/market/flows/tileLabel';
import { industries } from '@/locales/en/industries';
import { PROPERTY_OPTIONS } from '../../support/geometry';

const DETAILS = ['+1.17%', '11.0% share'];

describe('tile label', () => {
  it.each([
    ['shows everything in a large tile', 300, 200, ['Electronic Parts', ...DETAILS]],
    ['wraps the name in a narrow tile', 90, 120, ['Electronic', 'Parts', ...DETAILS]],
    ['drops the last detail in a low tile', 140, 34, ['Electronic Parts', '+1.17%']],
    ['falls back to the short name', 40, 40, ['Parts']],
    ['stays empty when nothing fits', 12, 12, []],
  ])('%s', (_, width, height, expectedLines) => {
    const lines = fitTileLabel(['Electronic Parts', 'Parts'], DETAILS, { width, height });
    expect(lines.map((line) => line.text)).toEqual(expectedLines);
  });

  it('wraps a Chinese name in the middle', () => {
    const lines = fitTileLabel(['電機機械'], DETAILS, { width: 36, height: 36 });
    expect(lines.map((line) => line.text)).toEqual(['電機', '機械']);
  });

  it('never exceeds its tile', () => {
    const nameArbitrary = fc.constantFrom(...Object.entries(industries).flat());
    fc.assert(
      fc.property(nameArbitrary, fc.nat(200), fc.nat(200), (name, width, height) => {
        const lines = fitTileLabel([name], DETAILS, { width, height });
        expect(lines.filter((line) => estimateTextWidth(line.text, line.fontSize) > width)).toEqual(
          [],
        );
        expect(sum(lines, (line) => line.fontSize * TILE_LINE_HEIGHT_RATIO)).toBeLessThanOrEqual(
          height,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
