import { createContext, use } from 'react';
import { type ApiClient, createApiClient } from './apiClient';
import { type ConnectionStore, createConnectionStore } from './connectionStore';
import { createDeviceCache, type DeviceCache } from './deviceCache';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createResourceStore, type ResourceStore } from './resourceStore';
import type { Services } from './services';
import { createSessionStore, type SessionStore } from './sessionStore';

/** The app's long-lived state, built once from the services. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  connection: ConnectionStore;
  deviceCache: DeviceCache;
  preferences: PreferencesStore;
  resources: ResourceStore;
  session: SessionStore;
}

export function createRuntime(services: Services): Runtime {
  const connection = createConnectionStore();
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    connection,
    getToken: () => session.getState().token,
    onUnauthorized: () => void session.getState().clearSession(),
  });
  const deviceCache = createDeviceCache();
  const resources = createResourceStore(api, deviceCache);
  const session: SessionStore = createSessionStore({
    api,
    tokenStore: services.tokenStore,
    resources,
    deviceCache,
  });
  const preferences = createPreferencesStore(deviceCache);
  return { services, api, connection, deviceCache, preferences, resources, session };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

/** Returns a hook that gives every caller the same `createInstance(runtime)`. */
export function createRuntimeHook<Instance>(
  createInstance: (runtime: Runtime) => Instance,
): () => Instance {
  const instances = new WeakMap<Runtime, Instance>();
  function getInstance(runtime: Runtime): Instance {
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  }
  return function useInstance() {
    return getInstance(useRuntime());
  };
}
