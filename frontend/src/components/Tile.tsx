import { styled } from '@tamagui/core';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Inset, Row } from './Stack';
import { Text } from './Text';

/** Lays tiles out two across on a phone. */
export const TileGrid = styled(Row, { flexWrap: 'wrap', alignItems: 'stretch', gap: '$sm' });

interface TileProps {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  testID?: string;
}

export function Tile({ label, value, note, tone, testID }: TileProps): ReactElement {
  const tones = useTones();
  return (
    <Inset testID={testID} flexGrow={1} flexBasis="40%" gap="$xxs" $sm={{ flexBasis: '20%' }}>
      <Text variant="label">{label}</Text>
      <Text variant="value" tabular color={tone ? tones[tone].color : '$text'}>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="small" muted>
          {note}
        </Text>
      )}
    </Inset>
  );
}
