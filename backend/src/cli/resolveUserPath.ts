import path from 'node:path';

/** Resolves a path argument. `npm run` moves to the package root and keeps the user's in INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}
