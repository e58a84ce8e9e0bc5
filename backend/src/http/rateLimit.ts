import { hash } from 'node:crypto';
import type { RequestHandler } from 'express';
import { type IncrementResponse, rateLimit, type Store } from 'express-rate-limit';
import { queryOne } from '../database/pool';
import type { BaseServices } from '../services';
import { ApiError } from './apiError';

type RateLimitServices = Pick<BaseServices, 'pool' | 'clock'>;

/** Allows `limit` hits per key in a fixed window of `windowMs`. */
export interface RateLimitRule {
  /** A plural noun, unique among rules. It namespaces the counters and appears in the error. */
  name: string;
  limit: number;
  windowMs: number;
}

/** Counts in PostgreSQL, so that all API processes share one count. Keys are stored hashed. */
function createPostgresStore({ pool, clock }: RateLimitServices, rule: RateLimitRule): Store {
  const hashKey = (key: string): Buffer => hash('sha256', `${rule.name}:${key}`, 'buffer');
  return {
    prefix: rule.name,
    increment(key) {
      const now = clock.now();
      return queryOne<IncrementResponse>(
        pool,
        `INSERT INTO rate_limits AS counter (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key_hash) DO UPDATE SET
           hit_count = CASE WHEN counter.expires_at > $2 THEN counter.hit_count + 1 ELSE 1 END,
           expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
         RETURNING hit_count AS "totalHits", expires_at AS "resetTime"`,
        [hashKey(key), now, new Date(now.getTime() + rule.windowMs)],
      );
    },
    async decrement(key) {
      await pool.query('UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = $1', [
        hashKey(key),
      ]);
    },
    async resetKey(key) {
      await pool.query('DELETE FROM rate_limits WHERE key_hash = $1', [hashKey(key)]);
    },
  };
}

function createRateLimitError({ name, limit, windowMs }: RateLimitRule): ApiError {
  return new ApiError('rate_limited', `Exceeded ${limit} ${name} per ${windowMs / 1000} seconds`);
}

/**
 * Returns middleware that applies `rule` per client IP address (per /56 subnet for IPv6). Express
 * derives that address from X-Forwarded-For according to `trustedProxyCount`.
 */
export function createIpRateLimiter(
  services: RateLimitServices,
  rule: RateLimitRule,
): RequestHandler {
  return rateLimit({
    limit: rule.limit,
    windowMs: rule.windowMs,
    store: createPostgresStore(services, rule),
    standardHeaders: true,
    legacyHeaders: false,
    // Any client can send a Forwarded header, so it does not indicate a misconfiguration.
    validate: { forwardedHeader: false },
    handler: (_request, _response, next) => next(createRateLimitError(rule)),
  });
}

/** Counts one hit for `key`, such as a user id, and throws `rate_limited` past the limit. */
export async function enforceRateLimit(
  services: RateLimitServices,
  rule: RateLimitRule,
  key: string,
): Promise<void> {
  const { totalHits } = await createPostgresStore(services, rule).increment(key);
  if (totalHits > rule.limit) throw createRateLimitError(rule);
}
