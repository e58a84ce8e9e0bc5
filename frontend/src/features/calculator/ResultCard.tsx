import type { DividendPosition, DividendProfile } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Tile, TileGrid } from '@/components/Tile';
import { useFormat } from '@/hooks/useFormat';
import { LotGrid } from './LotGrid';

/** Longer figures would not fit a 360-point screen at the largest size. */
const MAX_LARGE_LOTS = 9999;
const MAX_EXACT_CAPITAL = 99_999_999;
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
  const { formatDate, formatNumber, formatPercent, formatPrice, formatTwd } = useFormat();
  const { lots, shares, annualIncome, capital, yieldPct } = position;
  const missingPriceNote = t(hasStock ? 'result.noPrice' : 'result.needsStock');
  const priceNoteKey = profile?.market === 'emerging' ? 'result.atAveragePrice' : 'result.atClose';
  const hasExactCapital = capital !== null && capital <= MAX_EXACT_CAPITAL;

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
      <TileGrid>
        <Tile
          testID="result-capital"
          label={t('result.capital')}
          value={
            hasExactCapital ? t('amount', { amount: formatNumber(capital) }) : formatTwd(capital)
          }
          note={
            profile?.close
              ? t(priceNoteKey, { price: formatPrice(profile.close) })
              : missingPriceNote
          }
        />
        <Tile
          testID="result-yield"
          label={t('result.yield')}
          value={formatPercent(yieldPct)}
          note={yieldPct === null ? missingPriceNote : t('result.yieldNote')}
        />
      </TileGrid>
      {profile?.closeDate && profile.closeDate !== profile.asOf ? (
        <Notice
          tone="amber"
          icon="alert"
          text={t(profile.status === 'delisted' ? 'result.delisted' : 'result.oldPrice', {
            date: formatDate(profile.closeDate),
          })}
        />
      ) : null}
      <Text variant="small" muted>
        {t('result.annualIncome', { amount: formatNumber(annualIncome) })}
      </Text>
      {children}
    </Card>
  );
}
