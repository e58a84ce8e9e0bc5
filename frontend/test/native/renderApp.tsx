import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import { createRuntime, RuntimeContext } from '@/services/runtime';
import type { Services } from '@/services/services';
import { serializeStoredValue } from '@/services/storage';
import { createMemoryTokenStore } from '../support/memoryTokenStore';

/** Renders the whole app at `initialUrl`, past the first-launch disclaimer. */
export async function renderApp(
  initialUrl: string,
  services: Partial<Services> & Pick<Services, 'apiBaseUrl'>,
) {
  await AsyncStorage.clear();
  await AsyncStorage.setItem('preferences', serializeStoredValue({ hasAcceptedDisclaimer: true }));
  const runtime = createRuntime({ tokenStore: createMemoryTokenStore(), ...services } as Services);
  renderRouter('./frontend/src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  // renderRouter installs fake timers, under which no request would complete.
  jest.useRealTimers();
}
