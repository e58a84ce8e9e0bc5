/** The production server, which also publishes in its own process when its parent sends a message. */
import { runWithDatabase } from '../../src/cli/runWithDatabase';
import { publishEdition } from '../../src/publish/publishEdition';

process.on('message', () => runWithDatabase(async (pool) => void (await publishEdition(pool))));
await import('../../src/main');
