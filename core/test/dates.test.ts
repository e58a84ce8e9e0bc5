import { expect, test } from 'vitest';
import { addDays, addMonths, getTaipeiDate, getTaipeiInstant, isoDateSchema } from '../src';

test.each([
  ['2026-08-21T15:59:59Z', '2026-08-21'],
  ['2026-08-21T16:00:00Z', '2026-08-22'],
])('%s is %s in Taipei', (instant, expectedDate) => {
  expect(getTaipeiDate(new Date(instant))).toBe(expectedDate);
});

test('converts a Taipei time to an instant', () => {
  expect(getTaipeiInstant('2026-03-18', '14:30').toISOString()).toBe('2026-03-18T06:30:00.000Z');
});

test('adds days across a leap day', () => {
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('subtracts months across a year boundary', () => {
  expect(addMonths('2026-01', -2)).toBe('2025-11');
});

test.each(['2026-02-30', '0000-01-01', '2026-8-1'])('refuses the date %s', (date) => {
  expect(isoDateSchema.safeParse(date).success).toBe(false);
});
