import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs the API outside the test runner's module loader. Without `securityCount` the sample is full size. */
export async function forkApi(securityCount?: number) {
  const child = fork('e2e/support/apiProcess.ts', [String(securityCount ?? '')], {
    execArgv: ['--import', 'tsx'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`apiProcess.ts exited with ${exitCode}`)));
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
