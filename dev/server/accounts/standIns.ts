import type { AccountOptions } from '@sanwen/backend/accounts/options';
import type { BaseServices } from '@sanwen/backend/services';
import { SIGN_IN_REDIRECT_PATH, SIGN_IN_REDIRECT_URI } from '@sanwen/core';
import type { Router } from 'express';
import { mountAppleStandIn } from './appleStandIn';

const PREVIEW_REDIRECT_PATTERN = new RegExp(
  String.raw`^http://(localhost|127\.0\.0\.1)(:\d+)?/${SIGN_IN_REDIRECT_PATH}$`,
);

/** Mounts this area's stand-ins on `devRouter` (served under /dev) and returns options that use them. */
export async function createAccountStandIns(
  devRouter: Router,
  services: BaseServices,
): Promise<AccountOptions> {
  return {
    isRedirectUriAllowed: (redirectUri) =>
      redirectUri === SIGN_IN_REDIRECT_URI || PREVIEW_REDIRECT_PATTERN.test(redirectUri),
    apple: await mountAppleStandIn(devRouter, services),
  };
}
