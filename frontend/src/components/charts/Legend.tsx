import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { Row } from '../Stack';
import { Text } from '../Text';

export interface LegendItem {
  label: string;
  color: string;
  shape?: 'bar' | 'thinBar' | 'line' | 'dashed' | 'dot' | 'triangle';
}

function Swatch({ color, shape = 'bar' }: LegendItem): ReactElement {
  if (shape === 'bar') return <Rect x={2} width={10} height={10} rx={2} fill={color} />;
  if (shape === 'thinBar') return <Rect x={2} y={2} width={10} height={6} rx={2} fill={color} />;
  if (shape === 'triangle') return <Path d="M7,2l4,6h-8Z" fill={color} />;
  if (shape === 'dot') return <Circle cx={7} cy={5} r={3.5} fill={color} />;
  return (
    <Line
      x2={14}
      y1={5}
      y2={5}
      stroke={color}
      strokeWidth={2}
      strokeDasharray={shape === 'dashed' ? [3, 2] : undefined}
    />
  );
}

export function Legend({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <Row flexWrap="wrap" columnGap="$md" rowGap="$xs">
      {items.map((item) => (
        <Row key={item.label} gap="$xs" flexShrink={1}>
          <Svg width={14} height={10}>
            <Swatch {...item} />
          </Svg>
          <Text variant="caption" muted flexShrink={1}>
            {item.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
