import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/screen/StackScreen';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { AccountGate } from '@/features/accounts/AccountGate';
import { ConfirmationSheet } from '@/features/accounts/ConfirmationSheet';
import { PushSettings } from '@/features/push/PushSettings';
import { useIsSignedIn, useSession } from '@/hooks/useSession';
import { AccountCard } from './AccountCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayCard } from './DisplayCard';

function AccountActionsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSession((state) => state.signOut);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion'>();
  return (
    <Card>
      <Column marginVertical={-6}>
        <ListRow
          icon="signOut"
          tone="neutral"
          title={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          tone="amber"
          title={t('deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </Column>
      {openSheet === 'signOut' && (
        <ConfirmationSheet
          title={t('signOut.title')}
          detail={t('signOut.detail')}
          confirmLabel={t('signOut.action')}
          onConfirm={() => signOut().then(() => showToast({ message: t('signOut.done') }))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(undefined)} />}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const isSignedIn = useIsSignedIn();
  return (
    <StackScreen title={t('common:more.settings')}>
      <AccountGate>{(account) => <AccountCard account={account} />}</AccountGate>
      {isSignedIn && <PushSettings />}
      <DisplayCard />
      <Card>
        <Column marginVertical={-6}>
          <ListRow
            icon="document"
            title={t('methodology.title')}
            detail={t('methodology.subtitle')}
            onPress={() => router.navigate('/methodology')}
          />
        </Column>
      </Card>
      {isSignedIn && <AccountActionsCard />}
    </StackScreen>
  );
}
