import { type DailySummary, INVESTORS } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignedText } from '@/components/SignedText';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { STREAK_SIDES } from '../shared/FilterControls';

export function NewStreaksCard({ summary }: { summary: DailySummary }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const openList = (investor?: string): void =>
    router.navigate({ pathname: '/streaks', params: { date: summary.asOf, investor } });
  return (
    <Card
      tone="accent"
      icon="streak"
      title={t('streaks.count', { count: summary.newStreakCount })}
      subtitle={t('streaks.detail')}
      onPress={openList}
    >
      <Row flexWrap="wrap" gap="$sm">
        {INVESTORS.map((investor) => (
          <Touchable
            key={investor}
            onPress={() => openList(investor)}
            layout={{
              flexGrow: 1,
              minWidth: '30%',
              padding: '$sm',
              borderRadius: '$tile',
              backgroundColor: '$inset',
            }}
          >
            <Text variant="label">{t(`common:investors.${investor}`)}</Text>
            {STREAK_SIDES.map((side) => (
              <Row key={side} justifyContent="space-between" gap="$xs">
                <Text variant="small" muted>
                  {t(`sides.${side}`)}
                </Text>
                <SignedText variant="strong" value={side === 'buying' ? 1 : -1}>
                  {summary.newStreakCounts[investor][side]}
                </SignedText>
              </Row>
            ))}
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}
