import type { Account } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/screen/StackScreen';
import { showToast } from '@/components/Toast';
import { AccountGate } from './AccountGate';
import { ConfirmationSheet } from './ConfirmationSheet';
import { EmailAddressForm } from './EmailAddressForm';
import { EmailCodeForm } from './EmailCodeForm';
import { useContactEmail } from './useContactEmail';

function RemoveEmailButton(): ReactElement {
  const { t } = useTranslation('accounts');
  const { removeEmail } = useContactEmail();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="neutral"
        icon="trash"
        label={t('email.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('email.remove.title')}
          detail={t('email.remove.detail')}
          confirmLabel={t('email.remove.confirm')}
          onConfirm={async () => {
            if (await removeEmail()) showToast({ message: t('email.remove.done') });
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ContactEmailSteps({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('accounts');
  const [newEmail, setNewEmail] = useState(account.email ? '' : (account.appleEmail ?? ''));
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent)
    return <EmailCodeForm email={newEmail} onEditAddress={() => setIsCodeSent(false)} />;
  return (
    <>
      {account.email !== null && (
        <Card>
          <ListRow icon="check" title={account.email} detail={t('email.confirmed')} />
        </Card>
      )}
      <EmailAddressForm
        account={account}
        initialText={newEmail}
        onCodeSent={(email) => {
          setNewEmail(email);
          setIsCodeSent(true);
        }}
      />
      {account.email !== null && <RemoveEmailButton />}
    </>
  );
}

export function ContactEmailScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <StackScreen title={t('email.title')}>
      <AccountGate>{(account) => <ContactEmailSteps account={account} />}</AccountGate>
    </StackScreen>
  );
}
