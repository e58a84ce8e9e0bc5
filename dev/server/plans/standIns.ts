import type { PlanOptions } from '@sanwen/backend/plans/options';
import type { BaseServices } from '@sanwen/backend/services';
import type { Router } from 'express';
import { createAppStoreStandIn } from './appStoreStandIn';
import { createGooglePlayStandIn } from './googlePlayStandIn';
import { createStorefrontRouter } from './storefront';

/** Mounts both stand-in stores on `devRouter` (served under /dev) and returns options that use them. */
export async function createPlanStandIns(
  devRouter: Router,
  services: BaseServices,
): Promise<PlanOptions> {
  const [appStore, googlePlay] = await Promise.all([
    createAppStoreStandIn(devRouter, services),
    createGooglePlayStandIn(devRouter, services),
  ]);
  devRouter.use('/storefronts/app_store', createStorefrontRouter('app_store', appStore, services));
  devRouter.use(
    '/storefronts/google_play',
    createStorefrontRouter('google_play', googlePlay, services),
  );
  return { appStore: appStore.options, googlePlay: googlePlay.options, sandboxUserIds: [] };
}
