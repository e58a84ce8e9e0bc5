import { useLocalSearchParams } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Logo } from '@/components/Logo';
import { Column } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import { useErrorToast } from '@/hooks/useErrorToast';
import { goBack } from '@/utils/navigation';
import { type RedirectParams, useBrowserAuthenticator } from './browserAuthenticator';

/** The redirect's route. Android opens it as a deep link, possibly in a new process. */
export function AuthCallbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { code, state, error } = useLocalSearchParams<RedirectParams>();
  const authenticator = useBrowserAuthenticator();
  const showErrorToast = useErrorToast();
  const showFailure = useEffectEvent((failure: unknown) => showErrorToast(failure));

  useEffect(() => {
    // In a popup, the window that opened it handles the redirect.
    if (maybeCompleteAuthSession().type === 'success') return;
    let isMounted = true;
    void authenticator
      .handleRedirect({ code, state, error })
      .catch((failure: unknown) => showFailure(failure))
      .then(() => {
        if (isMounted) goBack();
      });
    return () => {
      isMounted = false;
    };
  }, [authenticator, code, state, error]);

  return (
    <Column role="main" flex={1} alignItems="center" justifyContent="center" gap="$xl">
      <Logo size={56} />
      <ActivityIndicator aria-label={t('loading')} color={COLORS.accent} />
    </Column>
  );
}
