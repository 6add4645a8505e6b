type Comparator<Item> = (first: Item, second: Item) => number;

/** Adds `newItems` to `orderedItems` with a binary search each, instead of sorting everything. */
export function mergeIntoOrder<Item>(
  orderedItems: readonly Item[],
  newItems: readonly Item[],
  compareItems: Comparator<Item>,
): Item[] {
  const merged: Item[] = [];
  let start = 0;
  for (const item of [...newItems].sort(compareItems)) {
    const end = findInsertionIndex(orderedItems, item, compareItems);
    for (const earlierItem of orderedItems.slice(start, end)) merged.push(earlierItem);
    merged.push(item);
    start = end;
  }
  return merged.concat(orderedItems.slice(start));
}

function findInsertionIndex<Item>(
  orderedItems: readonly Item[],
  item: Item,
  compareItems: Comparator<Item>,
): number {
  let low = 0;
  let high = orderedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareItems(orderedItems[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
