import { TIER_FEATURES } from '@sanwen/core';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { TabScreen } from '@/components/screen/TabScreen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useIsSignedIn, useSession } from '@/hooks/useSession';

const LINK_GROUPS = [
  [
    { name: 'summary', icon: 'document', tone: 'accent' },
    { name: 'calendar', icon: 'calendar', tone: 'accent' },
    { name: 'calculator', icon: 'calculator', tone: 'amber' },
  ],
  [
    { name: 'plans', icon: 'crown', tone: 'purple' },
    { name: 'settings', icon: 'settings', tone: 'neutral' },
  ],
] as const;

const LEGAL_PAGES = ['disclaimer', 'terms', 'privacy'] as const;

function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const tier = useSession((state) => state.tier);
  const viewsLeft = useSession((state) => state.account?.viewsLeft ?? null);
  const refreshAccount = useSession((state) => state.refreshAccount);
  useFocusEffect(useCallback(() => void refreshAccount(), [refreshAccount]));

  if (!isSignedIn) {
    return (
      <Card
        tone="accent"
        icon="user"
        title={t('more.signedOut')}
        subtitle={t('more.signedOutDetail', { limit: TIER_FEATURES.free.dailyViewLimit })}
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  const viewsLeftText = viewsLeft === null ? undefined : t('viewsLeft', { count: viewsLeft });
  return (
    <Card
      tone={tier === 'free' ? 'accent' : 'purple'}
      icon={tier === 'free' ? 'user' : 'crown'}
      title={t('more.plan', { tier: t(`tiers.${tier}`) })}
      subtitle={TIER_FEATURES[tier].dailyViewLimit === null ? t('unlimitedViews') : viewsLeftText}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <TabScreen title={t('tabs.more')}>
      <AccountCard />
      {LINK_GROUPS.map((links) => (
        <Card key={links[0].name}>
          <Column marginVertical={-6}>
            {links.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`more.${name}`)}
                detail={t(`more.${name}Detail`)}
                onPress={() => router.navigate(`/${name}`)}
              />
            ))}
          </Column>
        </Card>
      ))}
      <Card>
        <Column marginVertical={-10}>
          {LEGAL_PAGES.map((page) => (
            <ListRow
              key={page}
              title={t(`more.${page}`)}
              accessory={<Icon name="external" size={18} />}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </Column>
      </Card>
      <Column alignItems="center" gap="$xs" paddingVertical="$md">
        <Logo size={28} />
        <Text variant="small" muted>
          {t('tagline')}
        </Text>
        <Text variant="caption" muted>
          {t('appName')} {Constants.expoConfig?.version}
        </Text>
      </Column>
    </TabScreen>
  );
}
