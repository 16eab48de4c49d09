import type { Lexicon, Word } from './lexicon';
import { isCorrectable, matchTerms, matchTermsApproximately, type TermMatch } from './match-terms';
import { normalizeCompounds } from './normalize-compounds';
import type { Vocabulary } from './vocabulary';

/**
 * The edit distance allowed for the first, second, … unknown word. Later ones are not corrected,
 * which bounds the cost of a query. Correctly spelled words are not limited.
 */
const MAX_DISTANCES = [2, 1, 1, 1];
const MAX_FRAGMENT_LENGTH = 2;
/** Bounds the number of prefix matches in a long query. */
const MAX_WORDS_BEFORE_FRAGMENT = 8;

export interface QueryWord extends Word {
  /** Index among the words that are not stop words. */
  index: number;
  termMatches: TermMatch[];
  /** The last word, while no separator follows it. */
  isUnfinished: boolean;
  /** Unfinished, and a stop word or too short to tell what it will become. */
  isFragment: boolean;
  /** Comes after a location preposition: "my jeans" in "mud on my jeans". */
  isLocation: boolean;
  /** Describes the item or is negated: "cream" in "cream jumper" and in "no cream". */
  isContextOnly: boolean;
  /** Negated, or between a location preposition and its item: "on my Diesel jeans". */
  isExcluded: boolean;
  /** Part of a remedy phrase: "baking soda". */
  isRemedy: boolean;
}

function isStopOrGeneric(word: Word): boolean {
  return word.role === 'stop' || word.role === 'generic';
}

function findRemedyWords(words: Word[], lexicon: Lexicon): Word[] {
  return words.flatMap((word, start) =>
    lexicon
      .listRemedies(word)
      .filter(stems => stems.every((stem, offset) => words[start + offset]?.stem === stem))
      .flatMap(stems => words.slice(start, start + stems.length))
  );
}

function shouldCompleteFragment(earlierWords: Word[]): boolean {
  // Completing the "m" of "coffee on m" would select "coffee with milk".
  const endsPhrase = earlierWords.at(-1)?.role === 'stop' && !earlierWords.every(isStopOrGeneric);
  return !endsPhrase && earlierWords.length <= MAX_WORDS_BEFORE_FRAGMENT;
}

function analyzeWords(normalizedQuery: string, vocabulary: Vocabulary, lexicon: Lexicon): Word[] {
  const words = normalizedQuery
    .split(' ')
    .filter(token => token !== '')
    .map(token => {
      // An indexed word is not stemmed again. The copy keeps repeated words distinct.
      const { text, stem, role } = vocabulary.termsByText.get(token) ?? lexicon.analyzeToken(token);
      return { text, stem, role };
    });
  return normalizeCompounds(words, vocabulary, lexicon);
}

/** Returns the words of normalizedQuery that can match a name, or [] when it is only filler. */
export function parseQuery(
  normalizedQuery: string,
  isLastWordFinished: boolean,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): QueryWord[] {
  const text = normalizedQuery.replace(lexicon.ignoredPhrases, '');
  const words = analyzeWords(text, vocabulary, lexicon);
  const unfinishedWord = isLastWordFinished ? undefined : words.at(-1);
  // A single stop word may be the start of a name: "to" of "tomato", «как» of «какао».
  const isStopWordPrefix =
    normalizedQuery.trim() === unfinishedWord?.text && unfinishedWord.role === 'stop';
  if (words.every(isStopOrGeneric) && !isStopWordPrefix) {
    return [];
  }

  const remedyWords = findRemedyWords(words, lexicon);
  const prepositionIndex = words.findIndex(lexicon.isLocationPreposition);
  const itemIndex = words.findIndex(
    ({ role }, index) => role === 'item' && index > prepositionIndex
  );
  const queryWords: QueryWord[] = [];
  let unknownWordCount = 0;

  words.forEach((word, index) => {
    const isUnfinished = word === unfinishedWord;
    const isFragment =
      isUnfinished && (word.role === 'stop' || word.text.length <= MAX_FRAGMENT_LENGTH);
    const isPrefix = isUnfinished && (!isFragment || shouldCompleteFragment(words.slice(0, index)));
    if (word.role === 'stop' && !isPrefix) {
      return;
    }
    let termMatches = matchTerms(word, isPrefix, vocabulary, lexicon);
    const maxDistance = MAX_DISTANCES.at(unknownWordCount);
    if (termMatches.length === 0 && maxDistance !== undefined && isCorrectable(word)) {
      termMatches = matchTermsApproximately(word, { isPrefix, maxDistance }, vocabulary, lexicon);
      unknownWordCount += 1;
    }
    const isLocation = prepositionIndex !== -1 && index > prepositionIndex;
    const nextRole = words[index + 1]?.role;
    const describesItem =
      nextRole === 'item' || nextRole === 'attribute' || (isLocation && word.role === 'attribute');
    const isNegated = index > 0 && lexicon.isNegation(words[index - 1]);
    queryWords.push({
      text: word.text,
      stem: word.stem,
      role: word.role,
      index: queryWords.length,
      termMatches,
      isUnfinished,
      isFragment,
      isLocation,
      isContextOnly: describesItem || isNegated,
      isExcluded: isNegated || (describesItem && isLocation && index < itemIndex),
      isRemedy: remedyWords.includes(word),
    });
  });
  return queryWords;
}
