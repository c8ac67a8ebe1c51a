/**
 * Returns the index of the first item that satisfies `predicate`, or `items.length`. The items must be
 * ordered so that all items that satisfy it come last.
 */
export function findFirstIndex<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}
