import type { Account } from '@sanwen/core';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SkeletonCard } from '@/components/Skeleton';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsSignedIn, useSession } from '@/hooks/useSession';

/** A successful request unmounts it, so a finished request means a failure. */
function AccountLoader(): ReactElement {
  const { t } = useTranslation();
  const refreshAccount = useSession((state) => state.refreshAccount);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (isLoading) void refreshAccount().then(() => setIsLoading(false));
  }, [isLoading, refreshAccount]);

  if (isLoading) return <SkeletonCard />;
  return (
    <Card tone="amber" icon="alert" title={t('states.failed')}>
      <Button variant="secondary" label={t('actions.retry')} onPress={() => setIsLoading(true)} />
    </Card>
  );
}

interface AccountGateProps {
  children(account: Account): ReactElement;
}

/** Renders `children` once the account is loaded, and otherwise its signed-out or loading state. */
export function AccountGate({ children }: AccountGateProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common', 'errors']);
  const account = useSession((state) => state.account);
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();

  if (account) return children(account);
  if (!isSignedIn) {
    return (
      <Card tone="accent" icon="user" title={t('signedOut.title')} subtitle={t('signedOut.detail')}>
        <Button label={t('common:actions.signIn')} onPress={() => router.navigate('/sign-in')} />
      </Card>
    );
  }
  if (isOffline) return <Notice tone="amber" icon="offline" text={t('errors:offline')} />;
  return <AccountLoader />;
}
