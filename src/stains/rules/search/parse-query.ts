import type { Lexicon, Word } from './lexicon';
import { matchTerms, type TermMatch } from './match-terms';
import { normalizeCompounds } from './normalize-compounds';
import { tokenizeText } from './tokenize-text';
import type { Vocabulary } from './vocabulary';

const MAX_REMEDY_WORD_COUNT = 3;
const MAX_FRAGMENT_LENGTH = 2;
const TRAILING_SEPARATOR = /[\s.,!?]$/;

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
  /** Part of a remedy phrase: "baking soda". */
  isRemedy: boolean;
}

function isFiller(word: Word): boolean {
  return word.role === 'stop' || word.role === 'generic';
}

function findRemedyWords(words: Word[], lexicon: Lexicon): Word[] {
  const remedyWords: Word[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(start + MAX_REMEDY_WORD_COUNT, words.length);
    for (let end = start + 1; end <= maxEnd; end++) {
      const phrase = words.slice(start, end);
      if (lexicon.isRemedy(phrase)) {
        remedyWords.push(...phrase);
      }
    }
  }
  return remedyWords;
}

function endsPhrase(words: Word[]): boolean {
  return words.at(-1)?.role === 'stop' && !words.every(isFiller);
}

/** Returns the words of query that can match a name, or [] when query is only filler. */
export function parseQuery(query: string, vocabulary: Vocabulary, lexicon: Lexicon): QueryWord[] {
  const typedWords = tokenizeText(query).map(lexicon.analyzeToken);
  const words = normalizeCompounds(typedWords, vocabulary, lexicon);
  const unfinishedWord = TRAILING_SEPARATOR.test(query) ? undefined : words.at(-1);
  // A single stop word may be the start of a name: "to" of "tomato", «как» of «какао».
  const isStopWordPrefix = words.length === 1 && unfinishedWord?.role === 'stop';
  if (words.every(isFiller) && !isStopWordPrefix) {
    return [];
  }

  const remedyWords = findRemedyWords(words, lexicon);
  const prepositionIndex = words.findIndex(lexicon.isLocationPreposition);

  return words.flatMap((word, index) => {
    const earlierWords = words.slice(0, index);
    const isUnfinished = word === unfinishedWord;
    const isFragment =
      isUnfinished && (word.role === 'stop' || word.text.length <= MAX_FRAGMENT_LENGTH);
    // Completing the "m" of "coffee on m" would select "coffee with milk".
    const isPrefix = isUnfinished && !(isFragment && endsPhrase(earlierWords));
    if (word.role === 'stop' && !isPrefix) {
      return [];
    }
    const isLocation = prepositionIndex !== -1 && index > prepositionIndex;
    const nextRole = words[index + 1]?.role;
    const describesItem =
      nextRole === 'item' || nextRole === 'attribute' || (isLocation && word.role === 'attribute');
    const isNegated = index > 0 && lexicon.isNegation(words[index - 1]);
    return {
      ...word,
      index: earlierWords.filter(({ role }) => role !== 'stop').length,
      termMatches: matchTerms(word, isPrefix, vocabulary, lexicon),
      isUnfinished,
      isFragment,
      isLocation,
      isContextOnly: describesItem || isNegated,
      isRemedy: remedyWords.includes(word),
    };
  });
}
