import type { ServerServices } from '../services';

export async function registerPlanJobs(_services: ServerServices): Promise<void> {}
