import type { NameMatch, WordMatch } from './match-names';
import type { MatchKind } from './match-terms';
import type { Term } from './vocabulary';

const KIND_WEIGHTS: Record<MatchKind, number> = {
  exact: 1,
  inflection: 0.85,
  typo: 0.7,
  prefix: 0.5,
};
/** Weight of an item, attribute, circumstance or generic word, relative to a substance. */
const CONTEXT_WEIGHT = 0.3;
const LOCATION_WEIGHT = 0.75;
/** The share of the score that depends on how much of the name the query covers. */
const COVERAGE_SHARE = 0.7;
const TITLE_BOOST = 1.1;
/** Puts every title that completes a prefix above the aliases that do. */
const TITLE_PREFIX_BOOST = 1.7;
const MAX_FREQUENCY_BOOST = 0.05;

function getTermWeight(term: Term): number {
  return term.role === 'substance' ? 1 : CONTEXT_WEIGHT;
}

function scoreWordMatch({ queryWord, term, kind }: WordMatch): number {
  return getTermWeight(term) * KIND_WEIGHTS[kind] * (queryWord.isLocation ? LOCATION_WEIGHT : 1);
}

function getTitleBoost({ name, wordMatches }: NameMatch): number {
  if (!name.isTitle) {
    return 1;
  }
  return wordMatches.every(({ kind }) => kind === 'prefix') ? TITLE_PREFIX_BOOST : TITLE_BOOST;
}

/** Returns the weighted share of the name's terms that the query matches, in (0, 1]. */
export function getCoverage({ name, wordMatches }: NameMatch): number {
  const matchedWeight = wordMatches.reduce((sum, { term }) => sum + getTermWeight(term), 0);
  return matchedWeight / name.terms.reduce((sum, term) => sum + getTermWeight(term), 0);
}

/** A one-word alias that is typed exactly scores about 1. */
export function scoreMatch(match: NameMatch): number {
  const wordScore = match.wordMatches.reduce((sum, word) => sum + scoreWordMatch(word), 0);
  const coverageFactor = 1 - COVERAGE_SHARE + COVERAGE_SHARE * getCoverage(match);
  const frequencyBoost = 1 + MAX_FREQUENCY_BOOST / (1 + match.name.indexInCause);
  return wordScore * coverageFactor * getTitleBoost(match) * frequencyBoost;
}
