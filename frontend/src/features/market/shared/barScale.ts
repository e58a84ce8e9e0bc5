import { max } from 'd3-array';

/** Returns a function that gives a value's size as a fraction of the largest in `values`. */
export function createBarScale(values: (number | null)[]): (value: number | null) => number {
  const largestSize = max(values, (value) => Math.abs(value ?? 0));
  return (value) => (largestSize ? Math.min(1, Math.abs(value ?? 0) / largestSize) : 0);
}
