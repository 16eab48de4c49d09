const NO_BREAK_SPACE = '\u00A0';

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

/** Keeps a number on the same line as its unit, so that a dose is not misread. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}
