import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '@/constants/tokens';
import { Row } from '../Stack';
import { SampleMark } from './SampleMark';
import { useGutter } from './useGutter';

/** A fixed top bar above content that stays clear of the status bar and the keyboard. */
export function ScreenFrame({
  topBar,
  children,
}: {
  topBar: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: COLORS.page }}
    >
      <Row
        zIndex={1}
        gap="$md"
        paddingTop={insets.top + SPACE.sm}
        paddingBottom={10}
        paddingHorizontal={gutter}
        borderBottomWidth={1}
        borderColor="$raised"
      >
        {topBar}
        <SampleMark />
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}
