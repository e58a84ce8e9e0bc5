import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { ConfirmationSheet } from '@/features/accounts/ConfirmationSheet';
import { useWatchlistStore } from '@/features/watchlist/useWatchlist';
import { useSession } from '@/hooks/useSession';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSession((state) => state.signOut);
  const hasPendingEdits = useStore(useWatchlistStore(), (state) => state.pendingEdits.length > 0);
  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      detail={t('signOut.detail')}
      confirmLabel={t('signOut.action')}
      onConfirm={() => signOut().then(() => showToast({ message: t('signOut.done') }))}
      onClose={onClose}
    >
      {hasPendingEdits && <Notice tone="amber" icon="alert" text={t('signOut.pendingEdits')} />}
    </ConfirmationSheet>
  );
}
