/** Sorts a copy of `rows` by each key in turn, descending with nulls last, and then by code. */
export function sortRowsDescending<Row extends { code: string }>(
  rows: Row[],
  ...keys: ((row: Row) => number | null)[]
): Row[] {
  return [...rows].sort((left, right) => {
    for (const getKey of keys) {
      const leftKey = getKey(left) ?? -Infinity;
      const rightKey = getKey(right) ?? -Infinity;
      if (leftKey !== rightKey) return leftKey > rightKey ? -1 : 1;
    }
    return left.code < right.code ? -1 : 1;
  });
}
