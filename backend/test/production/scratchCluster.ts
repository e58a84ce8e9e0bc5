import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

/** Returns the directory of initdb and pg_ctl, or prints a notice when they are not installed. */
export function findPostgresPrograms() {
  const initdbPath = which.sync('initdb', { nothrow: true });
  if (initdbPath) return path.dirname(initdbPath);
  const directory =
    which.sync('pg_config', { nothrow: true }) &&
    execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  if (directory && existsSync(path.join(directory, 'initdb'))) return directory;
  console.warn('initdb is not installed: skipping the tests that restart PostgreSQL.');
  return undefined;
}

/** Starts a PostgreSQL cluster in a temporary directory, reachable only through a socket there. */
export async function startScratchCluster(programDirectory: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sanwen-cluster-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'nobody'])) : undefined;
  if (uid !== undefined) chownSync(directory, uid, -1);
  const runPgCtl = (...commandArguments: string[]) =>
    promisify(execFile)(
      path.join(programDirectory, 'pg_ctl'),
      ['-D', 'data', '-l', 'server.log', ...commandArguments],
      { cwd: directory, uid },
    );
  const startCluster = () => runPgCtl('start', '-o', `-h '' -p 5432 -k ${directory}`);

  await runPgCtl(
    'init',
    '-o',
    '--username=sanwen --auth=trust --encoding=UTF8 --no-locale --no-sync',
  );
  await startCluster();
  return {
    url: `postgres:///postgres?user=sanwen&port=5432&host=${encodeURIComponent(directory)}`,
    /** Stops without a checkpoint, as a crash does. */
    async restart() {
      await runPgCtl('stop', '-m', 'immediate');
      await startCluster();
    },
    async remove() {
      await runPgCtl('stop', '-m', 'immediate');
      rmSync(directory, { recursive: true });
    },
  };
}
