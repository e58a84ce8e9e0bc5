import type { Endpoint } from '@sanwen/core';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient, ApiReply } from './apiClient';
import type { CachedReply, CacheGroup, DeviceCache } from './deviceCache';
import type { RequestError } from './requestError';

export type ReadEndpoint = Endpoint & { method: 'GET'; response: z.ZodType };

export interface ResourceEntry extends Partial<CachedReply> {
  /** The last request's failure. It stays until a later request succeeds. */
  error?: RequestError;
  /** The headers and time of the last success since the app started. */
  headers?: ApiReply['headers'];
  fetchedAt?: number;
  hasReadDeviceCache?: boolean;
}

interface ResourceState {
  /** Keyed by request URL. */
  entries: Record<string, ResourceEntry | undefined>;
  /** Shows the cached reply at once and requests a fresh one. Concurrent calls share a request. */
  loadResource(endpoint: ReadEndpoint, url: string, group: CacheGroup): Promise<void>;
  /** Like `loadResource`, but drops the reply to a request in progress, which may predate a write. */
  reloadResource(endpoint: ReadEndpoint, url: string, group: CacheGroup): Promise<void>;
  clearUserData(): Promise<void>;
}

export type ResourceStore = StoreApi<ResourceState>;

export function createResourceStore(api: ApiClient, deviceCache: DeviceCache): ResourceStore {
  const activeLoads = new Map<string, { id: symbol; completion: Promise<void> }>();
  const userUrls = new Set<string>();

  return createStore<ResourceState>((set, get) => {
    async function runLoad(
      id: symbol,
      endpoint: ReadEndpoint,
      url: string,
      group: CacheGroup,
    ): Promise<void> {
      const isCurrentLoad = (): boolean => activeLoads.get(url)?.id === id;
      const getEntry = (): ResourceEntry => get().entries[url] ?? {};
      const updateEntry = (changes: ResourceEntry): void => {
        if (isCurrentLoad())
          set({ entries: { ...get().entries, [url]: { ...getEntry(), ...changes } } });
      };

      if (!getEntry().hasReadDeviceCache) {
        updateEntry({
          ...(await deviceCache.readReply(url, endpoint.response)),
          hasReadDeviceCache: true,
        });
      }
      const previous = getEntry();
      try {
        const { data, etag, headers } = await api.sendRequest(endpoint, url, {
          etag: previous.etag,
        });
        // An unchanged reply keeps its object identity, so that screens do not render again.
        const isUnchanged = data === undefined || (etag !== undefined && etag === previous.etag);
        updateEntry({
          ...(!isUnchanged && { data, etag }),
          headers,
          fetchedAt: Date.now(),
          error: undefined,
        });
      } catch (error) {
        updateEntry({ error: error as RequestError });
      }
      if (!isCurrentLoad()) return;
      activeLoads.delete(url);

      const { data, etag, error } = getEntry();
      // Writing an unchanged reply only renews its recency, which first views do not compete on.
      const needsWrite = data !== previous.data || group !== 'firstView';
      if (needsWrite && data !== undefined && !error?.isRefusal) {
        void deviceCache.writeReply({ url, group, isUserData: userUrls.has(url) }, { data, etag });
      }
    }

    return {
      entries: {},
      loadResource: (endpoint, url, group) =>
        activeLoads.get(url)?.completion ?? get().reloadResource(endpoint, url, group),
      reloadResource(endpoint, url, group) {
        if (endpoint.access === 'user') userUrls.add(url);
        const id = Symbol(url);
        const completion = runLoad(id, endpoint, url, group);
        activeLoads.set(url, { id, completion });
        return completion;
      },
      clearUserData() {
        userUrls.forEach((url) => activeLoads.delete(url));
        const publicEntries = Object.entries(get().entries).filter(([url]) => !userUrls.has(url));
        set({ entries: Object.fromEntries(publicEntries) });
        return deviceCache.clearUserData();
      },
    };
  });
}
