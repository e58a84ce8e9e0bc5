import type { IndustryStocksReply } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';

export function IndustryOverviewCard({
  industry,
}: {
  industry: IndustryStocksReply;
}): ReactElement {
  const { t } = useTranslation('market');
  const { formatPercent, formatTwd } = useFormat();
  const { netFlow, changePct, capShare } = industry;
  const figures = [
    { name: 'netFlow', text: formatTwd(netFlow, { signed: true }), direction: netFlow },
    { name: 'change', text: formatPercent(changePct, { signed: true }), direction: changePct },
    { name: 'capShare', text: formatPercent(capShare), direction: null },
  ] as const;
  return (
    <Card tone={getDirectionTone(netFlow)}>
      <Row justifyContent="space-between" flexWrap="wrap" gap="$sm">
        {figures.map(({ name, text, direction }) => (
          <Column key={name}>
            <Text variant="label">{t(`industry.${name}`)}</Text>
            <SignedText testID={`industry-${name}`} variant="figure" value={direction}>
              {text}
            </SignedText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
