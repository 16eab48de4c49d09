const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** With the u flag a surrogate pair is one code point, so only an unpaired half matches. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  // Unlike [...text].length, this allocates no array element per character.
  return text.replace(SURROGATE_PAIR_PATTERN, '_').length;
}

/**
 * Removes U+0000, at which iOS truncates stored text, and replaces unpaired surrogates, which
 * UTF-8 cannot encode.
 */
export function sanitizeNote(note: string): string {
  return note.replaceAll('\u0000', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}
