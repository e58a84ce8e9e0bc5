import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const LOGO_PATH =
  'M12 7.2c-1.1 0-2.2-1-3.8-1C5.6 6.2 3 8.4 3 12.6s3.2 9.9 5.5 9.9c1.3 0 2-.9 3.6-.9s2.1.9 3.5.9c2.1 0 4.1-3.4 4.9-5.6-3.5-1.6-3.9-6.4-.6-8.5-1.1-1.6-2.7-2.2-4.1-2.2-1.7 0-2.8 1-3.8 1ZM11.9 5.8c-.2-2.4 1.8-4.6 4.2-4.8.2 2.4-1.9 4.9-4.2 4.8Z';

interface AppleButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Apple's guidelines allow this button only in black and white, with its logo. */
export function AppleButton({ isBusy, isDisabled, onPress }: AppleButtonProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      layout={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: '$sm',
        padding: '$sm',
        borderRadius: '$tile',
        backgroundColor: 'white',
      }}
    >
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator size="small" color="black" />
        ) : (
          <Svg width={18} height={18} viewBox="0 0 24 24">
            <Path d={LOGO_PATH} fill="black" />
          </Svg>
        )}
      </View>
      <Text fontWeight="700" color="black" flexShrink={1}>
        {t('signIn.apple')}
      </Text>
    </Touchable>
  );
}
