const MAX_LISTED_VIOLATION_COUNT = 20;

/** Removes duplicates and truncates, so that a failed comparison with [] stays readable. */
export function summarizeViolations(violations: string[]): string[] {
  const distinct = [...new Set(violations)];
  const omittedCount = distinct.length - MAX_LISTED_VIOLATION_COUNT;
  return omittedCount > 0
    ? [...distinct.slice(0, MAX_LISTED_VIOLATION_COUNT), `and ${omittedCount} more`]
    : distinct;
}

/** Returns the ids of the items for which isViolation is true. */
export function listViolations<T extends { id: string }>(
  items: T[],
  isViolation: (item: T) => boolean
): string[] {
  return summarizeViolations(items.filter(isViolation).map(item => item.id));
}
