import { PRO_LISTS, type ProList } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/iconPaths';
import { ListRow } from '@/components/ListRow';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column } from '@/components/Stack';
import { useSession } from '@/hooks/useSession';
import { RankingsHeading } from './RankingsHeading';

const LIST_ICONS: Record<ProList, IconName> = {
  highest_pe_percentile: 'arrowUp',
  lowest_pe_percentile: 'arrowDown',
  most_health_checks: 'shield',
  foreign_net_buy_20d: 'globe',
};

export function LockedProLists({
  isConfirmingPurchase,
}: {
  isConfirmingPurchase: boolean;
}): ReactElement {
  const { t } = useTranslation('market');
  const scrollProps = useScrollProps(useSession((state) => state.refreshAccount));
  return (
    <ScrollView {...scrollProps}>
      <RankingsHeading />
      <Card
        testID="locked-pro-lists"
        tone="purple"
        title={t('pro.lockedTitle')}
        subtitle={t('pro.lockedDetail')}
      >
        <Column gap="$xs">
          {PRO_LISTS.map((list) => (
            <ListRow
              key={list}
              icon={LIST_ICONS[list]}
              tone="purple"
              title={t(`pro.names.${list}`)}
              detail={t(`pro.details.${list}`)}
              accessory={
                <View accessible role="img" aria-label={t('pro.locked')}>
                  <Icon name="lock" size={16} />
                </View>
              }
            />
          ))}
        </Column>
        <Button
          icon="crown"
          label={t(isConfirmingPurchase ? 'pro.confirming' : 'pro.upgrade')}
          isBusy={isConfirmingPurchase}
          onPress={() => router.navigate('/plans')}
        />
      </Card>
    </ScrollView>
  );
}
