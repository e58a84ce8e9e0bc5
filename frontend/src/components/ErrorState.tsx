import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePendingAction } from '@/hooks/usePendingAction';
import type { RequestError } from '@/services/requestError';
import { EmptyState } from './EmptyState';

const APPEARANCES = {
  offline: { icon: 'offline', tone: 'amber', titleKey: 'states.offline' },
  no_edition: { icon: 'clock', tone: 'accent', titleKey: 'states.noEdition' },
  other: { icon: 'alert', tone: 'amber', titleKey: 'states.failed' },
} as const;

interface ErrorStateProps {
  error: RequestError;
  /** Replaces the title that `error` would get. */
  title?: string;
  onRetry(): Promise<void>;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isBusy, startRetry] = usePendingAction(onRetry);
  const { icon, tone, titleKey } =
    APPEARANCES[error.code === 'offline' || error.code === 'no_edition' ? error.code : 'other'];
  return (
    <EmptyState
      testID="error-state"
      icon={icon}
      tone={tone}
      title={title ?? t(titleKey)}
      detail={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: startRetry, isBusy }}
    />
  );
}
