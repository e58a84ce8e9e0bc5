import type { CalculatorField } from '@sanwen/core';
import { type RefObject, useEffect, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

interface FormScroll {
  onViewportLayout(event: LayoutChangeEvent): void;
  onFormLayout(event: LayoutChangeEvent): void;
}

/** Keeps `activeField` and its message above the keyboard. The dividend is the form's last field. */
export function useFormScroll(
  scrollView: RefObject<ScrollView | null>,
  activeField: CalculatorField | null,
): FormScroll {
  const isMotionReduced = useIsMotionReduced();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [formBottom, setFormBottom] = useState(0);

  useEffect(() => {
    if (activeField === null) return;
    const y = activeField === 'dividendPerShare' ? Math.max(0, formBottom - viewportHeight) : 0;
    scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [scrollView, activeField, formBottom, viewportHeight, isMotionReduced]);

  return {
    onViewportLayout: ({ nativeEvent: { layout } }) => setViewportHeight(layout.height),
    onFormLayout: ({ nativeEvent: { layout } }) => setFormBottom(layout.y + layout.height),
  };
}
