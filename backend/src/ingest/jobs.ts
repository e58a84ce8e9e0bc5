import type { ServerServices } from '../services';

export async function registerIngestJobs(_services: ServerServices): Promise<void> {}
