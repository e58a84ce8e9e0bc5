import type { StockQuote } from '@sanwen/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedText } from '@/components/SignedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/tokens';
import type { Tone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useTones } from '@/hooks/useTones';
import { openStock } from '@/utils/navigation';
import { RowBar } from './RowBar';

const ROW_LAYOUT = { flexDirection: 'row', gap: '$sm', paddingVertical: '$sm' } as const;

interface StockRowProps {
  rank: number;
  stock: StockQuote;
  value: string;
  note: string;
  /** The colour of `value` and of the bar. */
  tone: Tone;
  barFraction: number;
}

/** A ranked stock with its quote, figure and bar. It opens the stock's page. */
export function StockRow({
  rank,
  stock,
  value,
  note,
  tone,
  barFraction,
}: StockRowProps): ReactElement {
  const { formatPercent, formatPrice } = useFormat();
  const { color } = useTones()[tone];
  const englishName = useLanguage() === 'en' && stock.nameEn;
  return (
    <Touchable testID="stock-row" onPress={() => openStock(stock.code)} layout={ROW_LAYOUT}>
      <Text variant="control" lineHeight={21} tabular muted={rank > 3} minWidth={20}>
        {rank}
      </Text>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} flex={1}>
            {stock.name}
            {englishName ? <Text variant="small" muted>{`  ${englishName}`}</Text> : null}
          </Text>
          <Text testID="row-value" variant="value" tabular color={color}>
            {value}
          </Text>
        </View>
        <View style={[styles.line, styles.details]}>
          <Text variant="small" tabular muted>
            {`${stock.code} · ${formatPrice(stock.close)} `}
            <SignedText variant="small" value={stock.changePct}>
              {formatPercent(stock.changePct, { signed: true })}
            </SignedText>
          </Text>
          <Text variant="small" tabular muted>
            {note}
          </Text>
        </View>
        <RowBar fraction={barFraction} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  details: { flexWrap: 'wrap', marginBottom: SPACE.xs },
});
