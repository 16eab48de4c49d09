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

function canExtendMatch({ name, wordMatches }: NameMatch, { queryWord, term }: WordMatch): boolean {
  if (wordMatches.some(match => match.queryWord === queryWord || match.term === term)) {
    return false;
  }
  if (!queryWord.describesItem) {
    return true;
  }
  // "olive oil shirt" names olive oil, but "wine on white shirt" does not name white wine.
  const previousMatch = wordMatches[wordMatches.length - 1];
  return (
    queryWord.index === previousMatch.queryWord.index + 1 &&
    name.terms.indexOf(term) > name.terms.indexOf(previousMatch.term)
  );
}

export function isSubstanceMatch({ queryWord, term }: WordMatch): boolean {
  return queryWord.role === 'substance' && term.role === 'substance';
}

/**
 * A match without a substance counts only when it follows the name from its first word, and
 * covers either the whole name ("black spots on a curtain") or the whole query ("red").
 */
function isMeaningfulMatch({ name, wordMatches }: NameMatch, queryWordCount: number): boolean {
  if (wordMatches.some(isSubstanceMatch)) {
    return true;
  }
  return (
    (wordMatches.length === name.terms.length || wordMatches.length === queryWordCount) &&
    wordMatches.every(({ term }, index) => term === name.terms[index])
  );
}

/** Returns the titles and aliases that share words with the query. */
export function matchNames(queryWords: QueryWord[]): NameMatch[] {
  const matchesByName = new Map<StainName, NameMatch>();
  for (const queryWord of queryWords) {
    for (const { term, kind } of queryWord.termMatches) {
      const wordMatch = { queryWord, term, kind };
      for (const name of term.names) {
        const nameMatch = matchesByName.get(name);
        if (!nameMatch) {
          matchesByName.set(name, { name, wordMatches: [wordMatch] });
        } else if (canExtendMatch(nameMatch, wordMatch)) {
          nameMatch.wordMatches.push(wordMatch);
        }
      }
    }
  }
  return [...matchesByName.values()].filter(match => isMeaningfulMatch(match, queryWords.length));
}
