import type { PlanOptions } from '@sanwen/backend/plans/options';
import type { BaseServices } from '@sanwen/backend/services';
import type { Router } from 'express';

/** Mounts this area's stand-ins on `devRouter` (served under /dev) and returns options that use them. */
export async function createPlanStandIns(
  _devRouter: Router,
  _services: BaseServices,
): Promise<PlanOptions> {
  return {};
}
