import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
  size?: 'small' | 'large';
  testID?: string;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  size = 'small',
  testID,
}: ChipProps): ReactElement {
  const { color, tint } = useTones()[tone];
  const isLarge = size === 'large';
  return (
    <Row
      testID={testID}
      gap={5}
      flexShrink={1}
      paddingHorizontal={isLarge ? 10 : 8}
      paddingVertical={isLarge ? 4 : 3}
      borderRadius="$pill"
      borderWidth={1}
      borderColor={tone === 'neutral' ? '$outline' : color}
      backgroundColor={tint}
    >
      {icon ? (
        <Icon name={icon} size={isLarge ? 14 : 12} color={color} />
      ) : (
        <Column width={6} height={6} borderRadius="$pill" backgroundColor={color} />
      )}
      <Text variant={isLarge ? 'control' : 'caption'} fontWeight="800" color={color} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
