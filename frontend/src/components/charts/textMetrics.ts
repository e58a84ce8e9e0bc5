import { sum } from 'd3-array';
import { TEXT_STYLES } from '@/constants/tokens';

const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

function getCharacterWidthEm(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
  if (/[ .,·]/.test(character)) return 0.32;
  return /[A-Z%]/.test(character) ? 0.74 : 0.64;
}

/** Estimates the width of a `ChartText`, erring on the wide side. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
  return sum(text, getCharacterWidthEm) * TEXT_STYLES.caption.fontSize;
}
