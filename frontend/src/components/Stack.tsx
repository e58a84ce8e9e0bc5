import { styled, View } from '@tamagui/core';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Divider = styled(View, { height: 1, backgroundColor: '$gridline' });

/** A recessed panel inside a card. */
export const Inset = styled(View, {
  backgroundColor: '$inset',
  borderRadius: '$tile',
  padding: '$md',
});
