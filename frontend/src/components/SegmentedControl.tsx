import type { ReactElement } from 'react';
import { Row } from './Stack';
import { type SegmentOption, Segment } from './Segment';

export interface SegmentedControlProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Up to five short options that share the width of one track. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row
      role="tablist"
      aria-label={label}
      alignItems="stretch"
      borderRadius={23}
      backgroundColor="$inset"
      paddingHorizontal={4}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          isJoined
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
