import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyWatchlistEdit, type WatchlistEdit } from '../../src';

const anyCode = fc.constantFrom('0050', '1101', '2317', '2330', '2881');
const anyWatchlist = fc.uniqueArray(anyCode);
const anyEdit: fc.Arbitrary<WatchlistEdit> = fc.oneof(
  fc.record({ type: fc.constant('add'), code: anyCode, position: fc.nat(6) }),
  fc.record({ type: fc.constant('remove'), code: anyCode }),
  fc.record({ type: fc.constant('reorder'), codes: fc.array(anyCode) }),
);

describe('applyWatchlistEdit', () => {
  it('adds a code at the end by default', () => {
    expect(applyWatchlistEdit(['2330'], { type: 'add', code: '0050' })).toEqual(['2330', '0050']);
  });

  it('adds a code at the given position', () => {
    const codes = applyWatchlistEdit(['2330', '2317'], { type: 'add', code: '0050', position: 1 });

    expect(codes).toEqual(['2330', '0050', '2317']);
  });

  it('puts the codes that a reorder omits last', () => {
    const codes = applyWatchlistEdit(['2330', '0050', '2317'], {
      type: 'reorder',
      codes: ['2317', '2330'],
    });

    expect(codes).toEqual(['2317', '2330', '0050']);
  });

  it('never changes membership in a reorder', () => {
    fc.assert(
      fc.property(anyWatchlist, fc.array(anyCode), (codes, order) => {
        const reordered = applyWatchlistEdit(codes, { type: 'reorder', codes: order });
        expect([...reordered].sort()).toEqual([...codes].sort());
      }),
      { seed: 7 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(anyWatchlist, anyEdit, (codes, edit) => {
        const edited = applyWatchlistEdit(codes, edit);
        expect(applyWatchlistEdit(edited, edit)).toEqual(edited);
      }),
      { seed: 7 },
    );
  });
});
