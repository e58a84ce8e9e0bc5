import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';

interface HeadlineProps {
  figure: string;
  caption: string;
  tone?: Tone;
  /** Smaller, for a card that has several headlines. */
  isCompact?: boolean;
  /** Shown to the right of the figure, or below it where both do not fit. */
  accessory?: ReactNode;
}

/** The figure that opens a section. */
export function Headline({
  figure,
  caption,
  tone,
  isCompact,
  accessory,
}: HeadlineProps): ReactElement {
  const tones = useTones();
  return (
    <Column testID="headline">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        <Text
          variant={isCompact ? 'figure' : 'verdict'}
          color={tone ? tones[tone].color : '$text'}
          flexShrink={1}
        >
          {figure}
        </Text>
        {accessory}
      </Row>
      <Text variant="note" muted>
        {caption}
      </Text>
    </Column>
  );
}
