/** Returns the index of the first item that fails `isBefore`. Passing items must all come first. */
export function findPartitionIndex<Item>(
  orderedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = orderedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(orderedItems[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the items for which `compareItem` is 0. Its sign must not decrease along the array. */
export function sliceEqualRange<Item>(
  orderedItems: readonly Item[],
  compareItem: (item: Item) => number,
): Item[] {
  return orderedItems.slice(
    findPartitionIndex(orderedItems, (item) => compareItem(item) < 0),
    findPartitionIndex(orderedItems, (item) => compareItem(item) <= 0),
  );
}
