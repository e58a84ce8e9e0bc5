import type { ErrorCode } from '@sanwen/core';

/** A refusal that reaches the caller as `{ ...extraFields, error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extraFields: object = {},
  ) {
    super(message);
  }
}
