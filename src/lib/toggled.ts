/** A copy with the item taken out if it was there, and put in if it was not. */
export function toggled<T>(items: Iterable<T>, item: T): Set<T> {
  const copy = new Set(items);
  if (!copy.delete(item)) copy.add(item);
  return copy;
}
