import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A line or two that qualifies the content around it. */
export function Notice({
  text,
  title,
  tone = 'neutral',
  icon = 'info',
  testID,
}: NoticeProps): ReactElement {
  const { color, tint } = useTones()[tone];
  return (
    <Row
      testID={testID}
      alignItems="flex-start"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$tile"
      backgroundColor={tone === 'neutral' ? '$inset' : tint}
    >
      <Column paddingTop={1}>
        <Icon name={icon} size={16} color={color} />
      </Column>
      <Column flex={1}>
        {title !== undefined && (
          <Text variant="control" color={color}>
            {title}
          </Text>
        )}
        <Text variant="small" color="$softText">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
