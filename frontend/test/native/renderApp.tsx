import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { createRuntime, RuntimeContext } from '@/services/runtime';
import type { Services } from '@/services/services';
import { serializeStoredValue } from '@/services/storage';
import { createMemoryTokenStore } from '../support/memoryTokenStore';

/**
 * Renders the whole app at `initialUrl`, past the first-launch disclaimer. It avoids `renderRouter`,
 * whose fake timers would keep real requests from completing.
 */
export async function renderApp(
  initialUrl: string,
  services: Partial<Services> & Pick<Services, 'apiBaseUrl'>,
) {
  await AsyncStorage.clear();
  await AsyncStorage.setItem('preferences', serializeStoredValue({ hasAcceptedDisclaimer: true }));
  const runtime = createRuntime({ tokenStore: createMemoryTokenStore(), ...services } as Services);
  render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={getMockContext('./frontend/src/app')} location={initialUrl} />
    </RuntimeContext>,
  );
}
