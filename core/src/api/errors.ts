import { z } from 'zod';
import { ACCOUNT_ERROR_STATUSES } from '../accounts';
import { CALCULATOR_ERROR_STATUSES } from '../calculator';
import { PLAN_ERROR_STATUSES } from '../plans';
import { WATCHLIST_ERROR_STATUSES } from '../watchlist';

/** Every stable error code, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  view_limit_reached: 402,
  upgrade_required: 402,
  forbidden: 403,
  not_found: 404,
  stock_not_found: 404,
  no_edition: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...ACCOUNT_ERROR_STATUSES,
  ...CALCULATOR_ERROR_STATUSES,
  ...PLAN_ERROR_STATUSES,
  ...WATCHLIST_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `code` is a plain string so that an installed app can read codes added after its release. */
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
