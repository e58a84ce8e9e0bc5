import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import type { TreemapRemainder } from './treemapGeometry';

interface RemainderStripProps<Item> {
  remainder: TreemapRemainder<Item>;
  label: string;
  getColor(item: Item): string;
  onPress(): void;
}

/** The treemap's smallest tiles, under one label and as one press target. */
export function RemainderStrip<Item extends { key: string }>({
  remainder,
  label,
  getColor,
  onPress,
}: RemainderStripProps<Item>): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.strip, remainder.box, pressed && styles.pressed]}
    >
      {remainder.tiles.map(({ item, box }) => (
        <View key={item.key} style={[styles.tile, box, { backgroundColor: getColor(item) }]} />
      ))}
      <Row
        gap="$xs"
        paddingHorizontal="$sm"
        paddingVertical={1}
        borderRadius="$pill"
        backgroundColor="$scrim"
      >
        <Icon name="search" size={11} color={COLORS.text} />
        <Text variant="caption" fontWeight="700">
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  tile: { position: 'absolute', borderRadius: 2 },
  pressed: { opacity: 0.7 },
});
