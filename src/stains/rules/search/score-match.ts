import { isGeneralStain } from '../stain.rule';
import type { Word } from './lexicon';
import { isContiguous, type NameMatch, type WordMatch } from './match-names';
import type { MatchKind } from './match-terms';
import type { StainName } from './vocabulary';

const KIND_WEIGHTS: Record<MatchKind, number> = {
  exact: 1,
  inflection: 0.85,
  adjective: 0.8,
  typo: 0.7,
  prefix: 0.5,
};
/** Weight of an item, attribute, circumstance or generic word, relative to a substance. */
const CONTEXT_WEIGHT = 0.3;
const LOCATION_WEIGHT = 0.75;
const NON_CONTIGUOUS_WEIGHT = 0.75;
const TITLE_WEIGHT = 1.1;
/** Puts a specific entry above its category: "concealer make-up". */
const GENERAL_ALIAS_WEIGHT = 0.95;
/** The share of the score that depends on how much of the name the query covers. */
const COVERAGE_SHARE = 0.7;
const MAX_FREQUENCY_BOOST = 0.05;

/** Titles come first, because a row shows its title but not every alias. */
const COMPLETION_SCORES = {
  title: { firstWord: 0.8, laterWord: 0.65 },
  alias: { firstWord: 0.45, laterWord: 0.3 },
};

/** Keeps the first letters of a new word from displacing what the earlier words have found. */
const LATE_COMPLETION_WEIGHT = 0.3;

function getWordWeight(word: Word): number {
  return word.role === 'substance' ? 1 : CONTEXT_WEIGHT;
}

function getNameWeight({ isTitle, stain }: StainName): number {
  if (isTitle) {
    return TITLE_WEIGHT;
  }
  return isGeneralStain(stain) ? GENERAL_ALIAS_WEIGHT : 1;
}

/** Returns the weighted share of the name's terms that the query matches, in (0, 1]. */
export function getCoverage({ name, wordMatches }: NameMatch): number {
  const matchedWeight = wordMatches.reduce((sum, { term }) => sum + getWordWeight(term), 0);
  return matchedWeight / name.terms.reduce((sum, term) => sum + getWordWeight(term), 0);
}

function scoreWordMatch({ queryWord, term, kind }: WordMatch): number {
  const wordWeight = Math.min(getWordWeight(queryWord), getWordWeight(term));
  return wordWeight * KIND_WEIGHTS[kind] * (queryWord.isLocation ? LOCATION_WEIGHT : 1);
}

function scoreWords(match: NameMatch): number {
  const wordScore = match.wordMatches.reduce((sum, word) => sum + scoreWordMatch(word), 0);
  const coverageFactor = 1 - COVERAGE_SHARE + COVERAGE_SHARE * getCoverage(match);
  const proximityFactor = isContiguous(match) ? 1 : NON_CONTIGUOUS_WEIGHT;
  return wordScore * coverageFactor * proximityFactor * getNameWeight(match.name);
}

/** True when the user has only begun a name: "cof" for "coffee", "red" for "red wine". */
function isCompletion({ wordMatches }: NameMatch): boolean {
  const { kind, queryWord } = wordMatches[0];
  return wordMatches.length === 1 && (kind === 'prefix' || queryWord.role !== 'substance');
}

function scoreCompletion({ name, wordMatches }: NameMatch): number {
  const { kind, queryWord, term } = wordMatches[0];
  if (kind === 'exact' && name.terms.length === 1) {
    return getNameWeight(name);
  }
  const scores = name.isTitle ? COMPLETION_SCORES.title : COMPLETION_SCORES.alias;
  const score = term === name.terms[0] ? scores.firstWord : scores.laterWord;
  return queryWord.index === 0 ? score : score * LATE_COMPLETION_WEIGHT;
}

/** A one-word alias that is typed exactly scores about 1. */
export function scoreMatch(match: NameMatch): number {
  const frequencyBoost = 1 + MAX_FREQUENCY_BOOST / (1 + match.name.indexInCause);
  return (isCompletion(match) ? scoreCompletion(match) : scoreWords(match)) * frequencyBoost;
}
