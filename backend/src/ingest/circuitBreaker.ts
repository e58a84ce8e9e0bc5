import type { SourceFailure } from '@sanwen/core';
import type { Site } from '../sources/report';
import { SourceError } from '../sources/sourceError';

const SITE_FAILURES: SourceFailure[] = ['unavailable', 'timeout', 'throttled'];
const MAX_SITE_FAILURE_COUNT = 5;
const MAX_REPORT_FAILURE_COUNT = 10;

/** Stops one run's requests to a site, or for a report, after too many consecutive failures. */
export class CircuitBreaker {
  private readonly siteFailureCounts = new Map<Site, number>();
  private readonly reportFailureCounts = new Map<string, number>();

  /**
   * A request that repeats `previousFailure`, its outcome in an earlier run, does not count against
   * `report`: a resumed run sends such requests consecutively, and must reach the ones after them.
   */
  async guardRequest<Result>(
    site: Site,
    report: string,
    previousFailure: SourceFailure | undefined,
    send: () => Promise<Result>,
  ): Promise<Result> {
    const siteFailureCount = this.siteFailureCounts.get(site) ?? 0;
    const reportFailureCount = this.reportFailureCounts.get(report) ?? 0;
    if (siteFailureCount >= MAX_SITE_FAILURE_COUNT) {
      throw new SourceError('unavailable', `skipped after ${siteFailureCount} failures of ${site}`);
    }
    if (reportFailureCount >= MAX_REPORT_FAILURE_COUNT) {
      throw new SourceError(
        'unavailable',
        `skipped after ${reportFailureCount} failures of ${report}`,
      );
    }
    try {
      const result = await send();
      this.siteFailureCounts.delete(site);
      this.reportFailureCounts.delete(report);
      return result;
    } catch (error) {
      const isSiteFailure = error instanceof SourceError && SITE_FAILURES.includes(error.failure);
      this.siteFailureCounts.set(site, isSiteFailure ? siteFailureCount + 1 : 0);
      const isRepeatedFailure = error instanceof SourceError && error.failure === previousFailure;
      if (!isRepeatedFailure) this.reportFailureCounts.set(report, reportFailureCount + 1);
      throw error;
    }
  }
}
