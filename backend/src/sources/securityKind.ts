import { type SecurityKind, STOCK_CODE_PATTERN } from '@sanwen/core';

/** The exchanges' numbering rules. The first match wins. */
const KIND_PATTERNS: [SecurityKind, RegExp][] = [
  ['etf', /^00/],
  ['reit', /^01\d{3}T$/],
  ['etn', /^02\d{3}.$/],
  ['tdr', /^91(\d{2}|\d{4})$/],
  ['stock', /^[1-9]\d{3}$/],
  ['preferred_stock', /^[1-9]\d{3}[A-Z]\d?$/],
];

/** Returns undefined for securities that the app does not cover, such as warrants and bonds. */
export function findSecurityKind(code: string): SecurityKind | undefined {
  if (!STOCK_CODE_PATTERN.test(code)) return undefined;
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(code))?.[0];
}
