import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface TooltipContent {
  title: string;
  rows: { label: string; value: string; tone?: Tone }[];
}

/** Sits in the chart's top corner on `side`, away from the finger. */
export function Tooltip({
  content,
  side,
}: {
  content: TooltipContent;
  side: 'left' | 'right';
}): ReactElement {
  const tones = useTones();
  return (
    <Column
      testID="chart-tooltip"
      position="absolute"
      top={0}
      {...(side === 'left' ? { left: 0 } : { right: 0 })}
      minWidth={120}
      paddingHorizontal={10}
      paddingVertical={6}
      borderRadius="$tile"
      borderWidth={1}
      borderColor="$outline"
      backgroundColor="$raised"
      pointerEvents="none"
    >
      <Text variant="small" fontWeight="700">
        {content.title}
      </Text>
      {content.rows.map(({ label, value, tone }) => (
        <Row key={label} justifyContent="space-between" gap="$md">
          <Text variant="small" muted>
            {label}
          </Text>
          <Text variant="small" tabular fontWeight="700" color={tone ? tones[tone].color : '$text'}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
