import {
  type Endpoint,
  type EndpointResponse,
  type ErrorCode,
  errorReplySchema,
} from '@sanwen/core';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';
import type { ConnectionStore } from './connectionStore';
import { RequestError } from './requestError';
import { buildRequestUrl, type RequestInput } from './requestUrl';

const TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 300;
const OUTAGE_STATUSES = [502, 503, 504];

export interface ApiReply {
  /** Checked against the endpoint's schema. Undefined after 204 and 304. */
  data: unknown;
  etag?: string;
  headers: AxiosResponse['headers'];
}

interface RequestOptions {
  body?: unknown;
  etag?: string;
  /** Defaults to the current session's token. */
  token?: string;
}

export interface ApiClient {
  /** Rejects with a `RequestError`. GET, PUT and DELETE are retried; POST is not. */
  call<E extends Endpoint>(endpoint: E, input?: RequestInput<E>): Promise<EndpointResponse<E>>;
  sendRequest(endpoint: Endpoint, url: string, options?: RequestOptions): Promise<ApiReply>;
  /** Asks whether the server answers, and updates the connection store. */
  probeServer(): Promise<void>;
}

interface ApiClientOptions {
  baseUrl: string;
  connection: ConnectionStore;
  getToken(): string | null;
  onUnauthorized(): void;
}

function toRequestError({ response, message }: AxiosError): RequestError {
  if (!response || OUTAGE_STATUSES.includes(response.status))
    return new RequestError('offline', message);
  const error = errorReplySchema.safeParse(response.data).data?.error;
  if (!error) return new RequestError('invalid_reply', message);
  return new RequestError(error.code as ErrorCode, error.message, response.status, response.data);
}

function parseReplyBody(endpoint: Endpoint, response: AxiosResponse): unknown {
  if (!endpoint.response || response.status === 304) return undefined;
  const result = endpoint.response.safeParse(response.data);
  if (!result.success) throw new RequestError('invalid_reply', result.error.message);
  return result.data;
}

export function createApiClient({
  baseUrl,
  connection,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
  });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryDelay: (retryNumber) => FIRST_RETRY_DELAY_MS * 2 ** (retryNumber - 1),
    retryCondition: ({ config, response }) =>
      config?.method !== 'post' && (!response || response.status >= 500),
    onRetry(_retryNumber, error, config) {
      // Screens fall back after the first timeout, while the retries continue.
      // Android reports a timeout as a network error, so the elapsed time identifies it there.
      const elapsedMs = Date.now() - (config['axios-retry']?.lastRequestTime ?? Date.now());
      if (error.code === AxiosError.ETIMEDOUT || elapsedMs >= TIMEOUT_MS) setIsOffline(true);
    },
  });

  function setIsOffline(isOffline: boolean): void {
    if (connection.getState().isOffline !== isOffline) connection.setState({ isOffline });
  }

  const sendRequest: ApiClient['sendRequest'] = async (endpoint, url, options = {}) => {
    const { body, etag, token = getToken() } = options;
    const response = await http
      .request({
        method: endpoint.method,
        url,
        data: body,
        headers: { Authorization: token && `Bearer ${token}`, 'If-None-Match': etag },
      })
      .catch((axiosError: AxiosError) => {
        const error = toRequestError(axiosError);
        setIsOffline(error.code === 'offline');
        // A late 401 for a previous token must not end the current session.
        if (error.code === 'unauthorized' && token && token === getToken()) onUnauthorized();
        throw error;
      });
    setIsOffline(false);
    const { headers } = response;
    return {
      data: parseReplyBody(endpoint, response),
      etag: headers.etag as string | undefined,
      headers,
    };
  };

  return {
    sendRequest,
    async call<E extends Endpoint>(endpoint: E, input: RequestInput<E> = {}) {
      const reply = await sendRequest(endpoint, buildRequestUrl(endpoint, input), {
        body: input.body,
      });
      return reply.data as EndpointResponse<E>;
    },
    probeServer: () =>
      http.get('/ready', { 'axios-retry': { retries: 0 } }).then(
        () => setIsOffline(false),
        () => setIsOffline(true),
      ),
  };
}
