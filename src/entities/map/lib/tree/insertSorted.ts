import { findPartitionIndex } from '@shared/lib/findPartitionIndex';

const NO_ITEMS: readonly never[] = [];

/**
 * Merges `newItems` into a copy of `sortedItems` in the order of `compare`.
 * Sorts `newItems` in place.
 */
export function insertSorted<Item>(
  sortedItems: readonly Item[] | undefined,
  newItems: Item[] | null,
  compare: (first: Item, second: Item) => number,
): readonly Item[] {
  if (!newItems) {
    return sortedItems ?? NO_ITEMS;
  }
  newItems.sort(compare);
  if (!sortedItems?.length) {
    return newItems;
  }
  const items: Item[] = [];
  let copiedCount = 0;
  for (const newItem of newItems) {
    const precedingCount = findPartitionIndex(
      sortedItems.length,
      index => compare(sortedItems[index] as Item, newItem) < 0,
    );
    while (copiedCount < precedingCount) {
      items.push(sortedItems[copiedCount++] as Item);
    }
    items.push(newItem);
  }
  return items.concat(sortedItems.slice(copiedCount));
}
