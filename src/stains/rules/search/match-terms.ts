import type { Lexicon, Word } from './lexicon';
import type { Term, Vocabulary } from './vocabulary';
import { findByPrefix, findWithinDistance, listTranspositions } from './word-trees';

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

/** Ignores the last letters, so that "deoder" keeps finding what "deod" found. */
function findMistypedCompletions({ text }: Word, vocabulary: Vocabulary): Term[] {
  const minLength = Math.max(MIN_APPROXIMATE_LENGTH, text.length - MAX_MISTYPED_SUFFIX_LENGTH);
  for (let length = text.length - 1; length >= minLength; length--) {
    const completions = findByPrefix(vocabulary.termTrees, text.slice(0, length));
    if (completions.length > 0) {
      return completions;
    }
  }
  return [];
}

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

function findCorrections(
  word: Word,
  maxDistance: number,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): Term[] {
  const closeTerms = [
    ...findTranspositions(word, vocabulary),
    ...findHomophones(word, vocabulary, lexicon),
    ...findWithinDistance(vocabulary.termTrees, word.text, 1),
  ];
  if (closeTerms.length > 0 || maxDistance === 1 || word.text.length < MIN_TWO_EDIT_LENGTH) {
    return closeTerms;
  }
  return findWithinDistance(vocabulary.termTrees, word.text, maxDistance);
}

/** Returns the terms that word stands for as it is spelled, closest kind first. */
export function matchTerms(
  word: Word,
  isPrefix: boolean,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): TermMatch[] {
  const exactTerm = vocabulary.termsByText.get(word.text);
  return [
    ...createMatches(exactTerm ? [exactTerm] : [], 'exact'),
    ...createMatches(vocabulary.termsByStem.get(word.stem) ?? [], 'inflection'),
    ...createMatches(findNouns(word, vocabulary, lexicon), 'adjective'),
    ...createMatches(isPrefix ? findByPrefix(vocabulary.termTrees, word.text) : [], 'prefix'),
  ];
}

/** True when word, for which matchTerms found nothing, may be an abbreviation or a typo. */
export function isCorrectable(word: Word): boolean {
  return word.role === 'substance' && word.text.length >= MIN_APPROXIMATE_LENGTH;
}

/** Returns the terms that word may be a typo or an abbreviation of, closest kind first. */
export function matchTermsApproximately(
  word: Word,
  { isPrefix, maxDistance }: { isPrefix: boolean; maxDistance: number },
  vocabulary: Vocabulary,
  lexicon: Lexicon
): TermMatch[] {
  const corrections = findCorrections(word, maxDistance, vocabulary, lexicon);
  if (corrections.length === 0 && isPrefix) {
    return createMatches(findMistypedCompletions(word, vocabulary), 'prefix');
  }
  return [
    ...createMatches(corrections, 'typo'),
    ...createMatches(findByPrefix(vocabulary.termTrees, word.text), 'prefix'),
  ];
}
