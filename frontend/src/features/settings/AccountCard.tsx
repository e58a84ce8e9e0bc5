import { type Account, getTaipeiDate } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';

export function AccountCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const { formatDate } = useFormat();
  const tier = useSession((state) => state.tier);

  function formatTimestamp(timestamp: string): string {
    return formatDate(getTaipeiDate(new Date(timestamp)));
  }

  const planDetail =
    tier !== 'free' && account.expiresAt
      ? t('account.paidUntil', { date: formatTimestamp(account.expiresAt) })
      : t('account.comparePlans');
  return (
    <Card
      tone="accent"
      title={t('account.title')}
      subtitle={t('account.since', { date: formatTimestamp(account.createdAt) })}
    >
      <Column marginVertical={-6}>
        {account.signInMethods.includes('passkey') && (
          <ListRow icon="key" title={t('account.passkey')} detail={t('account.passkeyDetail')} />
        )}
        {account.signInMethods.includes('apple') && (
          <ListRow
            icon="user"
            title={t('account.apple')}
            detail={account.appleEmail ?? undefined}
          />
        )}
        <ListRow
          icon="mail"
          tone={account.email ? 'accent' : 'amber'}
          title={t('accounts:email.title')}
          detail={account.email ?? t('account.noEmail')}
          onPress={() => router.navigate('/contact-email')}
        />
        <ListRow
          icon="crown"
          tone="purple"
          title={t('common:more.plan', { tier: t(`common:tiers.${tier}`) })}
          detail={planDetail}
          onPress={() => router.navigate('/plans')}
        />
      </Column>
    </Card>
  );
}
