import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '@/services/services';

const service = 'tw.sanwen.app.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
