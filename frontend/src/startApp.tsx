import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createRuntime, RuntimeContext } from '@/services/runtime';
import type { Services } from '@/services/services';

const routes = require.context('./app');

export function startApp(services: Services): void {
  const runtime = createRuntime(services);
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  ));
}
