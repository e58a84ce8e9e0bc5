import type { GetProps } from '@tamagui/core';
import type { ReactElement } from 'react';
import { getDirectionTone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Text } from './Text';

/** A figure in the rise or fall colour, by the sign of `value`. */
export function SignedText({
  value,
  ...textProps
}: GetProps<typeof Text> & { value: number | null }): ReactElement {
  return <Text tabular {...textProps} color={useTones()[getDirectionTone(value)].color} />;
}
