import type { Lexicon, Word } from './lexicon';
import { matchTerms, type TermMatch } from './match-terms';
import { respellCompounds } from './respell-compounds';
import { tokenizeText } from './tokenize-text';
import type { Vocabulary } from './vocabulary';

const MAX_REMEDY_WORD_COUNT = 3;
const MIN_NEW_PHRASE_PREFIX_LENGTH = 3;
const TRAILING_SEPARATOR = /[\s.,!?]$/;

export interface QueryWord extends Word {
  /** Counts stop words too, so consecutive indexes mean adjacent words. */
  index: number;
  termMatches: TermMatch[];
  /** The last word, while no separator follows it. */
  isUnfinished: boolean;
  /** Comes after a location preposition: "my jeans" in "mud on my jeans". */
  isLocation: boolean;
  /** May describe the item rather than the stain: "cream" in "cream jumper". */
  describesItem: boolean;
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

/** False for the "m" of "coffee on m", which would otherwise select "coffee with milk". */
function canCompleteLastWord(words: Word[]): boolean {
  const lastWord = words[words.length - 1];
  const earlierWords = words.slice(0, -1);
  const startsNewPhrase = earlierWords.at(-1)?.role === 'stop' && !earlierWords.every(isFiller);
  if (!startsNewPhrase) {
    return true;
  }
  return lastWord.role !== 'stop' && lastWord.text.length >= MIN_NEW_PHRASE_PREFIX_LENGTH;
}

/** Returns the words of query that can match a name, or [] when query is only filler. */
export function parseQuery(query: string, vocabulary: Vocabulary, lexicon: Lexicon): QueryWord[] {
  const typedWords = tokenizeText(query).map(lexicon.analyzeToken);
  const words = respellCompounds(typedWords, vocabulary, lexicon);
  const unfinishedWord = TRAILING_SEPARATOR.test(query) ? undefined : words.at(-1);
  // A single stop word may be the start of a name: "to" of "tomato", «как» of «какао».
  const isStopWordPrefix = words.length === 1 && unfinishedWord?.role === 'stop';
  if (words.every(isFiller) && !isStopWordPrefix) {
    return [];
  }

  const remedyWords = findRemedyWords(words, lexicon);
  const prepositionIndex = words.findIndex(lexicon.isLocationPreposition);

  return words.flatMap((word, index) => {
    const isUnfinished = word === unfinishedWord;
    const isPrefix = isUnfinished && canCompleteLastWord(words);
    if (word.role === 'stop' && !isPrefix) {
      return [];
    }
    const isLocation = prepositionIndex !== -1 && index > prepositionIndex;
    const nextRole = words[index + 1]?.role;
    return {
      ...word,
      index,
      termMatches: matchTerms(word, isPrefix, vocabulary, lexicon),
      isUnfinished,
      isLocation,
      describesItem:
        nextRole === 'item' ||
        nextRole === 'attribute' ||
        (isLocation && word.role === 'attribute'),
      isRemedy: remedyWords.includes(word),
    };
  });
}
