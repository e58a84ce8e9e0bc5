import { type Tier, TIER_FEATURES, type TierFeatures, TIERS } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS, SPACE } from '@/constants/tokens';
import type { HexColor } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { TIER_TONES } from './tierTones';

const TIER_COLUMN_WIDTH = 50;

/** A number is a daily limit and null is unlimited. */
type FeatureValue = boolean | number | null;

const FEATURE_ROWS = [
  { key: 'dailyViews', getValue: (features) => features.dailyViewLimit },
  { key: 'verdicts', getValue: () => true },
  { key: 'tools', getValue: () => true },
  { key: 'paidSections', getValue: (features) => features.hasPaidSections },
  { key: 'proLists', getValue: (features) => features.hasProLists },
] as const satisfies { key: string; getValue(features: TierFeatures): FeatureValue }[];

function TierCell({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column width={TIER_COLUMN_WIDTH} alignItems="center">
      {children}
    </Column>
  );
}

function FeatureMark({ value, color }: { value: FeatureValue; color: HexColor }): ReactElement {
  if (value === true) return <Icon name="check" size={18} color={color} />;
  if (value === false) return <Icon name="minus" size={14} color={COLORS.dim} />;
  return (
    <Text variant={value === null ? 'verdict' : 'value'} color={color}>
      {value ?? '∞'}
    </Text>
  );
}

export function PlanComparison({ currentTier }: { currentTier: Tier }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const tones = useTones();

  function describeValue(tier: Tier, value: FeatureValue): string {
    const plan = t(`common:tiers.${tier}`);
    if (typeof value === 'boolean')
      return t(value ? 'comparison.included' : 'comparison.excluded', { plan });
    return value === null ? t('comparison.unlimited', { plan }) : `${plan} ${value}`;
  }

  return (
    <Card testID="plan-comparison">
      <Column position="relative" marginRight={-SPACE.sm} marginVertical={-SPACE.sm}>
        <Column
          position="absolute"
          top={0}
          bottom={0}
          right={(TIERS.length - 1 - TIERS.indexOf(currentTier)) * TIER_COLUMN_WIDTH}
          width={TIER_COLUMN_WIDTH}
          borderRadius="$tile"
          backgroundColor={tones[TIER_TONES[currentTier]].tint}
        />
        <Row position="relative" paddingVertical="$sm">
          <Text role="heading" aria-level={2} variant="cardTitle" flex={1}>
            {t('comparison.title')}
          </Text>
          {TIERS.map((tier) => (
            <TierCell key={tier}>
              <Text variant="control" color={tones[TIER_TONES[tier]].color}>
                {t(`common:tiers.${tier}`)}
              </Text>
            </TierCell>
          ))}
        </Row>
        {FEATURE_ROWS.map(({ key, getValue }) => (
          <Row
            key={key}
            position="relative"
            paddingVertical={10}
            borderTopWidth={1}
            borderColor="$gridline"
          >
            <Column flex={1} paddingRight="$sm">
              <Text variant="control">{t(`features.${key}.title`)}</Text>
              <Text variant="caption" muted>
                {t(`features.${key}.detail`)}
              </Text>
            </Column>
            <Row
              accessible
              role="img"
              aria-label={TIERS.map((tier) =>
                describeValue(tier, getValue(TIER_FEATURES[tier])),
              ).join(', ')}
            >
              {TIERS.map((tier) => (
                <TierCell key={tier}>
                  <FeatureMark
                    value={getValue(TIER_FEATURES[tier])}
                    color={tones[TIER_TONES[tier]].color}
                  />
                </TierCell>
              ))}
            </Row>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
