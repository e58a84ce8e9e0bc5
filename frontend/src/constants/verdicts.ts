import type { Verdicts } from '@sanwen/core';
import type { IconName } from '@/components/iconPaths';
import type { Tone } from './tones';

export type VerdictTopic = keyof Verdicts;
export type VerdictWord = NonNullable<Verdicts[VerdictTopic]>;

export const VERDICT_TOPICS: VerdictTopic[] = ['valuation', 'institutions', 'health'];

export const VERDICT_ICONS: Record<VerdictTopic, IconName> = {
  valuation: 'gauge',
  institutions: 'bank',
  health: 'shield',
};

const VERDICT_TONES: Record<VerdictWord, Tone> = {
  cheap: 'accent',
  fair: 'neutral',
  expensive: 'amber',
  buying: 'rise',
  mixed: 'neutral',
  selling: 'fall',
  strong: 'accent',
  average: 'neutral',
  weak: 'amber',
};

export function getVerdictTone(verdict: VerdictWord | null): Tone {
  return verdict ? VERDICT_TONES[verdict] : 'neutral';
}
