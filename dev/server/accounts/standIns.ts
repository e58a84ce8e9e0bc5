import type { AccountOptions } from '@sanwen/backend/accounts/options';
import type { BaseServices } from '@sanwen/backend/services';
import type { Router } from 'express';

/** Mounts this area's stand-ins on `devRouter` (served under /dev) and returns options that use them. */
export async function createAccountStandIns(
  _devRouter: Router,
  _services: BaseServices,
): Promise<AccountOptions> {
  return {};
}
