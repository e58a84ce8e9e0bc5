import { type Account, emailAddressSchema } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useContactEmail } from './useContactEmail';

interface EmailAddressFormProps {
  account: Account;
  initialText: string;
  onCodeSent(email: string): void;
}

export function EmailAddressForm({
  account,
  initialText,
  onCodeSent,
}: EmailAddressFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { sendCode } = useContactEmail();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const { pendingAction, runAction } = useActionRunner(setError);
  const mode = account.email ? 'change' : 'add';

  function submitAddress(): void {
    const email = emailAddressSchema.safeParse(text).data;
    if (!email) return setError(t('email.invalid'));
    if (email === account.email) return setError(t('email.unchanged'));
    setError(undefined);
    runAction('send', async () => {
      if (await sendCode(email)) onCodeSent(email);
    });
  }

  return (
    <Card tone="accent" title={t(`email.${mode}.title`)} subtitle={t(`email.${mode}.detail`)}>
      <TextField
        label={t('email.label')}
        placeholder="name@example.com"
        hint={t('email.hint')}
        error={error}
        value={text}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitAddress}
      />
      <Button
        label={t('email.sendCode')}
        isBusy={pendingAction === 'send'}
        onPress={submitAddress}
      />
    </Card>
  );
}
