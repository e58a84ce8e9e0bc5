import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. It covers toasts, so close it before showing one. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Column
          flexShrink={1}
          width="100%"
          maxWidth={MAX_CONTENT_WIDTH}
          backgroundColor="$card"
          borderColor="$outline"
          borderWidth={1}
          borderBottomWidth={0}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
        >
          <Row gap="$md" padding="$lg" paddingBottom="$sm">
            <Column flex={1}>
              <Text role="heading" aria-level={2} variant="figure">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="note" muted>
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          <ScrollView
            onScrollBeginDrag={Keyboard.dismiss}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: COLORS.scrim,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
