import { serveWebExport } from '../../dev/server/webExport';
import { forkApi } from './forkApi';

/** Starts the app and the API, unless E2E_APP_URL and E2E_API_URL name running ones. */
export default async function setUpServers() {
  const [app, api] = await Promise.all([
    process.env.E2E_APP_URL ? undefined : serveWebExport(),
    process.env.E2E_API_URL ? undefined : forkApi(),
  ]);
  process.env.E2E_APP_URL ||= app?.url;
  process.env.E2E_API_URL ||= api?.url;
  return async () => {
    app?.stop();
    await api?.stop();
  };
}
