import { expect, type Page } from '@playwright/test';

const AUTHENTICATOR_OPTIONS = {
  protocol: 'ctap2',
  transport: 'internal',
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
} as const;

interface StoredPasskey {
  credentialId: string;
  isResidentCredential: boolean;
  privateKey: string;
  signCount: number;
  userHandle?: string;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses an app button that opens the system browser, and returns the browser's page. */
export async function openSystemBrowser(appPage: Page, buttonName: string) {
  const [browserPage] = await Promise.all([
    appPage.waitForEvent('popup'),
    getButton(appPage, buttonName).click(),
  ]);
  await browserPage.waitForLoadState();
  return browserPage;
}

export async function expectSignedInOnHome(appPage: Page) {
  // The redirect loads the whole app in the popup first.
  await expect(appPage).toHaveURL('/', { timeout: 60_000 });
  expect(await appPage.evaluate(() => localStorage.getItem('keychain'))).not.toBeNull();
}

/** A virtual authenticator lasts for one page, so this carries its passkeys from page to page. */
export function createPasskeyDevice(appPage: Page) {
  const passkeysByUserHandle = new Map<string | undefined, StoredPasskey>();

  function savePasskey({ credential }: { credential: StoredPasskey }) {
    passkeysByUserHandle.set(credential.userHandle, credential);
  }

  async function openSignInPage(buttonName = 'Continue with a passkey') {
    const signInPage = await openSystemBrowser(appPage, buttonName);
    const devTools = await appPage.context().newCDPSession(signInPage);
    await devTools.send('WebAuthn.enable');
    const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
      options: AUTHENTICATOR_OPTIONS,
    });
    for (const credential of passkeysByUserHandle.values()) {
      await devTools.send('WebAuthn.addCredential', { authenticatorId, credential });
    }
    devTools.on('WebAuthn.credentialAdded', savePasskey);
    devTools.on('WebAuthn.credentialAsserted', savePasskey);
    return signInPage;
  }

  return {
    openSignInPage,
    countPasskeys: () => passkeysByUserHandle.size,

    async signUp() {
      await appPage.goto('/sign-in');
      await getButton(await openSignInPage(), 'Create a free account').click();
      await expectSignedInOnHome(appPage);
    },
  };
}
