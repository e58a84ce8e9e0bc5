import { accountEndpoints } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { ConfirmationSheet } from '@/features/accounts/ConfirmationSheet';
import { useSession } from '@/hooks/useSession';
import { useRuntime } from '@/services/runtime';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const { api } = useRuntime();
  const tier = useSession((state) => state.tier);
  const clearSession = useSession((state) => state.clearSession);

  async function deleteAccount(): Promise<void> {
    await api.call(accountEndpoints.deleteAccount);
    await clearSession();
    showToast({ message: t('deletion.done') });
  }

  function openPlans(): void {
    onClose();
    router.navigate('/plans');
  }

  return (
    <ConfirmationSheet
      title={t('deletion.title')}
      detail={t('deletion.detail')}
      confirmLabel={t('deletion.confirm')}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Notice
        tone="purple"
        icon="alert"
        title={t('deletion.subscriptionTitle')}
        text={t('deletion.subscriptionDetail')}
      />
      {tier !== 'free' && (
        <Button variant="secondary" label={t('deletion.reviewPlan')} onPress={openPlans} />
      )}
    </ConfirmationSheet>
  );
}
