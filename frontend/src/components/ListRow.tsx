import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/constants/tones';
import { Icon, IconTile } from './Icon';
import type { IconName } from './iconPaths';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 54,
  paddingVertical: '$xs',
} as const;

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column flex={1}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" muted>
            {detail}
          </Text>
        )}
      </Column>
      {accessory ?? (onPress && <Icon name="chevronRight" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} layout={ROW_LAYOUT}>
      {content}
    </Touchable>
  ) : (
    <Column {...ROW_LAYOUT}>{content}</Column>
  );
}
