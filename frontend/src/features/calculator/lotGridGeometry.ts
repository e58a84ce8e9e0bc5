import { range } from 'd3-array';

const COLUMN_COUNT = 10;
const ROW_COUNT = 5;
const CELL_PITCH = 12;
export const CELL_SIZE = 9;
export const GRID_WIDTH = (COLUMN_COUNT - 1) * CELL_PITCH + CELL_SIZE;
export const GRID_HEIGHT = (ROW_COUNT - 1) * CELL_PITCH + CELL_SIZE;

interface LotGridGeometry {
  /** The smallest of 1, 2, 5, 10, 20… with which the lots fit the grid. */
  lotsPerCell: number;
  /** From the bottom left. `filledFraction` is between 0 and 1. */
  cells: { x: number; y: number; filledFraction: number }[];
}

export function getLotGridGeometry(lots: number): LotGridGeometry {
  const cellCount = COLUMN_COUNT * ROW_COUNT;
  const minLotsPerCell = Math.ceil(lots / cellCount);
  const magnitude = 10 ** Math.floor(Math.log10(minLotsPerCell));
  const lotsPerCell =
    magnitude * ([1, 2, 5].find((step) => step * magnitude >= minLotsPerCell) ?? 10);
  const cells = range(cellCount).map((index) => ({
    x: (index % COLUMN_COUNT) * CELL_PITCH,
    y: (ROW_COUNT - 1 - Math.floor(index / COLUMN_COUNT)) * CELL_PITCH,
    filledFraction: Math.max(0, Math.min(1, lots / lotsPerCell - index)),
  }));
  return { lotsPerCell, cells };
}
