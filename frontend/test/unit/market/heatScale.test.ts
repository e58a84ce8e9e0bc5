import { describe, expect, it } from 'vitest';
import { GREEN_UP_TONES, RED_UP_TONES } from '@/constants/tones';
import { createHeatScale } from '@/features/market/flows/heatScale';

const FULL_RED = 'rgb(200, 36, 47)';
const FULL_GREEN = 'rgb(15, 123, 61)';
const NEUTRAL = 'rgb(30, 41, 59)';

describe('heat scale', () => {
  it('colours a rise red and a fall green, fully from 3%', () => {
    const { getColor } = createHeatScale('change', [], RED_UP_TONES);
    expect([10, 3, 0, -3].map(getColor)).toEqual([FULL_RED, FULL_RED, NEUTRAL, FULL_GREEN]);
  });

  it('follows the setting that swaps the colours', () => {
    expect(createHeatScale('change', [], GREEN_UP_TONES).getColor(3)).toBe(FULL_GREEN);
  });

  it('scales flow to the largest amount on either side', () => {
    expect(createHeatScale('flow', [40, null, -90], RED_UP_TONES).limit).toBe(90);
  });

  it('stays neutral when no flow is known', () => {
    expect(createHeatScale('flow', [null], RED_UP_TONES).getColor(null)).toBe(NEUTRAL);
  });
});
