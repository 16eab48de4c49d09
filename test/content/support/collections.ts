/** Returns the groups of items that share a key, in order of first occurrence. */
export function groupBy<T>(items: T[], getKey: (item: T) => unknown): T[][] {
  const groupsByKey = new Map<unknown, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key) ?? [];
    group.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Keeps the first item for each key. */
export function deduplicateByKey<T>(items: T[], getKey: (item: T) => unknown): T[] {
  return groupBy(items, getKey).map(([first]) => first);
}
