import type pg from 'pg';
import { createEndpointRouter, type EndpointRouter } from '../../src/http/endpointRouter';
import { createHttpApp } from '../../src/http/httpApp';
import { createJobQueue } from '../../src/jobs/jobQueue';
import { createLogger } from '../../src/logger';
import type { Mail } from '../../src/mail/mailer';
import type { BaseServices } from '../../src/services';

export const TEST_ADMIN_SECRET = 'test-admin-secret-of-at-least-32-characters';

export function createTestClock(initialTime = '2026-08-21T19:00:00+08:00') {
  let currentTime = new Date(initialTime);
  return {
    now: () => currentTime,
    setTime(time: string | number | Date) {
      currentTime = new Date(time);
    },
  };
}

export function createTestServices(pool: pg.Pool) {
  const sentMail: Mail[] = [];
  const logger = createLogger('silent');
  return {
    pool,
    clock: createTestClock(),
    logger,
    jobQueue: createJobQueue(pool, logger),
    mailer: {
      sentMail,
      async sendMail(mail: Mail) {
        sentMail.push(mail);
      },
    },
    http: {
      publicUrl: 'http://localhost:4000',
      trustedProxyCount: 0,
      adminSecret: TEST_ADMIN_SECRET,
    },
  };
}

/** Builds an Express app, for supertest, with only the routes that `mountRoutes` adds. */
export function createTestApi(
  services: BaseServices,
  mountRoutes: (router: EndpointRouter, services: BaseServices) => void,
) {
  const router = createEndpointRouter(services);
  mountRoutes(router, services);
  return createHttpApp(services, router.expressRouter);
}
