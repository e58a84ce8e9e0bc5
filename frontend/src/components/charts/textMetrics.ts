import { sum } from 'd3-array';
import { TEXT_STYLES } from '@/constants/tokens';

/** Advance widths of bold Inter, and of full-width characters, in em. The first match applies. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[\u2E80-\uFFFFmwMW%]/, 1],
  [/[ .,·iljI]/, 0.32],
  [/[frt]/, 0.43],
  [/[A-Z&]/, 0.75],
  [/[a-z]/, 0.62],
];
const DEFAULT_WIDTH_EM = 0.67;

function getCharacterWidthEm(character: string): number {
  return CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
}

/** SVG text cannot be measured before it is drawn. The estimate errs on the wide side. */
export function estimateTextWidth(
  text: string,
  fontSize: number = TEXT_STYLES.caption.fontSize,
): number {
  return sum(text, getCharacterWidthEm) * fontSize;
}
