import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/tokens';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';

const BAR_HEIGHT = 4;

/** A thin bar that fills `fraction` (0 to 1) of its track. */
export function RowBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
  const backgroundColor = useTones()[tone].color;
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <View
          testID="row-bar"
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: COLORS.raised },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
