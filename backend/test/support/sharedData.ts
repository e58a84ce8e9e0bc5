import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Resolves `relativePath` inside the reference data that may sit beside the repository. */
export function getSharedPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../../shared/${relativePath}`, import.meta.url));
}

/** For `describe.runIf`. Prints a notice when the data is absent. */
export function hasSharedData(relativePath: string): boolean {
  const isPresent = existsSync(getSharedPath(relativePath));
  if (!isPresent) console.warn(`../shared/${relativePath} is absent: skipping what needs it.`);
  return isPresent;
}
