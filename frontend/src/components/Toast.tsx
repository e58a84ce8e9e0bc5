import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { COLORS } from '@/constants/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 80;

interface Toast {
  message: string;
  kind?: 'success' | 'warning';
  action?: { label: string; onPress(): void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  const color = kind === 'warning' ? COLORS.amber : COLORS.accent;
  return (
    <Column
      position="absolute"
      left="$lg"
      right="$lg"
      bottom={insets.bottom + TAB_BAR_CLEARANCE}
      alignItems="center"
      pointerEvents="box-none"
    >
      <Row
        testID="toast"
        role="alert"
        width="100%"
        maxWidth={480}
        minHeight={52}
        gap="$md"
        paddingLeft="$lg"
        paddingRight={action ? 0 : '$lg'}
        borderRadius="$panel"
        borderWidth={1}
        borderColor={color}
        backgroundColor="$raised"
      >
        <Icon name={kind === 'warning' ? 'alert' : 'check'} color={color} />
        <Text flex={1} paddingVertical="$sm">
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    </Column>
  );
}
