import type { Tier } from '@sanwen/core';
import type { Tone } from '@/constants/tones';

export const TIER_TONES: Record<Tier, Tone> = { free: 'neutral', plus: 'accent', pro: 'purple' };
