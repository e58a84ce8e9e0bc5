import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/screen/StackScreen';
import { Column } from '@/components/Stack';
import { AccountGate } from '@/features/accounts/AccountGate';
import { PushSettings } from '@/features/push/PushSettings';
import { useIsSignedIn } from '@/hooks/useSession';
import { AccountCard } from './AccountCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayCard } from './DisplayCard';
import { SignOutSheet } from './SignOutSheet';

function AccountActionsCard(): ReactElement {
  const { t } = useTranslation('settings');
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
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(undefined)} />}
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
