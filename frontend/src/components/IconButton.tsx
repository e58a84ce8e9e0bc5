import type { ReactElement } from 'react';
import { COLORS } from '@/constants/tokens';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  color?: string;
  isFilled?: boolean;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = COLORS.text,
  isFilled,
  isOutlined = true,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      layout={{
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: '$pill',
        ...(isOutlined && { borderWidth: 1, borderColor: '$outline', backgroundColor: '$card' }),
      }}
    >
      <Icon name={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}
