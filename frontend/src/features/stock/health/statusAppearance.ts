import type { HealthCheckStatus } from '@sanwen/core';
import type { IconName } from '@/components/iconPaths';
import { COLORS } from '@/constants/tokens';
import type { HexColor, Tone } from '@/constants/tones';

export const STATUS_APPEARANCE: Record<
  HealthCheckStatus,
  { icon: IconName; tone: Tone; color: HexColor }
> = {
  pass: { icon: 'check', tone: 'accent', color: COLORS.accent },
  fail: { icon: 'close', tone: 'amber', color: COLORS.amber },
  no_data: { icon: 'minus', tone: 'neutral', color: COLORS.muted },
};
