import type { ServerServices } from '../services';

export async function registerPushJobs(_services: ServerServices): Promise<void> {}
