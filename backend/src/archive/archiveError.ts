const MAX_QUOTED_LENGTH = 60;

export interface ArchiveLocation {
  fileName: string;
  line?: number;
  column?: string;
  value?: string;
}

/** A defect in an archive. The message gives its location and then its cause. */
export class ArchiveError extends Error {
  constructor({ fileName, line, column, value }: ArchiveLocation, reason: string) {
    const parts = [fileName];
    if (line !== undefined) parts.push(`line ${line}`);
    if (column !== undefined) parts.push(`column ${column}`);
    if (value !== undefined) parts.push(`value ${quoteValue(value)}`);
    super(`${parts.join(', ')}: ${reason}`);
  }
}

/** Shortens `value` and escapes its control characters, for a message. */
export function quoteValue(value: string): string {
  const isTooLong = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTooLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
