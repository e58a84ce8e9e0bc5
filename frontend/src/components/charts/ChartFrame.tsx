import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  height: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  children(width: number): ReactNode;
  testID?: string;
}

/** Reserves `height`, and renders the chart once its width is known. */
export function ChartFrame({ height, summary, children, testID }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen reports zero; keeping the last width avoids drawing it again on return.
        if (layout.width > 0) setWidth(Math.floor(layout.width));
      }}
    >
      {width > 0 && children(width)}
    </View>
  );
}
