import type { Lexicon, Word } from './lexicon';
import type { Term, Vocabulary } from './vocabulary';
import { findByPrefix } from './word-trees';

const MIN_FIRST_PART_LENGTH = 3;

/** True when some name has firstText directly followed by a word that starts with secondPrefix. */
function hasWordPair(vocabulary: Vocabulary, firstText: string, secondPrefix: string): boolean {
  const firstTerm = vocabulary.termsByText.get(firstText);
  if (!firstTerm) {
    return false;
  }
  const hasPair = ({ terms }: { terms: Term[] }) =>
    terms[terms.indexOf(firstTerm) + 1]?.text.startsWith(secondPrefix);
  return firstTerm.names.some(hasPair) || firstTerm.productNames.some(hasPair);
}

function isKnownWord(word: Word, vocabulary: Vocabulary): boolean {
  return word.role !== 'substance' || vocabulary.termsByStem.has(word.stem);
}

function joinWords(
  first: Word,
  second: Word,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): Word | null {
  const text = first.text + second.text;
  // Avoids stemming every pair of unknown words.
  const isPossibleCompound =
    vocabulary.termsByText.has(text) ||
    isKnownWord(first, vocabulary) ||
    isKnownWord(second, vocabulary);
  if (second.role === 'stop' || !isPossibleCompound) {
    return null;
  }
  const compound = lexicon.analyzeToken(text);
  // The stemmer can strip a short second word as if it were an ending of the first.
  const hasBothParts = compound.stem.length > first.text.length + 1;
  const isIndexed = hasBothParts && vocabulary.termsByStem.has(compound.stem);
  return isIndexed && !hasWordPair(vocabulary, first.text, second.text) ? compound : null;
}

function splitWord(word: Word, vocabulary: Vocabulary, lexicon: Lexicon): Word[] {
  if (isKnownWord(word, vocabulary)) {
    return [word];
  }
  for (let index = MIN_FIRST_PART_LENGTH; index < word.text.length; index++) {
    const firstText = word.text.slice(0, index);
    const secondText = word.text.slice(index);
    if (
      hasWordPair(vocabulary, firstText, secondText) &&
      findByPrefix(vocabulary.termTrees, word.text).length === 0
    ) {
      return [firstText, secondText].map(lexicon.analyzeToken);
    }
  }
  return [word];
}

/** Spells compounds as the names do: "sun screen" → "sunscreen", "icecream" → "ice cream". */
export function normalizeCompounds(
  words: Word[],
  vocabulary: Vocabulary,
  lexicon: Lexicon
): Word[] {
  const joinedWords: Word[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    const compound = previousWord && joinWords(previousWord, word, vocabulary, lexicon);
    if (compound) {
      joinedWords.pop();
    }
    joinedWords.push(compound ?? word);
  }
  return joinedWords.flatMap(word => splitWord(word, vocabulary, lexicon));
}
