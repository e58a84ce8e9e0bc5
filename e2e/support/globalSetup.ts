import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the servers, unless E2E_APP_URL and E2E_API_URL name running ones. */
export default async function setUpServers() {
  if (process.env.E2E_APP_URL && process.env.E2E_API_URL) return;
  const child = fork(new URL('startServers.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const urls = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`startServers.ts exited with ${exitCode}`)));
  });
  Object.assign(process.env, urls);
  return async () => {
    child.disconnect();
    await once(child, 'exit');
  };
}
