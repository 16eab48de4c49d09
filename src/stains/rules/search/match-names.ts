import type { TermMatch } from './match-terms';
import type { QueryWord } from './parse-query';
import type { StainName } from './vocabulary';

export interface WordMatch extends TermMatch {
  queryWord: QueryWord;
}

export interface NameMatch {
  name: StainName;
  /** In query order. No query word and no term occurs twice. */
  wordMatches: WordMatch[];
}

export function isSubstanceMatch({ queryWord, term }: WordMatch): boolean {
  return queryWord.role === 'substance' && term.role === 'substance';
}

export function getQueryWords({ wordMatches }: NameMatch): QueryWord[] {
  return wordMatches.map(({ queryWord }) => queryWord);
}

/** True when only stop words are between the matched words. */
export function isContiguous({ wordMatches }: NameMatch): boolean {
  const firstIndex = wordMatches[0].queryWord.index;
  return wordMatches.every(({ queryWord }, index) => queryWord.index === firstIndex + index);
}

function collectNameMatches(queryWords: QueryWord[]): NameMatch[] {
  const matchesByName = new Map<StainName, NameMatch>();
  for (const queryWord of queryWords) {
    for (const { term, kind } of queryWord.termMatches) {
      const wordMatch = { queryWord, term, kind };
      for (const name of term.names) {
        const wordMatches = matchesByName.get(name)?.wordMatches;
        if (!wordMatches) {
          matchesByName.set(name, { name, wordMatches: [wordMatch] });
        } else if (
          wordMatches.every(other => other.queryWord !== queryWord && other.term !== term)
        ) {
          wordMatches.push(wordMatch);
        }
      }
    }
  }
  return [...matchesByName.values()];
}

/** "olive oil shirt" names olive oil, but "wine on white shirt" does not name white wine. */
function removeContextOnlyWords(match: NameMatch): NameMatch {
  const { name, wordMatches } = match;
  const head = wordMatches.find(word => isSubstanceMatch(word) && !word.queryWord.isContextOnly);
  if (!head) {
    return match;
  }
  const isAlignedWithHead = ({ queryWord, term }: WordMatch) =>
    queryWord.isLocation === head.queryWord.isLocation &&
    queryWord.index - head.queryWord.index ===
      name.terms.indexOf(term) - name.terms.indexOf(head.term);
  return {
    name,
    wordMatches: wordMatches.filter(
      word => !word.queryWord.isContextOnly || isAlignedWithHead(word)
    ),
  };
}

/**
 * A match without a substance counts only when it follows the name from its first word, and
 * covers either a whole phrase ("black spots on a curtain") or the whole query ("red").
 */
function meetsMatchThreshold({ name, wordMatches }: NameMatch, queryWordCount: number): boolean {
  if (wordMatches.some(isSubstanceMatch)) {
    return true;
  }
  const coversPhrase = name.terms.length > 1 && wordMatches.length === name.terms.length;
  return (
    (coversPhrase || wordMatches.length >= queryWordCount) &&
    wordMatches.every(({ term }, index) => term === name.terms[index])
  );
}

/** Returns the titles and aliases that share words with the query. */
export function matchNames(queryWords: QueryWord[]): NameMatch[] {
  const queryWordCount = queryWords.filter(word => !word.isFragment).length;
  return collectNameMatches(queryWords)
    .map(removeContextOnlyWords)
    .filter(match => meetsMatchThreshold(match, queryWordCount));
}
