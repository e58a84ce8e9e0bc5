import { accountEndpoints, type SignInIntent, type SignInMethod } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useResource } from '@/hooks/useResource';
import { useRuntime } from '@/services/runtime';
import { AppleButton } from './AppleButton';
import { useBrowserAuthenticator } from './browserAuthenticator';

interface ActionProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SignInButtons(): ReactElement {
  const { t } = useTranslation('accounts');
  const { services, session } = useRuntime();
  const authenticator = useBrowserAuthenticator();
  const isOffline = useIsOffline();
  const methods = useResource(accountEndpoints.listSignInMethods).data?.methods;
  const { pendingAction, runAction } = useActionRunner((message) =>
    showToast({ message, kind: 'warning' }),
  );

  function getActionProps(name: string, action: () => Promise<unknown>): ActionProps {
    return {
      isBusy: pendingAction === name,
      isDisabled: isOffline || pendingAction !== undefined,
      onPress: () => runAction(name, action),
    };
  }

  async function signIn(method: SignInMethod, intent: SignInIntent): Promise<void> {
    const isSignedIn = await authenticator.authenticateUser(method, intent);
    if (isSignedIn && method === 'passkey' && !session.getState().account?.email) {
      showToast({
        message: t('signIn.emailReminder'),
        action: { label: t('signIn.addEmail'), onPress: () => router.navigate('/contact-email') },
      });
    }
  }

  return (
    <Column gap="$sm">
      {isOffline && <Notice tone="amber" icon="offline" text={t('signIn.offline')} />}
      <Button
        icon="key"
        label={t('signIn.passkey')}
        {...getActionProps('passkey', () => signIn('passkey', 'sign_in'))}
      />
      {methods?.includes('apple') && (
        <AppleButton {...getActionProps('apple', () => signIn('apple', 'sign_in'))} />
      )}
      {services.extraSignInOptions && (
        <Row gap="$sm" flexWrap="wrap">
          {services.extraSignInOptions.map(({ label, requestToken }) => (
            <Column key={label} flexGrow={1}>
              <Button
                variant="neutral"
                label={label}
                {...getActionProps(label, () =>
                  requestToken().then(session.getState().startSession),
                )}
              />
            </Column>
          ))}
        </Row>
      )}
      <Button
        variant="link"
        label={t('signIn.recover')}
        {...getActionProps('recover', () => signIn('passkey', 'recover'))}
      />
    </Column>
  );
}
