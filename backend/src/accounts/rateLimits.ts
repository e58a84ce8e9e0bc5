import { HOUR_MS, MINUTE_MS } from '@sanwen/core';
import type { RateLimitRule } from '../http/rateLimit';

/** Per-IP limits leave room for the many subscribers that a mobile carrier puts on one address. */
export const ACCOUNT_RATE_LIMITS = {
  signInRequestsPerIp: { name: 'sign-in requests', limit: 600, windowMs: 10 * MINUTE_MS },
  registrationsPerIp: { name: 'passkey registrations', limit: 20, windowMs: HOUR_MS },
  appleSignInsPerIp: { name: 'Apple sign-ins', limit: 60, windowMs: HOUR_MS },
  mailsPerIp: { name: 'code requests', limit: 30, windowMs: HOUR_MS },
  confirmationsPerUser: { name: 'confirmation codes per account', limit: 5, windowMs: HOUR_MS },
  confirmationsPerAddress: { name: 'confirmation codes per address', limit: 5, windowMs: HOUR_MS },
  recoveriesPerAddress: { name: 'recovery codes per address', limit: 5, windowMs: HOUR_MS },
} satisfies Record<string, RateLimitRule>;
