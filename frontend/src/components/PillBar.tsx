import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { Segment } from './Segment';
import type { SegmentedControlProps } from './SegmentedControl';
import { Row } from './Stack';

/** Any number of options in a row that scrolls its selection into view. */
export function PillBar<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  inset = 0,
}: SegmentedControlProps<Value> & { inset?: number }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const centers = useRef(new Map<Value, number>());
  const [width, setWidth] = useState(0);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    const center = centers.current.get(value);
    if (center === undefined) return;
    scrollView.current?.scrollTo({
      x: Math.max(0, center - width / 2),
      animated: !isMotionReduced,
    });
  }, [value, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Row role="tablist" aria-label={label} gap={SPACE.sm} paddingHorizontal={inset}>
        {options.map((option) => (
          <Segment
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              centers.current.set(option.value, layout.x + layout.width / 2)
            }
          />
        ))}
      </Row>
    </ScrollView>
  );
}
