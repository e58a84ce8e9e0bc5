import { sum } from 'd3-array';
import { estimateTextWidth } from '@/components/charts/textMetrics';
import type { TileBox } from './treemapGeometry';

const FONT_SIZES = [24, 20, 16, 14, 12, 11] as const;
const MINIMUM_FONT_SIZE = 11;
/** Text larger than the minimum needs a tile this many times as wide and high. */
const TILE_TO_FONT_RATIO = 5;
/** Chinese names start with a word of two or three characters. */
const MAX_FIRST_LINE_LENGTH = 3;
const TILE_PADDING = 2;
export const TILE_LINE_HEIGHT_RATIO = 1.25;

export interface LabelLine {
  text: string;
  fontSize: number;
  isName: boolean;
}

/** A name breaks at its last space. A Chinese name of four or more characters breaks in the middle. */
function listNameLayouts(name: string): string[][] {
  const spaceIndex = name.lastIndexOf(' ');
  const isLongChineseName = /^[\u4e00-\u9fff]{4,}$/.test(name);
  if (spaceIndex < 0 && !isLongChineseName) return [[name]];
  const breakIndex =
    spaceIndex < 0 ? Math.min(MAX_FIRST_LINE_LENGTH, Math.ceil(name.length / 2)) : spaceIndex;
  return [[name], [name.slice(0, breakIndex), name.slice(breakIndex).trim()]];
}

function doLinesFit(lines: LabelLine[], { width, height }: TileSize): boolean {
  const textHeight = sum(lines, (line) => line.fontSize * TILE_LINE_HEIGHT_RATIO);
  return (
    textHeight <= height - 2 * TILE_PADDING &&
    lines.every((line) => estimateTextWidth(line.text, line.fontSize) <= width - 2 * TILE_PADDING)
  );
}

type TileSize = Pick<TileBox, 'width' | 'height'>;

/** Lists the ways to set `name` above `details`, largest first. */
function listCandidates(name: string, details: string[], tile: TileSize): LabelLine[][] {
  const largestFontSize = Math.min(tile.width, tile.height) / TILE_TO_FONT_RATIO;
  return FONT_SIZES.filter((size) => size <= Math.max(MINIMUM_FONT_SIZE, largestFontSize)).flatMap(
    (fontSize) => {
      const detailSize = Math.max(MINIMUM_FONT_SIZE, Math.round(fontSize * 0.75));
      return listNameLayouts(name).map((nameLines) => [
        ...nameLines.map((text) => ({ text, fontSize, isName: true })),
        ...details.map((text) => ({ text, fontSize: detailSize, isName: false })),
      ]);
    },
  );
}

/**
 * Chooses the first of `names` that fits the tile, with as many of `details` as fit beneath it.
 * Text is never truncated: a tile too small for any name gets no lines.
 */
export function fitTileLabel(names: string[], details: string[], tile: TileSize): LabelLine[] {
  for (const name of names) {
    for (let detailCount = details.length; detailCount >= 0; detailCount--) {
      const lines = listCandidates(name, details.slice(0, detailCount), tile).find((candidate) =>
        doLinesFit(candidate, tile),
      );
      if (lines) return lines;
    }
  }
  return [];
}
