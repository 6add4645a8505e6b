import { findPartitionIndex } from "./binary-search";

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
    const end = findPartitionIndex(orderedItems, (other) => compareItems(other, item) < 0);
    for (const earlierItem of orderedItems.slice(start, end)) merged.push(earlierItem);
    merged.push(item);
    start = end;
  }
  return merged.concat(orderedItems.slice(start));
}
