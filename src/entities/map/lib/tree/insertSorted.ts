import { findPartitionIndex } from '@shared/lib/findPartitionIndex';

const NO_ITEMS: readonly never[] = [];

function isSorted<Item>(
  items: readonly Item[],
  compare: (first: Item, second: Item) => number,
): boolean {
  for (let index = 1; index < items.length; index++) {
    if (compare(items[index - 1] as Item, items[index] as Item) > 0) {
      return false;
    }
  }
  return true;
}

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
  // Records are mostly stored in order, and `sort` is slow on many short arrays.
  if (!isSorted(newItems, compare)) {
    newItems.sort(compare);
  }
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
