import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { TileBox } from './treemapGeometry';

interface TileButtonProps {
  box: TileBox;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  children: ReactNode;
  testID?: string;
}

export function TileButton({ box, label, ...pressableProps }: TileButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => ({ position: 'absolute', ...box, opacity: pressed ? 0.7 : 1 })}
      {...pressableProps}
    />
  );
}
