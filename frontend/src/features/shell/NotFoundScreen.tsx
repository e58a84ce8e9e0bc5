import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/screen/StackScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('appName')}>
      <EmptyState
        icon="search"
        title={t('states.notFound')}
        detail={t('states.notFoundDetail')}
        action={{ label: t('actions.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
