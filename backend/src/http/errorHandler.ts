import { ERROR_STATUSES } from '@sanwen/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './apiError';

/** The optional properties that Express, body-parser, pg and Node put on errors. */
type ThrownError = Error & { status?: number; limit?: number; code?: string; constraint?: string };

/** Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown). */
const OUTAGE_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|ENOENT|(08|53|57)\w{3})$/;
/** pg raises these without a code. */
const OUTAGE_MESSAGE_PATTERN = /Connection terminated|timeout exceeded|connection error/;

/** A write violates one of these when its account or session is deleted after authentication. */
const CALLER_CONSTRAINT_PATTERN = /_(user_id|session_\w+)_fkey$/;

function toApiError(error: ThrownError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError('body_too_large', `The request body exceeds ${error.limit} bytes`);
  }
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (CALLER_CONSTRAINT_PATTERN.test(error.constraint ?? '')) {
    return new ApiError('unauthorized', 'The session ended during the request');
  }
  if (OUTAGE_CODE_PATTERN.test(error.code ?? '') || OUTAGE_MESSAGE_PATTERN.test(error.message)) {
    return new ApiError('service_unavailable', 'A required service is unavailable; retry shortly');
  }
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ThrownError, _request, response, _next) => {
    const { code, message, extraFields } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    response.status(status).json({ ...extraFields, error: { code, message } });
  };
}
