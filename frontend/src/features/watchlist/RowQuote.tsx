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
  const { t } = useTranslation(['common', 'stock']);
  const { formatDate, formatPercent, formatPrice } = useFormat();
  const isCurrent = item.closeDate === item.asOf;
  const statusLabels = [
    item.status === 'delisted' && t(`delisted.${item.market}`),
    item.status === 'suspended' && t('stock:quote.suspended'),
    item.closeDate ? formatDate(item.closeDate) : t('noData'),
  ];
  return (
    <>
      {item.status === 'trading' && <Sparkline closes={item.sparkline} />}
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
            {statusLabels.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
    </>
  );
}
