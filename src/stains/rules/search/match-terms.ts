import type { Lexicon, Word } from './lexicon';
import type { Term, Vocabulary } from './vocabulary';

/** Shorter words have too many unrelated neighbours to be treated as abbreviations or typos. */
const MIN_APPROXIMATE_LENGTH = 4;
const MAX_MISTYPED_SUFFIX_LENGTH = 3;
const MIN_TWO_EDIT_LENGTH = 8;

export type MatchKind = 'exact' | 'inflection' | 'adjective' | 'typo' | 'prefix';

export interface TermMatch {
  term: Term;
  kind: MatchKind;
}

function createMatches(terms: Term[], kind: MatchKind): TermMatch[] {
  return terms.map(term => ({ term, kind }));
}

function findNouns(word: Word, vocabulary: Vocabulary, lexicon: Lexicon): Term[] {
  const nounStems = word.role === 'substance' ? lexicon.getNounStems(word.stem) : [];
  return nounStems.flatMap(stem => vocabulary.termsByStem.get(stem) ?? []);
}

export function findCompletions(prefix: string, vocabulary: Vocabulary): Term[] {
  return [...vocabulary.termsByText.atPrefix(prefix).values()];
}

/** Ignores the last letters, so that "deoder" keeps finding what "deod" found. */
function findMistypedCompletions({ text }: Word, vocabulary: Vocabulary): Term[] {
  const minLength = Math.max(MIN_APPROXIMATE_LENGTH, text.length - MAX_MISTYPED_SUFFIX_LENGTH);
  for (let length = text.length - 1; length >= minLength; length--) {
    const completions = findCompletions(text.slice(0, length), vocabulary);
    if (completions.length > 0) {
      return completions;
    }
  }
  return [];
}

function listTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2)
  );
}

/** Levenshtein distance counts a swap of adjacent letters as 2 edits, so swaps are looked up. */
function findTranspositions({ text, stem }: Word, vocabulary: Vocabulary): Term[] {
  return [
    ...listTranspositions(text).flatMap(swapped => vocabulary.termsByText.get(swapped) ?? []),
    ...listTranspositions(stem).flatMap(swapped => vocabulary.termsByStem.get(swapped) ?? []),
  ];
}

function findHomophones({ stem }: Word, vocabulary: Vocabulary, lexicon: Lexicon): Term[] {
  const key = lexicon.getPhoneticKey(stem);
  return key.length < MIN_APPROXIMATE_LENGTH ? [] : vocabulary.termsByPhoneticKey.get(key) ?? [];
}

/** A different first letter is rarely a typo: "dime" is not "lime", and "cart" is not "tart". */
function findWithinDistance({ text }: Word, vocabulary: Vocabulary, maxDistance: number): Term[] {
  return [...vocabulary.termsByText.fuzzyGet(text, maxDistance).values()]
    .map(([term]) => term)
    .filter(term => term.text[0] === text[0]);
}

function findCorrections(word: Word, vocabulary: Vocabulary, lexicon: Lexicon): Term[] {
  const closeTerms = [
    ...findTranspositions(word, vocabulary),
    ...findHomophones(word, vocabulary, lexicon),
    ...findWithinDistance(word, vocabulary, 1),
  ];
  if (closeTerms.length > 0 || word.text.length < MIN_TWO_EDIT_LENGTH) {
    return closeTerms;
  }
  return findWithinDistance(word, vocabulary, 2);
}

/**
 * Returns the terms that word may stand for, closest kind first. Only a word that is unknown to
 * both vocabulary and lexicon is treated as an abbreviation or a typo.
 */
export function matchTerms(
  word: Word,
  isPrefix: boolean,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): TermMatch[] {
  const exactTerm = vocabulary.termsByText.get(word.text);
  const matches = [
    ...createMatches(exactTerm ? [exactTerm] : [], 'exact'),
    ...createMatches(vocabulary.termsByStem.get(word.stem) ?? [], 'inflection'),
    ...createMatches(findNouns(word, vocabulary, lexicon), 'adjective'),
    ...createMatches(isPrefix ? findCompletions(word.text, vocabulary) : [], 'prefix'),
  ];
  const isUnknown = matches.length === 0 && word.role === 'substance';
  if (!isUnknown || word.text.length < MIN_APPROXIMATE_LENGTH) {
    return matches;
  }
  const corrections = findCorrections(word, vocabulary, lexicon);
  if (corrections.length === 0 && isPrefix) {
    return createMatches(findMistypedCompletions(word, vocabulary), 'prefix');
  }
  return [
    ...createMatches(corrections, 'typo'),
    ...createMatches(findCompletions(word.text, vocabulary), 'prefix'),
  ];
}
