import { findPartitionIndex } from '@shared/lib/findPartitionIndex';

type Comparator<Item> = (first: Item, second: Item) => number;

const NO_ITEMS: readonly never[] = [];

function insertItem<Item>(
  items: Item[],
  newItem: Item,
  compare: Comparator<Item>,
): void {
  const index = findPartitionIndex(
    items.length,
    itemIndex => compare(items[itemIndex] as Item, newItem) < 0,
  );
  items.splice(index, 0, newItem);
}

/** Returns `sortedItems` and `newItems` in the order of `compare`. Mutates both. */
export function insertSorted<Item>(
  sortedItems: Item[] | undefined,
  newItems: Item[] | null,
  compare: Comparator<Item>,
): readonly Item[] {
  if (!newItems) {
    return sortedItems ?? NO_ITEMS;
  }
  if (!sortedItems?.length) {
    return newItems.sort(compare);
  }
  for (const newItem of newItems) {
    insertItem(sortedItems, newItem, compare);
  }
  return sortedItems;
}
