import { TamaguiProvider } from '@tamagui/core';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Stack';
import { tamaguiConfig } from '@/constants/tamaguiConfig';

/** Replaces the root layout, and therefore its providers, after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <Column flex={1} justifyContent="center" padding="$lg" backgroundColor="$page">
        <EmptyState
          testID="crash-screen"
          icon="alert"
          tone="amber"
          title={t('errors:unknown')}
          action={{ label: t('actions.retry'), onPress: retry }}
        />
      </Column>
    </TamaguiProvider>
  );
}
