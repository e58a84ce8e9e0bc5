import { COLORS } from '@/constants/tokens';
import type { HexColor } from '@/constants/tones';
import type { PriceMapRow } from './priceMapGeometry';

export const LEVEL_COLORS: Record<PriceMapRow['id'], HexColor> = {
  close: COLORS.text,
  ma20: COLORS.accent,
  ma60: COLORS.accent,
  ma120: COLORS.accent,
  bollUpper: COLORS.purple,
  bollLower: COLORS.purple,
  high60: COLORS.muted,
  low60: COLORS.muted,
};
