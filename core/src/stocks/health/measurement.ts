import { toFigure } from '../numbers';
import type { HealthCheck, HealthInput } from '../schemas/verdictSections';

/** One check's figure for one period. */
export interface Measurement {
  /** NaN when an input is missing or the ratio is undefined. */
  value: number;
  inputs: HealthInput[];
  /** Decides the check when every input is present but the ratio is undefined. */
  undefinedRatio?: { note: NonNullable<HealthCheck['note']>; passes: boolean };
}

export function createTwdInput(
  name: HealthInput['name'],
  period: string,
  amount: number,
): HealthInput {
  return { name, period, value: toFigure(amount, 0), unit: 'twd' };
}

/** Counts the periods with a positive amount. */
export function countPositiveInputs(inputs: HealthInput[]): Measurement {
  const isComplete = inputs.every((input) => input.value !== null);
  const positiveCount = inputs.filter((input) => input.value !== null && input.value > 0).length;
  return { value: isComplete ? positiveCount : NaN, inputs };
}
