import { tokenizeText } from './tokenize-text';

/** Returns the tokens of text with a space on both sides of each, the form that phrases match. */
export function normalizeText(text: string): string {
  return ` ${tokenizeText(text).join(' ')} `;
}

/** Returns a part of a phrase that matches any phrase of phraseList. */
export function groupPhrases(phraseList: string): string {
  const alternatives = phraseList
    .split(',')
    .map(phrase => phrase.trim())
    .join('|');
  return `(?:${alternatives})`;
}

/**
 * Returns a global pattern that matches any phrase of phraseList in a normalizeText result.
 * Phrases are comma-separated and spelled as tokens; `*` matches the rest of a word.
 */
export function compilePhrases(phraseList: string): RegExp {
  return new RegExp(` ${groupPhrases(phraseList).replaceAll('*', '[^ ]*')}(?= )`, 'g');
}

export function hasPhrase(normalizedText: string, phrases: RegExp): boolean {
  return normalizedText.search(phrases) !== -1;
}
