import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, emailCodeSchema } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useActionRunner } from '@/hooks/useActionRunner';
import { goBack } from '@/utils/navigation';
import { useContactEmail } from './useContactEmail';

interface EmailCodeFormProps {
  email: string;
  onEditAddress(): void;
}

export function EmailCodeForm({ email, onEditAddress }: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { confirmEmail, sendCode } = useContactEmail();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { pendingAction, runAction } = useActionRunner(setError);

  function submitCode(): void {
    const code = emailCodeSchema.safeParse(text).data;
    if (!code) return setError(t('code.invalid', { length: EMAIL_CODE_LENGTH }));
    setError(undefined);
    runAction('confirm', async () => {
      await confirmEmail(email, code);
      showToast({ message: t('code.confirmed') });
      goBack();
    });
  }

  async function resendCode(): Promise<void> {
    if (!(await sendCode(email))) return;
    setText('');
    setError(undefined);
    showToast({ message: t('code.resent') });
  }

  return (
    <Card tone="accent" title={t('code.title')} subtitle={t('code.detail', { email })}>
      <TextField
        label={t('code.label', { length: EMAIL_CODE_LENGTH })}
        hint={t('code.hint', { minutes: EMAIL_CODE_LIFETIME_MINUTES })}
        error={error}
        value={text}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitCode}
      />
      <Button label={t('code.confirm')} isBusy={pendingAction === 'confirm'} onPress={submitCode} />
      <Row justifyContent="space-around" flexWrap="wrap" marginVertical={-6}>
        <Button
          variant="link"
          label={t('code.resend')}
          isBusy={pendingAction === 'resend'}
          onPress={() => runAction('resend', resendCode)}
        />
        <Button variant="link" label={t('code.editAddress')} onPress={onEditAddress} />
      </Row>
    </Card>
  );
}
