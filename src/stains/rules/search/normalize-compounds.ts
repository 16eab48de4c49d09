import type { Lexicon, Word } from './lexicon';
import type { Vocabulary } from './vocabulary';
import { hasPrefix } from './word-trees';

const MIN_FIRST_PART_LENGTH = 3;

/** True when some name has firstText directly followed by a word that starts with secondPrefix. */
function hasWordPair(vocabulary: Vocabulary, firstText: string, secondPrefix: string): boolean {
  const firstTerm = vocabulary.termsByText.get(firstText);
  if (!firstTerm) {
    return false;
  }
  return firstTerm.names.some(({ terms }) =>
    terms[terms.indexOf(firstTerm) + 1]?.text.startsWith(secondPrefix)
  );
}

function joinWords(
  first: Word,
  second: Word,
  vocabulary: Vocabulary,
  lexicon: Lexicon
): Word | null {
  if (second.role === 'stop' || !hasPrefix(vocabulary.termTrees, first.text + second.text[0])) {
    return null;
  }
  const compound = lexicon.analyzeToken(first.text + second.text);
  // The stemmer can strip a short second word as if it were an ending of the first.
  const hasBothParts = compound.stem.length > first.text.length + 1;
  const isIndexed = hasBothParts && vocabulary.termsByStem.has(compound.stem);
  return isIndexed && !hasWordPair(vocabulary, first.text, second.text) ? compound : null;
}

function splitWord(word: Word, vocabulary: Vocabulary, lexicon: Lexicon): Word[] {
  if (word.role !== 'substance' || vocabulary.termsByStem.has(word.stem)) {
    return [word];
  }
  for (let index = MIN_FIRST_PART_LENGTH; index < word.text.length; index++) {
    const firstText = word.text.slice(0, index);
    const secondText = word.text.slice(index);
    if (
      hasWordPair(vocabulary, firstText, secondText) &&
      !hasPrefix(vocabulary.termTrees, word.text)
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
