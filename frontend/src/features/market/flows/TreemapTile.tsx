import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, FONT_FAMILY } from '@/constants/tokens';
import { fitTileLabel, TILE_LINE_HEIGHT_RATIO } from './tileLabel';
import type { TileBox } from './treemapGeometry';

interface TreemapTileProps {
  box: TileBox;
  color: string;
  /** The tile shows the first that fits. */
  names: string[];
  details: string[];
}

export function TreemapTile({ box, color, names, details }: TreemapTileProps): ReactElement {
  return (
    <View style={[styles.tile, box, { backgroundColor: color }]}>
      {fitTileLabel(names, details, box).map(({ text, fontSize, isName }, index) => (
        // The tile's size is data, so its text cannot follow the system's text size.
        <Text
          key={index}
          testID="tile-text"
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
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  text: { color: COLORS.text, fontFamily: FONT_FAMILY },
});
