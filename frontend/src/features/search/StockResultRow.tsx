import type { ListedStock } from '@sanwen/core';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ListText } from '@/components/ListText';
import { COLORS, PRESSED_OPACITY, RADII, SPACE } from '@/constants/tokens';

interface StockResultRowProps {
  stock: ListedStock;
  description: string;
  statusLabel: string | undefined;
  onSelect(stock: ListedStock): void;
}

export function StockResultRow({
  stock,
  description,
  statusLabel,
  onSelect,
}: StockResultRowProps): ReactElement {
  return (
    <Pressable
      testID="search-result"
      role="button"
      onPress={() => onSelect(stock)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ListText variant="control" style={styles.code}>
        {stock.code}
      </ListText>
      <View style={styles.names}>
        <ListText variant="strong">{stock.name}</ListText>
        <ListText variant="small" style={styles.description}>
          {description}
        </ListText>
      </View>
      {statusLabel !== undefined && <Chip label={statusLabel} tone="amber" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    borderBottomWidth: 1,
    borderColor: COLORS.gridline,
  },
  pressed: { opacity: PRESSED_OPACITY },
  code: {
    minWidth: 68,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    textAlign: 'center',
    color: COLORS.accent,
    backgroundColor: COLORS.accentTint,
  },
  names: { flex: 1 },
  description: { color: COLORS.muted },
});
