import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;
const STOP_TIMEOUT_MS = 5000;

export interface AppServer {
  url: string;
  /** Resolves once the first bundle is built. Metro's output is held back until then. */
  waitUntilBundled(): Promise<void>;
  /** Rejects, with Metro's held-back output, when its process exits. */
  rejectOnExit(): Promise<never>;
  stop(): Promise<void>;
}

/** Starts Expo's development server for the browser preview of the dev entry. */
export function startAppServer(port: number, apiUrl: string): AppServer {
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  const exited = once(child, 'exit');

  let isBundled = false;
  let startupOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      if (isBundled) process.stderr.write(text);
      else startupOutput += text;
    });
  }

  return {
    url,
    async waitUntilBundled() {
      const page = await fetchWhenListening(url);
      const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
      const bundle = bundlePath ? await fetch(new URL(bundlePath, url)) : undefined;
      await bundle?.arrayBuffer();
      if (!bundle?.ok) throw new Error(`Metro could not bundle the app:\n${startupOutput}`);
      isBundled = true;
    },
    async rejectOnExit() {
      const [exitCode, signalName] = await exited;
      const output = isBundled ? '' : `\n${startupOutput}`;
      throw new Error(`Metro exited with ${signalName ?? `code ${exitCode}`}.${output}`);
    },
    async stop() {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}
