import { accountEndpoints } from '@sanwen/core';
import { useSession } from '@/hooks/useSession';
import { RequestError } from '@/services/requestError';
import { useRuntime } from '@/services/runtime';
import { useBrowserAuthenticator } from './browserAuthenticator';

/** A method resolves to false when the user cancels the sign-in that the server required. */
interface ContactEmailActions {
  sendCode(email: string): Promise<boolean>;
  confirmEmail(email: string, code: string): Promise<void>;
  removeEmail(): Promise<boolean>;
}

export function useContactEmail(): ContactEmailActions {
  const { api } = useRuntime();
  const authenticator = useBrowserAuthenticator();
  const signInMethod = useSession((state) => state.account?.signInMethods[0]);
  const refreshAccount = useSession((state) => state.refreshAccount);

  /** Sends the request, and again after reauthenticating if the session is not fresh. */
  async function sendWithFreshSignIn(sendRequest: () => Promise<unknown>): Promise<boolean> {
    try {
      await sendRequest();
    } catch (error) {
      const isStale = error instanceof RequestError && error.code === 'fresh_sign_in_required';
      if (!isStale || !signInMethod) throw error;
      if (!(await authenticator.authenticateUser(signInMethod, 'reauthenticate'))) return false;
      await sendRequest();
    }
    return true;
  }

  return {
    sendCode: (email) =>
      sendWithFreshSignIn(() =>
        api.call(accountEndpoints.sendContactEmailCode, { body: { email } }),
      ),
    confirmEmail: (email, code) =>
      api
        .call(accountEndpoints.confirmContactEmail, { body: { email, code } })
        .then(refreshAccount),
    removeEmail: () =>
      sendWithFreshSignIn(() => api.call(accountEndpoints.removeContactEmail).then(refreshAccount)),
  };
}
