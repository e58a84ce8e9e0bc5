/** Exports the production app for iOS and Android, and checks each Hermes bundle's size and sources. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;
const PLATFORMS = ['ios', 'android'] as const;
const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../frontend');
const EXPORT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');
const UNSHIPPED_SOURCE_PATTERN = /(^|\/)(dev|e2e|bench|backend|test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function checkBundle(bundlePath: string): void {
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size;
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  console.log(`${bundlePath}: ${byteCount} bytes, ${ownSources.length} source files`);

  if (!ownSources.some((source) => source.endsWith('frontend/index.ts'))) {
    throw new Error(`${bundlePath} was not built from frontend/index.ts`);
  }
  const unshippedSources = ownSources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`${bundlePath} contains ${unshippedSources.join(', ')}`);
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} exceeds its budget of ${MAX_BUNDLE_BYTES} bytes`);
}

execFileSync('npx', ['expo', 'export', '--source-maps'], {
  cwd: FRONTEND_DIRECTORY,
  stdio: 'inherit',
  env: {
    API_URL: 'https://api.example.com',
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) checkBundle(fileMetadata[platform].bundle);
