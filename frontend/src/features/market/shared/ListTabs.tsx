import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import type { SegmentedControlProps } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/tokens';

/** Underlined tabs that choose a list. Pills are kept for the filters of that list. */
export function ListTabs<Value extends string>({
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
      borderBottomWidth={1}
      borderColor="$outline"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? COLORS.text : COLORS.muted;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            layout={{
              flexGrow: 1,
              flexShrink: 1,
              flexDirection: 'row',
              alignItems: 'center',
              justifyContent: 'center',
              gap: '$xs',
              marginBottom: -1,
              borderBottomWidth: 3,
              borderColor: isSelected ? '$accent' : 'transparent',
            }}
          >
            {option.icon && <Icon name={option.icon} size={14} color={COLORS.purple} />}
            <Text variant="strong" color={color} textAlign="center" flexShrink={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
