import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { buildSummaryParagraph, type SummaryFigures } from './summaryParagraph';

export function SummaryText({ figures }: { figures: SummaryFigures }): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const getIndustryName = useIndustryName();
  return (
    <Text testID="summary-paragraph" color="$softText" lineHeight={23}>
      {buildSummaryParagraph(figures, { t, format, getIndustryName })}
    </Text>
  );
}
