import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** A form's error. It is announced explicitly, since phones do not speak the alert role. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="small" color="$amber">
      {message}
    </Text>
  );
}
