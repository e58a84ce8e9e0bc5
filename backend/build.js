import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it is bundled; every other dependency loads from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@sanwen/core'),
});
