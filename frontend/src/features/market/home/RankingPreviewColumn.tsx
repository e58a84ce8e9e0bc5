import type { RankingRow } from '@sanwen/core';
import type { ReactElement } from 'react';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useShortStockName } from '@/hooks/useShortStockName';
import { openStock } from '@/utils/navigation';
import { RowBar } from '../shared/RowBar';

interface RankingPreviewColumnProps {
  title: string;
  rows: RankingRow[];
  getBarFraction(netShares: number): number;
}

export function RankingPreviewColumn({
  title,
  rows,
  getBarFraction,
}: RankingPreviewColumnProps): ReactElement {
  const { formatLots } = useFormat();
  const getStockName = useShortStockName();
  return (
    <Column flex={1}>
      <Text variant="label">{title}</Text>
      {rows.map((row) => (
        <Touchable
          key={row.code}
          onPress={() => openStock(row.code)}
          layout={{ paddingVertical: 6 }}
        >
          <Text fontWeight="700" numberOfLines={1}>
            {getStockName(row)}
          </Text>
          <Row justifyContent="space-between" flexWrap="wrap" marginBottom="$xs">
            <Text variant="small" tabular muted>
              {row.code}
            </Text>
            <SignedText variant="control" value={row.netShares}>
              {formatLots(row.netShares, { signed: true })}
            </SignedText>
          </Row>
          <RowBar fraction={getBarFraction(row.netShares)} tone={getDirectionTone(row.netShares)} />
        </Touchable>
      ))}
    </Column>
  );
}
