import type { ServerServices } from '../services';

export async function registerAccountJobs(_services: ServerServices): Promise<void> {}
