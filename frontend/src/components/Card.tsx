import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Icon, IconTile } from './Icon';
import type { IconName } from './iconPaths';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** The colour of the strip across the top; without it there is no strip. */
  tone?: Tone;
  icon?: IconName;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  /** Makes the heading a button with a chevron. */
  onPress?(): void;
  children?: ReactNode;
  testID?: string;
}

export function Card({
  title,
  subtitle,
  tone,
  icon,
  accessory,
  onPress,
  children,
  testID,
}: CardProps): ReactElement {
  const tones = useTones();
  const heading = title !== undefined && (
    <Row gap="$md">
      {icon && <IconTile name={icon} tone={tone} />}
      <Column flex={1} gap="$xxs">
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm" rowGap="$xs">
          <Text role="heading" aria-level={2} variant="cardTitle" flexShrink={1}>
            {title}
          </Text>
          {accessory}
        </Row>
        {subtitle !== undefined && (
          <Text variant="note" muted>
            {subtitle}
          </Text>
        )}
      </Column>
      {onPress && <Icon name="chevronRight" />}
    </Row>
  );
  return (
    <Column
      testID={testID}
      backgroundColor="$card"
      borderColor="$outline"
      borderWidth={1}
      borderRadius="$panel"
      padding="$lg"
      gap="$md"
      overflow="hidden"
    >
      {tone && (
        <Column
          position="absolute"
          top={0}
          left={0}
          right={0}
          height={3}
          backgroundColor={tone === 'neutral' ? '$dim' : tones[tone].color}
        />
      )}
      {onPress ? (
        <Touchable onPress={() => onPress()} layout={{ justifyContent: 'center' }}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {children}
    </Column>
  );
}
