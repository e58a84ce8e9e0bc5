import type { StockHeader } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

/** Explains a price that is missing or older than the edition. */
function StatusNotice({ stock }: { stock: StockHeader }): ReactElement | null {
  const { t } = useTranslation(['stock', 'common']);
  const { formatDate } = useFormat();
  const text = stock.closeDate
    ? t('quote.lastTraded', { date: formatDate(stock.closeDate) })
    : t('absence.no_prices');
  if (stock.status === 'delisted')
    return <Notice tone="amber" title={t(`common:delisted.${stock.market}`)} text={text} />;
  if (stock.status === 'suspended')
    return <Notice tone="amber" title={t('quote.suspended')} text={text} />;
  return stock.closeDate === stock.asOf ? null : <Notice icon="clock" text={text} />;
}

interface QuoteProps {
  stock: StockHeader;
  marketCap?: number | null;
  viewsLeft?: number;
}

export function Quote({ stock, marketCap, viewsLeft }: QuoteProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatDate, formatPercent, formatPrice, formatTwd } = useFormat();
  return (
    <>
      <Row justifyContent="space-between" alignItems="flex-end" flexWrap="wrap" gap="$sm">
        <Column>
          <Text variant="label">
            {t(stock.market === 'emerging' ? 'quote.averagePrice' : 'quote.close')}
          </Text>
          <Text testID="stock-close" variant="hero" tabular>
            {formatPrice(stock.close)}
          </Text>
          {stock.changePct !== null && (
            <SignedText testID="stock-change" variant="strong" value={stock.changePct}>
              {formatPrice(stock.change, { signed: true })} (
              {formatPercent(stock.changePct, { signed: true })})
            </SignedText>
          )}
        </Column>
        <Column flexGrow={1} alignItems="flex-end" gap="$xxs">
          {viewsLeft !== undefined && (
            <Chip
              label={t('common:viewsLeft', { count: viewsLeft })}
              tone={viewsLeft === 0 ? 'amber' : 'neutral'}
            />
          )}
          {marketCap ? (
            <Text variant="small" muted>
              {t('quote.marketCap', { amount: formatTwd(marketCap) })}
            </Text>
          ) : null}
          <Text variant="small" muted>
            {t('common:asOf', { date: formatDate(stock.asOf) })}
          </Text>
        </Column>
      </Row>
      <StatusNotice stock={stock} />
    </>
  );
}
