import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface MeasuredAreaProps {
  height: number;
  children(width: number): ReactNode;
  testID: string;
}

/** Renders `children` once its width is known. Unlike a chart's, they stay separate press targets. */
export function MeasuredArea({ height, children, testID }: MeasuredAreaProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID={testID}
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.floor(layout.width) || width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
