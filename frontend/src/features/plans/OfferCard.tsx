import { type PaidTier, TIER_FEATURES } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTones } from '@/hooks/useTones';
import { MISSING_VALUE } from '@/utils/numberFormat';
import { TIER_TONES } from './tierTones';

interface OfferCardProps {
  tier: PaidTier;
  displayPrice: string | undefined;
  /** The button or status at the bottom. */
  children: ReactNode;
}

export function OfferCard({ tier, displayPrice, children }: OfferCardProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { color, tint } = useTones()[TIER_TONES[tier]];
  return (
    <Column
      testID={`offer-${tier}`}
      flex={1}
      flexBasis={0}
      backgroundColor="$card"
      borderColor={color}
      borderWidth={1}
      borderRadius="$panel"
      overflow="hidden"
    >
      <Row gap="$sm" paddingHorizontal="$md" paddingVertical="$sm" backgroundColor={tint}>
        <Icon name={tier === 'pro' ? 'crown' : 'sparkle'} size={16} color={color} />
        <Text role="heading" aria-level={3} variant="value" color={color}>
          {t(`common:tiers.${tier}`)}
        </Text>
      </Row>
      <Column flexGrow={1} gap="$sm" padding="$md">
        <Column>
          <Text variant="verdict" numberOfLines={1} adjustsFontSizeToFit>
            {displayPrice ?? MISSING_VALUE}
          </Text>
          <Text variant="small" muted>
            {t('perMonth')}
          </Text>
        </Column>
        <Text flexGrow={1} variant="small" color="$softText">
          {t(`taglines.${tier}`, { limit: TIER_FEATURES[tier].dailyViewLimit })}
        </Text>
        {children}
      </Column>
    </Column>
  );
}
