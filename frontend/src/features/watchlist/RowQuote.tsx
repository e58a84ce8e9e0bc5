import type { WatchlistItem } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedText } from '@/components/SignedText';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { Sparkline } from './Sparkline';

/** A close from before the edition's day shows its status and date in place of its change. */
export function RowQuote({ item }: { item: WatchlistItem }): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const { formatDate, formatPercent, formatPrice } = useFormat();
  const isCurrent = item.closeDate === item.asOf;

  function getStatusText(): string {
    if (!item.closeDate) return t('common:noData');
    const date = formatDate(item.closeDate);
    return item.status === 'delisted'
      ? `${t(`common:delisted.${item.market}`)} · ${date}`
      : t('row.lastPrice', { date });
  }

  return (
    <>
      {isCurrent && <Sparkline closes={item.sparkline} />}
      <Column minWidth={66} alignItems="flex-end">
        <Text variant="value" tabular>
          {formatPrice(item.close)}
        </Text>
        {isCurrent ? (
          <SignedText variant="control" value={item.changePct}>
            {formatPercent(item.changePct, { signed: true })}
          </SignedText>
        ) : (
          <Text variant="caption" color="$amber">
            {getStatusText()}
          </Text>
        )}
      </Column>
    </>
  );
}
