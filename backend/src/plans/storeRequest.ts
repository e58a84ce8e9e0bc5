import { ApiError } from '../http/apiError';

const REQUEST_TIMEOUT_MS = 8000;

/** Error messages name only the host, because the path of `url` may hold a purchase token. */
function createOutageError(url: string, cause: string): ApiError {
  return new ApiError('service_unavailable', `Request to ${new URL(url).host} failed: ${cause}`);
}

/** Throws `service_unavailable` on a network error or timeout. */
export async function sendStoreRequest(url: string, init: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  } catch (error) {
    throw createOutageError(url, (error as Error).message);
  }
}

/** Throws `service_unavailable` unless `response` has a 2xx status. */
export function assertSuccess(response: Response): void {
  if (!response.ok) throw createOutageError(response.url, `HTTP ${response.status}`);
}
