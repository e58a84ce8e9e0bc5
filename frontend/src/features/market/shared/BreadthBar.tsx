import type { MarketBreadth } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';

const SEGMENTS = [
  { field: 'advancers', tone: 'rise', alignment: 'flex-start' },
  { field: 'unchanged', tone: 'neutral', alignment: 'center' },
  { field: 'decliners', tone: 'fall', alignment: 'flex-end' },
] as const;

export function BreadthBar({ breadth }: { breadth: MarketBreadth }): ReactElement {
  const { t } = useTranslation('market');
  const { formatNumber } = useFormat();
  const tones = useTones();
  return (
    <Column gap={6}>
      <Row aria-hidden gap="$xxs" borderRadius="$pill" overflow="hidden">
        {SEGMENTS.filter(({ field }) => breadth[field] > 0).map(({ field, tone }) => (
          <Column
            key={field}
            height={12}
            backgroundColor={tone === 'neutral' ? '$dim' : tones[tone].color}
            style={{ flexGrow: breadth[field] }}
          />
        ))}
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap">
        {SEGMENTS.map(({ field, tone, alignment }) => (
          <Column key={field} alignItems={alignment}>
            <Text testID={`breadth-${field}`} variant="value" tabular color={tones[tone].color}>
              {formatNumber(breadth[field])}
            </Text>
            <Text variant="caption" muted>
              {t(`breadth.${field}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
