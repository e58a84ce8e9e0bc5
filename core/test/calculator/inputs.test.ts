import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculatorInputsSchema, parseCalculatorField } from '../../src';

describe('parseCalculatorField', () => {
  it.each([
    '10000',
    '10,000',
    '１００００',
    '１０，０００',
    ' 10 000\u3000',
    'nt$10,000',
    '10000.',
    '10000.00',
    '1萬元',
  ])('reads the target "%s" as 10,000', (text) => {
    expect(parseCalculatorField('targetMonthly', text)).toEqual({ value: 10_000 });
  });

  it.each([
    ['2.8', 2.8],
    ['２．８', 2.8],
    ['2。8', 2.8],
    ['2,8', 2.8],
    ['0,866', 0.866],
    ['.5', 0.5],
    ['1,000', 1000],
    ['4.50002042', 4.50002042],
  ])('reads the dividend "%s" as %d', (text, value) => {
    expect(parseCalculatorField('dividendPerShare', text)).toEqual({ value });
  });

  it.each([
    ['targetMonthly', '  ', 'empty'],
    ['targetMonthly', '0', 'too_small'],
    ['targetMonthly', '－５', 'too_small'],
    ['targetMonthly', '10,000,001', 'too_big'],
    ['targetMonthly', '100.5', 'too_precise'],
    ['targetMonthly', '1e5', 'not_a_number'],
    ['targetMonthly', '0x10', 'not_a_number'],
    ['targetMonthly', ',', 'not_a_number'],
    ['dividendPerShare', '0.0', 'too_small'],
    ['dividendPerShare', '-2.8', 'too_small'],
    ['dividendPerShare', '1000.01', 'too_big'],
    ['dividendPerShare', '1.123456789', 'too_precise'],
    ['dividendPerShare', '1.2.3', 'not_a_number'],
    ['dividendPerShare', '5%', 'not_a_number'],
  ] as const)('refuses %s "%s" as %s', (field, text, error) => {
    expect(parseCalculatorField(field, text)).toEqual({ error });
  });

  it('refuses a number that overflows a double', () => {
    expect(parseCalculatorField('targetMonthly', '9'.repeat(400))).toEqual({
      error: 'not_a_number',
    });
  });

  it('returns either an error or a value that the API accepts', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0019９.,- 萬$e\0😀') });
    fc.assert(
      fc.property(texts, (text) => {
        const { value, error } = parseCalculatorField('dividendPerShare', text);
        const { success } = calculatorInputsSchema.shape.dividendPerShare.safeParse(value);
        expect(success).toBe(error === undefined);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
