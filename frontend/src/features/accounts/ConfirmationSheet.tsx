import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useActionRunner } from '@/hooks/useActionRunner';

interface ConfirmationSheetProps {
  title: string;
  detail: string;
  confirmLabel: string;
  /** If it rejects, the sheet shows the error and stays open. */
  onConfirm(): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** Requests confirmation of a destructive action. */
export function ConfirmationSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const { pendingAction, runAction } = useActionRunner(setError);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="$softText">{detail}</Text>
      {children}
      {error !== undefined && <ErrorText message={error} />}
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={pendingAction === 'confirm'}
        onPress={() => runAction('confirm', onConfirm)}
      />
      <Button variant="neutral" label={t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
