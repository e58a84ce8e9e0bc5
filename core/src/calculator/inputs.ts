/** The calculator's input rules, shared by the form and the API. */
import Big from 'big.js';
import { z } from 'zod';

export interface CalculatorInputs {
  targetMonthly: number;
  dividendPerShare: number;
}
export type CalculatorField = keyof CalculatorInputs;

/** In TWD. The bounds keep every result below 2^53. */
export const CALCULATOR_LIMITS = {
  targetMonthly: { min: 1, max: 10_000_000, decimalPlaces: 0 },
  dividendPerShare: { min: 0.001, max: 1000, decimalPlaces: 8 },
} as const;

function createAmountSchema(field: CalculatorField): z.ZodNumber {
  const { min, max, decimalPlaces } = CALCULATOR_LIMITS[field];
  return z
    .number()
    .min(min)
    .max(max)
    .refine(
      (amount) => new Big(amount).round(decimalPlaces).eq(amount),
      `Expected at most ${decimalPlaces} decimal places`,
    );
}

export const calculatorInputsSchema = z.object({
  targetMonthly: createAmountSchema('targetMonthly'),
  dividendPerShare: createAmountSchema('dividendPerShare'),
});

export type CalculatorFieldError =
  'empty' | 'not_a_number' | 'too_small' | 'too_big' | 'too_precise';

export type ParsedCalculatorField =
  { value: number; error?: undefined } | { value?: undefined; error: CalculatorFieldError };

/** 萬 multiplies by 10,000. */
const AMOUNT_PATTERN = /^(?:NT\$|\$)?(-?(?:\d+(?:\.\d*)?|\.\d+))(萬)?元?$/i;
const THOUSANDS_PATTERN = /[1-9]\d*,\d{3}(?!\d)/;

function normalizeAmount(field: CalculatorField, text: string): string {
  // Chinese input methods type 。 on the period key.
  const compactText = text.normalize('NFKC').replace(/\s/g, '').replace('。', '.');
  // The decimal keypad of some regions has a comma in place of the point: "2,8" is not 28.
  const hasDecimalComma =
    CALCULATOR_LIMITS[field].decimalPlaces > 0 && !THOUSANDS_PATTERN.test(compactText);
  return compactText.replace(/,/g, hasDecimalComma ? '.' : '');
}

/** Parses what a user typed into `field`, and applies the field's limits. */
export function parseCalculatorField(field: CalculatorField, text: string): ParsedCalculatorField {
  if (text.trim() === '') return { error: 'empty' };
  const [, digits, tenThousandUnit] = AMOUNT_PATTERN.exec(normalizeAmount(field, text)) ?? [];
  if (digits === undefined) return { error: 'not_a_number' };

  const amount = new Big(digits).times(tenThousandUnit ? 10_000 : 1).toNumber();
  const issue = calculatorInputsSchema.shape[field].safeParse(amount).error?.issues[0];
  switch (issue?.code) {
    case undefined:
      return { value: amount };
    case 'too_small':
    case 'too_big':
      return { error: issue.code };
    case 'custom':
      return { error: 'too_precise' };
    default:
      return { error: 'not_a_number' };
  }
}
