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

function isSubstanceMatch({ queryWord, term }: WordMatch): boolean {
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

export function coversName({ name, wordMatches }: NameMatch): boolean {
  return wordMatches.length === name.terms.length;
}

/** True when the matched words follow the name from its first term. */
export function hasNameOrder({ name, wordMatches }: NameMatch): boolean {
  return wordMatches.every(({ term }, index) => term === name.terms[index]);
}

/**
 * A repeated word starts a further match of the same name, so that the first "oil" of "oil paint
 * and linseed oil" cannot hide the contiguous "linseed oil". A further match counts only if it
 * covers the name.
 */
function collectNameMatches(queryWords: QueryWord[]): NameMatch[] {
  const firstMatches: NameMatch[] = [];
  const furtherMatches: NameMatch[] = [];
  const latestMatchesByName = new Map<StainName, NameMatch>();

  function startMatch(matches: NameMatch[], match: NameMatch): void {
    matches.push(match);
    latestMatchesByName.set(match.name, match);
  }

  for (const queryWord of queryWords) {
    for (const { term, kind } of queryWord.termMatches) {
      const wordMatch = { queryWord, term, kind };
      for (const name of term.names) {
        const wordMatches = latestMatchesByName.get(name)?.wordMatches;
        if (!wordMatches) {
          startMatch(firstMatches, { name, wordMatches: [wordMatch] });
        } else if (wordMatches.at(-1)?.queryWord === queryWord) {
          continue;
        } else if (wordMatches.some(other => other.term === term)) {
          const otherTermMatches = wordMatches.filter(other => other.term !== term);
          startMatch(furtherMatches, { name, wordMatches: [...otherTermMatches, wordMatch] });
        } else {
          wordMatches.push(wordMatch);
        }
      }
    }
  }
  return [...firstMatches, ...furtherMatches.filter(coversName)];
}

/** "olive oil shirt" names olive oil, but "wine on white shirt" does not name white wine. */
function removeContextOnlyWords(match: NameMatch): NameMatch {
  const { name, wordMatches } = match;
  if (wordMatches.length === 1) {
    return match;
  }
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
function meetsMatchThreshold(match: NameMatch, queryWordCount: number): boolean {
  if (match.wordMatches.some(isSubstanceMatch)) {
    return true;
  }
  const coversPhrase = match.name.terms.length > 1 && coversName(match);
  return (coversPhrase || match.wordMatches.length >= queryWordCount) && hasNameOrder(match);
}

/** Returns the titles and aliases that share words with the query. */
export function matchNames(queryWords: QueryWord[]): NameMatch[] {
  const queryWordCount = queryWords.filter(word => !word.isFragment).length;
  return collectNameMatches(queryWords)
    .map(removeContextOnlyWords)
    .filter(match => meetsMatchThreshold(match, queryWordCount));
}
