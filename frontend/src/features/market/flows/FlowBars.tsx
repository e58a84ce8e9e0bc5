import type { IndustryAmount } from '@sanwen/core';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useFontScale } from '@/components/charts/useFontScale';
import { SignedText } from '@/components/SignedText';
import { Text } from '@/components/Text';
import { COLORS, RADII, SPACE, TOUCH_SIZE } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { layOutFlowBars } from './flowBarGeometry';
import { FlowBarsPlot } from './FlowBarsPlot';
import { MeasuredArea } from './MeasuredArea';

interface FlowLabelProps {
  row: IndustryAmount;
  /** The distance from the axis to the edge on the bar's side. */
  barSideWidth: number;
  onSelect?(industry: string): void;
}

/** A full-width row whose text sits against the axis, opposite its bar. */
function FlowLabel({ row, barSideWidth, onSelect }: FlowLabelProps): ReactElement {
  const { formatTwd } = useFormat();
  const getIndustryName = useIndustryName();
  const inset = barSideWidth + SPACE.sm;
  return (
    <Pressable
      testID="flow-row"
      role={onSelect && 'button'}
      onPress={() => onSelect?.(row.industry)}
      style={({ pressed }) => [
        styles.row,
        row.netFlow < 0 ? { paddingLeft: inset } : { paddingRight: inset, alignItems: 'flex-end' },
        pressed && onSelect && styles.pressedRow,
      ]}
    >
      <Text variant="control" numberOfLines={1}>
        {getIndustryName(row.industry)}
      </Text>
      <SignedText variant="small" fontWeight="700" value={row.netFlow}>
        {formatTwd(row.netFlow, { signed: true })}
      </SignedText>
    </Pressable>
  );
}

interface FlowBarsProps {
  /** Ordered by `netFlow`, descending. */
  rows: IndustryAmount[];
  onSelect?(industry: string): void;
}

/** Diverging bars. Light streams in toward a bought industry's name, and out from a sold one's. */
export function FlowBars({ rows, onSelect }: FlowBarsProps): ReactElement {
  const rowHeight = TOUCH_SIZE * useFontScale();
  const height = rows.length * rowHeight;
  const amounts = rows.map((row) => row.netFlow);
  return (
    <MeasuredArea testID="flow-bars" height={height}>
      {(width) => {
        const layout = layOutFlowBars(amounts, width, rowHeight);
        return (
          <>
            <FlowBarsPlot layout={layout} width={width} height={height} />
            {rows.map((row) => (
              <FlowLabel
                key={row.industry}
                row={row}
                barSideWidth={row.netFlow < 0 ? layout.axisX : width - layout.axisX}
                onSelect={onSelect}
              />
            ))}
          </>
        );
      }}
    </MeasuredArea>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'center', borderRadius: RADII.tile },
  pressedRow: { backgroundColor: COLORS.gridline },
});
