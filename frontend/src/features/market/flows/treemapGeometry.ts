import { sum } from 'd3-array';
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';

const TILE_GAP = 2;
/** Smaller items merge into one tile, because they could be neither labelled nor pressed. */
const MINIMUM_TILE_AREA = 34 * 34;

export interface TileBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TreemapTile<Item> {
  /** One item, or all the items that are too small for tiles of their own. */
  items: Item[];
  box: TileBox;
}

interface TreemapNode<Item> {
  items: Item[];
  children?: TreemapNode<Item>[];
}

/** Tiles `width` × `height` in proportion to `size`, largest first. Items without a size are left out. */
export function layOutTreemap<Item extends { size: number }>(
  items: Item[],
  width: number,
  height: number,
): TreemapTile<Item>[] {
  const sortedItems = items.filter((item) => item.size > 0).sort((a, b) => b.size - a.size);
  const minimumSize =
    (sum(sortedItems, (item) => item.size) * MINIMUM_TILE_AREA) / (width * height);
  const groups = [
    ...sortedItems.filter((item) => item.size >= minimumSize).map((item) => [item]),
    sortedItems.filter((item) => item.size < minimumSize),
  ].filter((group) => group.length > 0);
  const root = hierarchy<TreemapNode<Item>>({
    items: [],
    children: groups.map((group) => ({ items: group })),
  }).sum((node) => sum(node.items, (item) => item.size));
  const applyLayout = treemap<TreemapNode<Item>>()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(TILE_GAP)
    .round(true);
  return (applyLayout(root).children ?? []).map(({ data, x0, x1, y0, y1 }) => ({
    items: data.items,
    box: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
  }));
}
