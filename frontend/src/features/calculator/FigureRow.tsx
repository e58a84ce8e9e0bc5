import type { ReactElement } from 'react';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

interface FigureRowProps {
  label: string;
  note: string;
  value: string;
  testID?: string;
}

/** A full-width row, since exact amounts do not fit a half-width `Tile`. */
export function FigureRow({ label, note, value, testID }: FigureRowProps): ReactElement {
  return (
    <Row testID={testID} justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
      <Column flexShrink={1}>
        <Text variant="control">{label}</Text>
        <Text variant="caption" muted>
          {note}
        </Text>
      </Column>
      <Text variant="value" tabular>
        {value}
      </Text>
    </Row>
  );
}
