import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CellError, parseNumber } from '../../src/archive/cellParsers';

it('reads any plain decimal as Number does', () => {
  const property = fc.property(fc.stringMatching(/^-?\d{1,12}(\.\d{1,12})?$/), (cell) => {
    expect(parseNumber(cell)).toBe(Number(cell));
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

it.each(['.', '-', '1.2.3', '1 000', '12,34', '0,123', '1,2345', 'Infinity', '(15)', '5%'])(
  'rejects "%s" as a number',
  (cell) => {
    expect(() => parseNumber(cell)).toThrow(CellError);
  },
);
