import type { HealthCheckRule } from '@sanwen/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/tokens';
import { layOutThresholdBar } from './healthGeometry';

interface ThresholdBarProps {
  value: number;
  rule: HealthCheckRule;
  color: string;
}

export function ThresholdBar({ value, rule, color }: ThresholdBarProps): ReactElement {
  const { bar, zero, thresholds } = layOutThresholdBar(value, rule);
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { left: `${bar.left}%`, width: `${bar.width}%`, backgroundColor: color },
        ]}
      />
      {value < 0 && <View style={[styles.threshold, styles.zero, { left: `${zero}%` }]} />}
      {thresholds.map((left) => (
        <View key={left} style={[styles.threshold, { left: `${left}%` }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 5, borderRadius: 3, backgroundColor: COLORS.raised },
  bar: { position: 'absolute', height: 6, borderRadius: 3 },
  threshold: {
    position: 'absolute',
    top: -3,
    width: 4,
    height: 12,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.card,
    backgroundColor: COLORS.text,
  },
  zero: { backgroundColor: COLORS.dim },
});
