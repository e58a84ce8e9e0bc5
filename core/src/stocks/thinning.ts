interface ThinningOptions {
  startIndex: number;
  bucketCount: number;
  /** Kept whatever their values. Those before `startIndex` are ignored. */
  requiredIndexes: number[];
}

/**
 * Returns the ascending indexes to chart: the first and last, the required ones, and the minimum
 * and maximum of each of `bucketCount` equal buckets. Indexes of NaN are never returned.
 */
export function selectThinnedIndexes(
  values: Float64Array,
  { startIndex, bucketCount, requiredIndexes }: ThinningOptions,
): number[] {
  const indexes = [startIndex, values.length - 1, ...requiredIndexes];
  const bucketSize = Math.ceil((values.length - startIndex) / bucketCount);
  for (let bucketStart = startIndex; bucketStart < values.length; bucketStart += bucketSize) {
    const bucketEnd = Math.min(bucketStart + bucketSize, values.length);
    let minIndex = bucketStart;
    let maxIndex = bucketStart;
    let min = Infinity;
    let max = -Infinity;
    for (let index = bucketStart; index < bucketEnd; index++) {
      const value = values[index] ?? NaN;
      if (value < min) {
        min = value;
        minIndex = index;
      }
      if (value >= max) {
        max = value;
        maxIndex = index;
      }
    }
    indexes.push(minIndex, maxIndex);
  }

  const selected: number[] = [];
  let previousIndex = startIndex - 1;
  for (const index of new Int32Array(indexes).sort()) {
    if (index <= previousIndex || !Number.isFinite(values[index])) continue;
    selected.push(index);
    previousIndex = index;
  }
  return selected;
}
