import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { COLORS, FONT_FAMILY } from '@/constants/tokens';
import { fitTileLabel, TILE_LINE_HEIGHT_RATIO } from './tileLabel';
import type { TileBox } from './treemapGeometry';

interface TreemapTileProps {
  box: TileBox;
  color: string;
  /** The tile shows the first that fits. */
  names: string[];
  details: string[];
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
}

export function TreemapTile({
  box,
  color,
  names,
  details,
  label,
  onPress,
}: TreemapTileProps): ReactElement {
  return (
    <Pressable
      testID="treemap-tile"
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        box,
        { backgroundColor: color, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      {fitTileLabel(names, details, box).map(({ text, fontSize, isName }, index) => (
        // The tile's size is data, so its text cannot follow the system's text size.
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.text,
            {
              fontSize,
              lineHeight: fontSize * TILE_LINE_HEIGHT_RATIO,
              fontWeight: isName ? '700' : '500',
            },
          ]}
        >
          {text}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  text: { color: COLORS.text, fontFamily: FONT_FAMILY },
});
