import { accountEndpoints, type SignInIntent, type SignInMethod } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useResource } from '@/hooks/useResource';
import { useSession } from '@/hooks/useSession';
import { useRuntime } from '@/services/runtime';
import { AppleButton } from './AppleButton';
import { useBrowserAuthenticator } from './browserAuthenticator';
import { useActionRunner } from './useActionRunner';

interface ActionProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SignInButtons(): ReactElement {
  const { t } = useTranslation('accounts');
  const { extraSignInOptions } = useRuntime().services;
  const authenticator = useBrowserAuthenticator();
  const startSession = useSession((state) => state.startSession);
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

  function getBrowserActionProps(method: SignInMethod, intent: SignInIntent): ActionProps {
    return getActionProps(`${method} ${intent}`, () =>
      authenticator.authenticateUser(method, intent),
    );
  }

  return (
    <Column gap="$sm">
      {isOffline && <Notice tone="amber" icon="offline" text={t('signIn.offline')} />}
      <Button
        icon="key"
        label={t('signIn.passkey')}
        {...getBrowserActionProps('passkey', 'sign_in')}
      />
      {methods?.includes('apple') && <AppleButton {...getBrowserActionProps('apple', 'sign_in')} />}
      {extraSignInOptions && (
        <Row gap="$sm" flexWrap="wrap">
          {extraSignInOptions.map(({ label, requestToken }) => (
            <Column key={label} flexGrow={1}>
              <Button
                variant="neutral"
                label={label}
                {...getActionProps(label, () => requestToken().then(startSession))}
              />
            </Column>
          ))}
        </Row>
      )}
      <Button
        variant="link"
        label={t('signIn.recover')}
        {...getBrowserActionProps('passkey', 'recover')}
      />
    </Column>
  );
}
