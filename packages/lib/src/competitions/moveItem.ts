/** Returns a copy of `items` with `movedItem` at `targetIndex`, or last when `targetIndex` is past the end. */
export function moveItem<Item>(items: readonly Item[], movedItem: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((item) => item !== movedItem);
  return [...otherItems.slice(0, targetIndex), movedItem, ...otherItems.slice(targetIndex)];
}
