import SearchableMap from 'minisearch/SearchableMap';

/**
 * One MiniSearch radix tree per first letter. A different first letter is rarely a typo ("dime" is
 * not "lime"), so a lookup visits one tree only.
 */
export type WordTrees<Value> = Map<string, SearchableMap<Value>>;

export function addWord<Value>(trees: WordTrees<Value>, text: string, value: Value): void {
  const tree = trees.get(text[0]) ?? new SearchableMap<Value>();
  trees.set(text[0], tree.set(text, value));
}

export function findByPrefix<Value>(trees: WordTrees<Value>, prefix: string): Value[] {
  const tree = trees.get(prefix[0]);
  return tree ? [...tree.atPrefix(prefix).values()] : [];
}

export function findWithinDistance<Value>(
  trees: WordTrees<Value>,
  text: string,
  maxDistance: number
): Value[] {
  const tree = trees.get(text[0]);
  return tree ? Array.from(tree.fuzzyGet(text, maxDistance).values(), ([value]) => value) : [];
}

/** Levenshtein distance counts a swap of adjacent letters as 2 edits, so swaps are looked up. */
export function listTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2)
  );
}
