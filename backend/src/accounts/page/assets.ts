import { createRequire } from 'node:module';
import path from 'node:path';
import express, { type Router } from 'express';

export const ASSETS_PATH = '/auth/assets';

// Resolved through the packages so that the paths hold in both src/ and the dist/ bundle.
const { resolve } = createRequire(import.meta.url);
const ASSET_DIRECTORIES = [
  path.join(resolve('@sanwen/backend/package.json'), '../public'),
  path.join(resolve('@simplewebauthn/browser'), '../../dist/bundle'),
];

export function mountPageAssets(router: Router): void {
  for (const directory of ASSET_DIRECTORIES) router.use(ASSETS_PATH, express.static(directory));
}
