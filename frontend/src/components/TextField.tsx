import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { COLORS, FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES, TOUCH_SIZE } from '@/constants/tokens';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleOutline = isFocused ? '$accent' : '$outline';
  return (
    <Column gap="$xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap="$sm"
        paddingHorizontal="$md"
        borderRadius="$tile"
        borderWidth={1}
        borderColor={error ? '$amber' : idleOutline}
        backgroundColor="$inset"
      >
        {prefix}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix}
      </Row>
      {error ? (
        <ErrorText message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" muted>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    color: COLORS.text,
    fontFamily: FONT_FAMILY,
    fontSize: TEXT_STYLES.value.fontSize,
    fontWeight: '500',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
