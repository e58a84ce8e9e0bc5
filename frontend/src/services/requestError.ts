import type { ErrorCode } from '@sanwen/core';

/** `offline`: no answer, or a timeout. `invalid_reply`: an answer that this version cannot read. */
export type RequestErrorCode = ErrorCode | 'offline' | 'invalid_reply';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(message);
  }

  /** Whether the server understood the request and declined it, so that repeating it is useless. */
  get isRefusal(): boolean {
    return this.status !== undefined && this.status < 500 && this.code !== 'rate_limited';
  }
}
