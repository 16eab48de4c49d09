import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { findNamedHazards } from './find-named-hazards';
import { getQueryWords, type NameMatch } from './match-names';
import type { QueryWord } from './parse-query';
import { getCoverage, scoreMatch } from './score-match';

/** Matches below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;
/** In an off-topic query, a prefix or a part of a name scores below this. */
const MIN_OUT_OF_DOMAIN_SCORE = 0.76;
/** Reached by a name that lacks at most a context word: "wine" for "red wine". */
const MIN_NAME_COVERAGE = 0.75;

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

/** A remedy ("ammonia for blood"), a colour ("on a petrol blue dress") or a typo ("feel", fuel). */
function isAmbiguousWord(word: QueryWord): boolean {
  const isTypo = word.termMatches[0].kind === 'typo';
  return word.isRemedy || (word.isContextOnly && word.isLocation) || isTypo;
}

function meetsNameCoverage(match: NameMatch): boolean {
  return getCoverage(match) >= MIN_NAME_COVERAGE;
}

/** True when a finished word is unknown and no other word is about laundry. */
function isOutOfDomain(queryWords: QueryWord[]): boolean {
  return (
    queryWords.every(word => word.role === 'substance' || word.role === 'stop') &&
    queryWords.some(word => word.termMatches.length === 0 && !word.isUnfinished && !word.isLocation)
  );
}

/**
 * Once the query names a stain, drops the matches that contain only remedies, incidental words,
 * typos or prefixes, and those that share only a part of its words: "apple juice" for "beet juice".
 */
function selectCandidates(matches: NameMatch[]): NameMatch[] {
  const subjectMatches = matches.filter(match => getQueryWords(match).some(isSubjectWord));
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

/**
 * Returns each matching stain once: named hazards first, then the others by score. A hazard that
 * matches only ambiguous words is listed last if the query names another stain.
 */
export function rankStains(matches: NameMatch[], queryWords: QueryWord[]): StainEntry[] {
  const candidates = selectCandidates(matches);
  const hazards = findNamedHazards(matches);

  const rankedMatches = [
    ...hazards.filter(
      hazard => candidates.includes(hazard) || !getQueryWords(hazard).every(isAmbiguousWord)
    ),
    ...selectBestMatches(candidates, isOutOfDomain(queryWords) ? MIN_OUT_OF_DOMAIN_SCORE : 0),
    ...hazards,
  ];
  return [...new Set(rankedMatches.map(({ name }) => name.stain))];
}
