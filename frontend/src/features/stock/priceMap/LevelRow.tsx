import type { ReactElement } from 'react';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { addJumpMark } from '../JumpNotice';
import { LEVEL_COLORS } from './levelColors';
import type { PriceMapRow } from './priceMapGeometry';

interface LevelRowProps {
  row: PriceMapRow;
  label: string;
  height: number;
}

export function LevelRow({ row, label, height }: LevelRowProps): ReactElement {
  const { formatPercent, formatPrice } = useFormat();
  const isClose = row.id === 'close';
  return (
    <Row
      accessible
      testID={`level-${row.id}`}
      height={height}
      gap="$sm"
      paddingRight="$xs"
      borderTopRightRadius="$tile"
      borderBottomRightRadius="$tile"
      backgroundColor={isClose ? '$raised' : undefined}
    >
      <Column
        width={3}
        height={isClose ? '100%' : '66%'}
        borderRadius="$pill"
        backgroundColor={LEVEL_COLORS[row.id]}
      />
      <Column flexGrow={1}>
        <Text variant="caption" color={isClose ? '$softText' : '$muted'}>
          {addJumpMark(label, row.spansUnexplainedJump)}
        </Text>
        <Row justifyContent="space-between" gap="$md">
          <Text variant={isClose ? 'value' : 'control'} tabular>
            {formatPrice(row.price, { digits: 2 })}
          </Text>
          {!isClose && (
            <SignedText variant="control" value={row.distancePct}>
              {formatPercent(row.distancePct, { digits: 1, signed: true })}
            </SignedText>
          )}
        </Row>
      </Column>
    </Row>
  );
}
