import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { dropDatabase } from './localPostgres';

declare module 'vitest' {
  export interface ProvidedContext {
    /** The real-market database takes `readyName` only once it is imported and published. */
    realMarketDatabases: { readyName: string; buildName: string };
  }
}

/** Names this run's real-market database, and drops it when the run ends. */
export default function setUpRun(project: TestProject) {
  const readyName = `sanwen_real_${randomBytes(6).toString('hex')}`;
  const buildName = `${readyName}_build`;
  project.provide('realMarketDatabases', { readyName, buildName });
  return async () => {
    // Tests of pure modules also run without a PostgreSQL server.
    await Promise.allSettled([readyName, buildName].map(dropDatabase));
  };
}
