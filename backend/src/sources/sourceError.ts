import type { SourceFailure } from '@sanwen/core';

const MAX_MESSAGE_LENGTH = 500;

/** A refused reply or a failed request. */
export class SourceError extends Error {
  constructor(
    readonly failure: SourceFailure,
    reason: string,
  ) {
    // `reason` may quote a reply, and is stored, mailed and printed to terminals.
    super(`${failure}: ${reason.slice(0, MAX_MESSAGE_LENGTH).replace(/\p{Cc}/gu, ' ')}`);
  }
}
