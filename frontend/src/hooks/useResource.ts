import { type EndpointResponse, MINUTE_MS } from '@sanwen/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { CacheGroup } from '@/services/deviceCache';
import { RequestError } from '@/services/requestError';
import { buildRequestUrl, type RequestInput } from '@/services/requestUrl';
import type { ReadEndpoint, ResourceEntry } from '@/services/resourceStore';
import { useRuntime } from '@/services/runtime';
import { useIsAppActive } from './useIsAppActive';
import { useIsOffline } from './useIsOffline';
import { useSession } from './useSession';

/** A public reply younger than this is shown without a request. */
const FRESH_DURATION_MS = MINUTE_MS;
const OFFLINE_ERROR = new RequestError('offline', 'The server is unreachable');
const EMPTY_ENTRY: ResourceEntry = {};

export interface Resource<Data> {
  /** Fresh or cached. Undefined while loading, and whenever the server refuses the request. */
  data: Data | undefined;
  /** Why there is no `data`; undefined while loading. */
  error: RequestError | undefined;
  /** `data` is shown although the server could not confirm it. */
  isStale: boolean;
  headers: ResourceEntry['headers'];
  refresh(): Promise<void>;
}

interface ResourceOptions {
  isEnabled?: boolean;
  /** The request can cost a daily view, so it is not repeated when the screen or app returns. */
  isMetered?: boolean;
}

function getCacheGroup(endpoint: ReadEndpoint, url: string, isMetered: boolean): CacheGroup {
  if (isMetered) return 'stockPage';
  return url === endpoint.path ? 'firstView' : 'filteredView';
}

/**
 * Reads a GET endpoint through the device cache. It requests again when the screen regains focus,
 * the app returns to the foreground, the connection returns, or the user or tier changes.
 */
export function useResource<E extends ReadEndpoint>(
  endpoint: E,
  input: RequestInput<E> = {},
  { isEnabled = true, isMetered = false }: ResourceOptions = {},
): Resource<EndpointResponse<E>> {
  const { resources } = useRuntime();
  const url = buildRequestUrl(endpoint, input);
  const group = getCacheGroup(endpoint, url, isMetered);
  const isPublic = endpoint.access === 'public';
  const credentials = useSession(({ token, tier }) =>
    isPublic ? 'public' : token && `${token} ${tier}`,
  );
  const canLoad = isEnabled && credentials !== null;
  const entry = useStore(resources, (state) => (canLoad && state.entries[url]) || EMPTY_ENTRY);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const lastRequestKey = useRef<string>(undefined);

  useEffect(() => {
    if (!canLoad || !isFocused || !isAppActive) return;
    const requestKey = `${credentials} ${url}`;
    const isRepeat = lastRequestKey.current === requestKey;
    lastRequestKey.current = requestKey;
    if (isRepeat && isOffline) return;

    const { entries, loadResource } = resources.getState();
    const { error, fetchedAt = 0 } = entries[url] ?? EMPTY_ENTRY;
    const hasFailed = error !== undefined && !error.isRefusal;
    if (isMetered && isRepeat && !hasFailed) return;
    if (isPublic && !error && Date.now() - fetchedAt < FRESH_DURATION_MS) return;
    void loadResource(endpoint, url, group);
  }, [
    resources,
    endpoint,
    url,
    group,
    credentials,
    canLoad,
    isPublic,
    isMetered,
    isFocused,
    isAppActive,
    isOffline,
  ]);

  const data = entry.error?.isRefusal ? undefined : (entry.data as EndpointResponse<E> | undefined);
  const failure =
    entry.error ?? (isOffline && entry.hasReadDeviceCache ? OFFLINE_ERROR : undefined);
  return {
    data,
    error: data === undefined ? failure : undefined,
    isStale: data !== undefined && failure !== undefined,
    headers: entry.headers,
    refresh: async () => {
      if (canLoad) await resources.getState().reloadResource(endpoint, url, group);
    },
  };
}

/** The data that is already loaded for an endpoint without parameters. It sends no request. */
export function useLoadedData<E extends ReadEndpoint>(
  endpoint: E,
): EndpointResponse<E> | undefined {
  const { resources } = useRuntime();
  return useStore(
    resources,
    ({ entries }) => entries[endpoint.path]?.data as EndpointResponse<E> | undefined,
  );
}
