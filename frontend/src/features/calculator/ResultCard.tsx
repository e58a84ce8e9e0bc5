import type { DividendPosition, DividendProfile } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column, Inset, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/utils/numberFormat';
import { FigureRow } from './FigureRow';
import { LotGrid } from './LotGrid';

/** Longer figures would not fit a 360-point screen at the largest size. */
const MAX_LARGE_LOTS = 9999;
const LARGE_FIGURE_STYLE = { fontSize: 52, lineHeight: 58, letterSpacing: -1.5 } as const;

interface ResultCardProps {
  position: DividendPosition;
  hasStock: boolean;
  profile: DividendProfile | undefined;
  /** The actions at the bottom. */
  children: ReactNode;
}

export function ResultCard({
  position,
  hasStock,
  profile,
  children,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { formatDate, formatNumber, formatPercent, formatPrice } = useFormat();
  const { lots, shares, annualIncome, capital, yieldPct } = position;
  const missingPriceNote = t(hasStock ? 'result.noPrice' : 'result.needsStock');
  const priceNoteKey = profile?.market === 'emerging' ? 'result.atAveragePrice' : 'result.atClose';

  return (
    <Card tone="accent" testID="calculator-result">
      <Row justifyContent="space-between" flexWrap="wrap" gap="$sm">
        <Column aria-live="polite" flexShrink={1}>
          <Text variant="label">{t('result.title')}</Text>
          <Text
            testID="result-lots"
            variant="hero"
            color="$accent"
            {...(lots <= MAX_LARGE_LOTS && LARGE_FIGURE_STYLE)}
          >
            {formatNumber(lots)}
            <Text variant="figure" letterSpacing={0}>{` ${t('lotUnit', { count: lots })}`}</Text>
          </Text>
          <Text testID="result-shares" variant="strong" color="$softText">
            {t('result.shares', { count: shares, shares: formatNumber(shares) })}
          </Text>
        </Column>
        <LotGrid lots={lots} />
      </Row>
      <Inset gap="$md">
        <FigureRow
          testID="result-capital"
          label={t('result.capital')}
          note={
            profile?.close
              ? t(priceNoteKey, { price: formatPrice(profile.close) })
              : missingPriceNote
          }
          value={capital === null ? MISSING_VALUE : t('amount', { amount: formatNumber(capital) })}
        />
        <FigureRow
          testID="result-yield"
          label={t('result.yield')}
          note={yieldPct === null ? missingPriceNote : t('result.yieldNote')}
          value={formatPercent(yieldPct)}
        />
        <FigureRow
          label={t('result.annualIncome')}
          note={t('result.annualIncomeNote')}
          value={t('amount', { amount: formatNumber(annualIncome) })}
        />
      </Inset>
      {profile?.closeDate && profile.closeDate !== profile.asOf ? (
        <Notice
          tone="amber"
          icon="alert"
          text={t(profile.status === 'delisted' ? 'result.delisted' : 'result.oldPrice', {
            date: formatDate(profile.closeDate),
          })}
        />
      ) : null}
      {children}
    </Card>
  );
}
