import { sum } from 'd3-array';
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';
import { TOUCH_SIZE } from '@/constants/tokens';

const TILE_GAP = 2;
/** Labels run horizontally, so tiles aim to be this many times as wide as they are high. */
const TILE_ASPECT_RATIO = 1.6;

export interface TileBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PositionedItem<Item> {
  item: Item;
  box: TileBox;
}

/** A strip along the bottom for the items that are too small to be press targets. */
export interface TreemapRemainder<Item> {
  box: TileBox;
  /** Positioned relative to `box`. */
  tiles: PositionedItem<Item>[];
}

interface TreemapLayout<Item> {
  tiles: PositionedItem<Item>[];
  remainder: TreemapRemainder<Item> | null;
}

interface TreemapNode<Item> {
  item?: Item;
  children?: TreemapNode<Item>[];
}

interface SizedItem {
  size: number;
}

function layOutTiles<Item extends SizedItem>(
  items: Item[],
  width: number,
  height: number,
): PositionedItem<Item>[] {
  const root = hierarchy<TreemapNode<Item>>({ children: items.map((item) => ({ item })) }).sum(
    (node) => node.item?.size ?? 0,
  );
  // Each cell includes the gap on its right and below it, so the area is one gap larger.
  const applyLayout = treemap<TreemapNode<Item>>()
    .tile(treemapSquarify.ratio(1))
    .size([(width + TILE_GAP) / TILE_ASPECT_RATIO, height + TILE_GAP]);
  return applyLayout(root)
    .leaves()
    .flatMap(({ data: { item }, x0, x1, y0, y1 }) => {
      const left = Math.min(width, Math.round(x0 * TILE_ASPECT_RATIO));
      const top = Math.min(height, Math.round(y0));
      const box = {
        left,
        top,
        width: Math.max(0, Math.round(x1 * TILE_ASPECT_RATIO) - left - TILE_GAP),
        height: Math.max(0, Math.round(y1) - top - TILE_GAP),
      };
      return item ? [{ item, box }] : [];
    });
}

/** Gives the first `tileCount` of `items` a tile each, and the others the bottom strip. */
function layOutWithTileCount<Item extends SizedItem>(
  items: Item[],
  tileCount: number,
  width: number,
  height: number,
): TreemapLayout<Item> {
  if (tileCount === items.length)
    return { tiles: layOutTiles(items, width, height), remainder: null };
  const smallItems = items.slice(tileCount);
  const stripFraction = sum(smallItems, (item) => item.size) / sum(items, (item) => item.size);
  const stripHeight = Math.max(TOUCH_SIZE, Math.round(height * stripFraction));
  const top = height - stripHeight;
  return {
    tiles: layOutTiles(items.slice(0, tileCount), width, Math.max(0, top - TILE_GAP)),
    remainder: {
      box: { left: 0, top, width, height: stripHeight },
      tiles: layOutTiles(smallItems, width, stripHeight),
    },
  };
}

function isLargeEnough({ box }: { box: TileBox }): boolean {
  return box.width >= TOUCH_SIZE && box.height >= TOUCH_SIZE;
}

/**
 * Divides `width` × `height` in proportion to `size`, with as many tiles of at least
 * `TOUCH_SIZE` as possible. Items of size 0 are left out.
 */
export function layOutTreemap<Item extends SizedItem>(
  items: Item[],
  width: number,
  height: number,
): TreemapLayout<Item> {
  const sortedItems = items
    .filter((item) => item.size > 0)
    .sort((left, right) => right.size - left.size);
  for (let tileCount = sortedItems.length; tileCount > 0; tileCount--) {
    const layout = layOutWithTileCount(sortedItems, tileCount, width, height);
    if (layout.tiles.every(isLargeEnough)) return layout;
  }
  return layOutWithTileCount(sortedItems, 0, width, height);
}
