import type { StockHeader } from '@sanwen/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVerdictTone, VERDICT_ICONS, type VerdictTopic } from '@/constants/verdicts';
import { Chip } from './Chip';

type VerdictFields = Pick<StockHeader, 'verdicts' | 'healthPassed' | 'healthCaveat'>;

export function getVerdictLabel(t: TFunction, stock: VerdictFields, topic: VerdictTopic): string {
  const verdict = stock.verdicts[topic];
  if (verdict) return t(`verdicts.${verdict}`);
  if (topic === 'health' && stock.healthCaveat)
    return t(`verdicts.${stock.healthCaveat}`, { passed: stock.healthPassed });
  return t('notApplicable');
}

interface VerdictChipProps {
  stock: VerdictFields;
  topic: VerdictTopic;
  /** A small chip stands without its question, so it carries the topic's icon. */
  size?: 'small' | 'large';
  testID?: string;
}

export function VerdictChip({
  stock,
  topic,
  size = 'small',
  testID,
}: VerdictChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      testID={testID}
      label={getVerdictLabel(t, stock, topic)}
      tone={getVerdictTone(stock.verdicts[topic])}
      icon={size === 'small' ? VERDICT_ICONS[topic] : undefined}
      size={size}
    />
  );
}
