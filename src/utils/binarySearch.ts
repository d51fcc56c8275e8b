/** Binary search over any ordered range. */

/** Returns the first index in [0, length] at which `isBeforeTarget` is false. */
export function findLowerBound(length: number, isBeforeTarget: (index: number) => boolean): number {
    let low = 0;
    let high = length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (isBeforeTarget(middle)) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** Returns the index at which `item` is, or belongs, in `items` sorted by `compare`. */
export function findSortedIndex<Item>(
    items: readonly Item[],
    item: Item,
    compare: (first: Item, second: Item) => number,
): number {
    return findLowerBound(items.length, (index) => compare(items[index], item) < 0);
}
