import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts `entryFile` with production settings. The nightly schedule is off, so it contacts no publisher. */
export async function startServerProcess(entryFile: URL, databaseUrl: string) {
  const child = fork(entryFile, {
    execArgv: entryFile.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'http://localhost',
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'sanwen@example.com',
      LISTEN_HOST: '127.0.0.1',
      PORT: '0',
      ADMIN_SECRET: '',
      LOG_LEVEL: 'info',
      INGEST_SCHEDULE: 'false',
    },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout!).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server started')) resolve(JSON.parse(line).port);
    });
    void exit.then(([exitCode]) => reject(new Error(`${entryFile} exited with ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logLines,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
