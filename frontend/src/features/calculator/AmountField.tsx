import { CALCULATOR_LIMITS, type CalculatorField, parseCalculatorField } from '@sanwen/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatNumber } from '@/utils/numberFormat';

const MAX_TEXT_LENGTH = 24;
/** Typing "0.8" passes through the invalid "0", so errors are debounced. */
const ERROR_DELAY_MS = 700;

interface AmountFieldProps {
  field: CalculatorField;
  text: string;
  hint?: string;
  onChangeText(text: string): void;
  onFocus(field: CalculatorField): void;
}

export function AmountField({
  field,
  text,
  hint,
  onChangeText,
  onFocus,
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation('calculator');
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function getErrorMessage(fieldText: string): string | undefined {
    const { error } = parseCalculatorField(field, fieldText);
    if (error === undefined || error === 'empty') return undefined;
    const { min, max, decimalPlaces } = CALCULATOR_LIMITS[field];
    if (error === 'too_precise' && decimalPlaces === 0) return t('fieldErrors.not_an_integer');
    return t(`fieldErrors.${error}`, { min, max: formatNumber(max), decimalPlaces });
  }

  const hasDebouncedError = getErrorMessage(debouncedText) !== undefined;
  return (
    <TextField
      label={t(`fields.${field}.label`)}
      placeholder={t(`fields.${field}.placeholder`)}
      prefix={<Text muted>NT$</Text>}
      suffix={<Text muted>{t(`fields.${field}.unit`)}</Text>}
      inputMode={CALCULATOR_LIMITS[field].decimalPlaces > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      hint={hint}
      error={hasDebouncedError ? getErrorMessage(text) : undefined}
      onChangeText={onChangeText}
      onFocus={() => onFocus(field)}
    />
  );
}
