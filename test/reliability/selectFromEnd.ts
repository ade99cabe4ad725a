/** Indexes `items` cyclically from the end. Undefined only if it is empty. */
export function selectFromEnd<Item>(
  items: readonly Item[],
  offset = 0,
): Item | undefined {
  return items[items.length - 1 - (offset % items.length)];
}
