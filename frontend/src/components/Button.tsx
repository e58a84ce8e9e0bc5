import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '@/constants/tokens';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: COLORS.accent, outline: COLORS.accent, content: COLORS.page },
  secondary: { fill: 'transparent', outline: COLORS.accent, content: COLORS.accent },
  neutral: { fill: COLORS.inset, outline: COLORS.outline, content: COLORS.text },
  destructive: { fill: COLORS.amberTint, outline: COLORS.amber, content: COLORS.amber },
  link: { fill: 'transparent', outline: 'transparent', content: COLORS.accent },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const { fill, outline, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      layout={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: '$sm',
        paddingHorizontal: '$lg',
        paddingVertical: '$sm',
        borderRadius: '$tile',
        borderWidth: 1,
        borderColor: outline,
        backgroundColor: fill,
      }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={content} />
      ) : (
        icon && <Icon name={icon} size={18} color={content} />
      )}
      <Text fontWeight="700" color={content} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
