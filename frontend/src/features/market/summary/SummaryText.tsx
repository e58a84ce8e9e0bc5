import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { buildSummaryParagraph, type SummaryFigures } from './summaryParagraph';

const LINE_HEIGHT = 23;

/** A number with its currency and unit. The capture group keeps matches at `split`'s odd indexes. */
const FIGURE_PATTERN = /((?:NT\$)?\d+(?:[,.]\d+)*[%KMBT萬億兆]?)/;

export function SummaryText({ figures }: { figures: SummaryFigures }): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const getIndustryName = useIndustryName();
  const parts = buildSummaryParagraph(figures, { t, format, getIndustryName }).split(
    FIGURE_PATTERN,
  );
  return (
    <Text testID="summary-paragraph" color="$softText" lineHeight={LINE_HEIGHT}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} fontWeight="800" lineHeight={LINE_HEIGHT}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
