import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useIsSignedIn } from '@/hooks/useSession';

interface WatchlistFilterToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function WatchlistFilterToggle({
  isOn,
  onChange,
}: WatchlistFilterToggleProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const isSignedIn = useIsSignedIn();

  function offerSignIn(): void {
    showToast({
      message: t('signInForWatchlist'),
      kind: 'warning',
      action: { label: t('common:actions.signIn'), onPress: () => router.navigate('/sign-in') },
    });
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t('watchlistOnly')}
      onPress={isSignedIn ? () => onChange(!isOn) : offerSignIn}
      layout={{ justifyContent: 'center' }}
    >
      <Chip
        size="large"
        icon={isOn ? 'check' : 'star'}
        tone={isOn ? 'amber' : 'neutral'}
        label={t('common:tabs.watchlist')}
      />
    </Touchable>
  );
}
