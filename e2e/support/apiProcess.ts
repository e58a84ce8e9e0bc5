/**
 * A child process that serves a sample market of `argv[2]` securities, sends its URL to the parent,
 * and drops its database when the parent disconnects.
 */
import { once } from 'node:events';
import { startScratchApi } from '../../dev/server/launch/scratchApi';

const disconnection = once(process, 'disconnect');
const api = await startScratchApi({ securityCount: Number(process.argv[2]) || undefined });
if (process.connected) process.send?.(api.url);
await disconnection;
await api.stop();
process.exit();
