export const NO_BREAK_SPACE = '\u00A0';
// \b does not recognize Cyrillic letters.
const NO_BREAK_PATTERN = /\d |[Dd]o not |(?<![А-яЁё])[Нн]е /g;

export function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function uppercaseFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins labels with a middle dot that never starts a line. */
export function joinLabels(labels: string[]): string {
  return labels.join(`${NO_BREAK_SPACE}· `);
}

/** Joins capitalised phrases into one: "Wool, delicate". */
export function joinPhrases(phrases: string[]): string {
  return uppercaseFirst(phrases.map(lowercaseFirst).join(', '));
}

/** Keeps a number with its unit and a negation with its verb, so that a line break cannot mislead. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(NO_BREAK_PATTERN, match => match.replaceAll(' ', NO_BREAK_SPACE));
}
