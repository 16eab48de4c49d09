import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { findNamedHazards, isHazardMatch, isWholeName } from './find-named-hazards';
import { getQueryWords, type NameMatch } from './match-names';
import type { QueryWord } from './parse-query';
import { getCoverage, scoreMatch } from './score-match';

/** Matches below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;
/** In an off-topic query, a prefix or a part of a name scores below this. */
const MIN_OUT_OF_DOMAIN_SCORE = 0.76;
/** Reached by a name that lacks at most a context word: "wine" for "red wine". */
const MIN_NAME_COVERAGE = 0.75;
/** A shorter word is often one edit from a hazard by chance: "furl" and "fuel". */
const MIN_HAZARD_TYPO_LENGTH = 6;

export interface Ranking {
  /** Each matching stain once, best first. */
  stains: StainEntry[];
  /** Those of stains of which the query contains a whole name. */
  namedStains: StainEntry[];
  /** The tokens of the query that name a hazard. */
  hazardTokens: string[];
}

/** A correctly spelled substance that is neither a remedy nor incidental. */
function isSubjectWord(word: QueryWord): boolean {
  const closestKind = word.termMatches[0].kind;
  return (
    word.role === 'substance' &&
    closestKind !== 'typo' &&
    closestKind !== 'prefix' &&
    !word.isRemedy &&
    !word.isContextOnly
  );
}

function isAmbiguousWord(word: QueryWord): boolean {
  const isTypo = word.termMatches[0].kind === 'typo';
  return word.isExcluded || (isTypo && word.text.length < MIN_HAZARD_TYPO_LENGTH);
}

function meetsNameCoverage(match: NameMatch): boolean {
  return getCoverage(match) >= MIN_NAME_COVERAGE;
}

/** True when a finished word is unknown and no other word is about laundry. */
function isOutOfDomain(queryWords: QueryWord[]): boolean {
  return (
    queryWords.every(word => ['substance', 'stop', 'filler'].includes(word.role)) &&
    queryWords.some(word => word.termMatches.length === 0 && !word.isUnfinished && !word.isLocation)
  );
}

/**
 * Once the query names a stain, drops the matches that contain only remedies, incidental words,
 * typos or prefixes, and those that share only a part of its words: "apple juice" for "beet juice".
 */
function selectCandidates(matches: NameMatch[]): NameMatch[] {
  const subjectMatches = matches.filter(match =>
    match.wordMatches.some(({ queryWord }) => isSubjectWord(queryWord))
  );
  const namingWords = new Set(
    subjectMatches
      .filter(meetsNameCoverage)
      .flatMap(getQueryWords)
      .filter(word => word.role !== 'generic')
  );
  if (namingWords.size === 0) {
    return matches;
  }
  return subjectMatches.filter(
    match =>
      meetsNameCoverage(match) ||
      match.wordMatches.length >= namingWords.size ||
      getQueryWords(match).some(word => !namingWords.has(word))
  );
}

function selectBestMatches(matches: NameMatch[], minScore: number): NameMatch[] {
  const scoredMatches = matches.map(match => ({ match, score: scoreMatch(match) }));
  const bestScore = scoredMatches.reduce((best, { score }) => Math.max(best, score), 0);
  const cutoff = Math.max(minScore, bestScore * MIN_RELATIVE_SCORE);
  return scoredMatches
    .filter(({ score }) => score >= cutoff)
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => match);
}

function listStains(matches: NameMatch[]): StainEntry[] {
  return [...new Set(matches.map(({ name }) => name.stain))];
}

/**
 * Ranks named hazards first, then the others by score. A hazard that matches only ambiguous words
 * is listed last if the query names another stain.
 */
export function rankStains(matches: NameMatch[], queryWords: QueryWord[]): Ranking {
  const candidates = selectCandidates(matches);
  const hazards = findNamedHazards(matches, candidates);
  const certainHazards = hazards.filter(
    hazard => !getQueryWords(hazard).every(isAmbiguousWord) || candidates.includes(hazard)
  );
  const minScore = isOutOfDomain(queryWords) ? MIN_OUT_OF_DOMAIN_SCORE : 0;
  const bestMatches = selectBestMatches(candidates, minScore);
  // Keeps Mixed cleaners above Bleach spill when the query describes a mixture.
  const topHazards = bestMatches.slice(0, 1).filter(isHazardMatch);

  return {
    stains: listStains([...topHazards, ...certainHazards, ...bestMatches, ...hazards]),
    namedStains: listStains([...hazards, ...bestMatches.filter(isWholeName)]),
    hazardTokens: certainHazards.flatMap(getQueryWords).map(word => word.text),
  };
}
