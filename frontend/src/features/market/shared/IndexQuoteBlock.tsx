import type { IndexQuote } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';

export function IndexQuoteBlock({ quote }: { quote: IndexQuote | null }): ReactElement {
  const { t } = useTranslation('market');
  const { formatNumber, formatPercent, formatTwd } = useFormat();
  const tones = useTones();
  if (!quote) return <Notice title={t('index.name')} text={t('index.missing')} />;
  const { close, change, changePct, turnover } = quote;
  return (
    <Column gap="$xxs">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        <Text role="heading" aria-level={2} variant="control" color="$softText">
          {t('index.name')}
        </Text>
        {turnover !== null && (
          <Text variant="small" muted>
            {t('index.turnover', { amount: formatTwd(turnover) })}
          </Text>
        )}
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        <Text testID="index-close" variant="hero">
          {formatNumber(close, { digits: 2 })}
        </Text>
        {change !== null && (
          <Column
            testID="index-change"
            alignItems="flex-end"
            paddingHorizontal="$sm"
            paddingVertical="$xxs"
            borderRadius="$tile"
            backgroundColor={tones[getDirectionTone(change)].tint}
          >
            <SignedText variant="value" value={change}>
              {formatPercent(changePct, { signed: true })}
            </SignedText>
            <SignedText variant="small" fontWeight="700" value={change}>
              {formatNumber(change, { digits: 2, signed: true })}
            </SignedText>
          </Column>
        )}
      </Row>
    </Column>
  );
}
