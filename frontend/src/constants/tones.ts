import { COLORS } from './tokens';

export type Tone = 'accent' | 'amber' | 'purple' | 'neutral' | 'rise' | 'fall';

export type HexColor = `#${string}`;

/** `color` suits text and graphics on every surface, including its own `tint`. */
export type TonePalette = Record<Tone, { color: HexColor; tint: HexColor }>;

export const RED_UP_TONES: TonePalette = {
  accent: { color: COLORS.accent, tint: COLORS.accentTint },
  amber: { color: COLORS.amber, tint: COLORS.amberTint },
  purple: { color: COLORS.purple, tint: COLORS.purpleTint },
  neutral: { color: COLORS.softText, tint: COLORS.raised },
  rise: { color: '#F87171', tint: '#3A1A22' },
  fall: { color: '#22C55E', tint: '#123524' },
};

export const GREEN_UP_TONES: TonePalette = {
  ...RED_UP_TONES,
  rise: RED_UP_TONES.fall,
  fall: RED_UP_TONES.rise,
};

export function getDirectionTone(value: number | null): Tone {
  if (!value) return 'neutral';
  return value > 0 ? 'rise' : 'fall';
}
