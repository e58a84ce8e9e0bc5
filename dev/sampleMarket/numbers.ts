export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToCents(value: number): number {
  return Math.round(value * 100) / 100;
}

export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Like `items.at(index)`, but throws when `index` is out of range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`Index ${index} is outside ${items.length} items`);
  return item;
}
