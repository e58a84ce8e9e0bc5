import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { HeatScale } from './heatScale';

/** Fractions of the limit that give even steps on the square-root scale. */
const LEGEND_STEPS = [-1, -4 / 9, -1 / 9, 0, 1 / 9, 4 / 9, 1];

interface HeatLegendProps {
  scale: HeatScale;
  caption: string;
  formatValue(value: number): string;
}

export function HeatLegend({ scale, caption, formatValue }: HeatLegendProps): ReactElement {
  return (
    <Column flexGrow={1} minWidth={150} maxWidth={240} gap="$xxs">
      <Text variant="caption" muted textAlign="center">
        {caption}
      </Text>
      <Row borderRadius="$pill" overflow="hidden">
        {LEGEND_STEPS.map((step) => (
          <View
            key={step}
            style={{ flex: 1, height: 6, backgroundColor: scale.getColor(step * scale.limit) }}
          />
        ))}
      </Row>
      <Row justifyContent="space-between" gap="$sm">
        {[-scale.limit, scale.limit].map((value) => (
          <Text key={value} variant="caption" tabular muted>
            {formatValue(value)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
