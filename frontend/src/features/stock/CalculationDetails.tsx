import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Expandable } from '@/components/Expandable';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

const TOPICS = ['inputs', 'rule', 'period', 'source'] as const;

/** The collapsed panel at the foot of a section that shows how its figures were computed. */
export function CalculationDetails(texts: Record<(typeof TOPICS)[number], string>): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <Expandable title={t('calculation.title')}>
      {TOPICS.map((topic) => (
        <Column key={topic} gap="$xxs">
          <Text variant="label">{t(`calculation.${topic}`)}</Text>
          <Text variant="note" color="$softText">
            {texts[topic]}
          </Text>
        </Column>
      ))}
    </Expandable>
  );
}
