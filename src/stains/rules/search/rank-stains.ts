import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { isSubstanceMatch, type NameMatch } from './match-names';
import type { QueryWord } from './parse-query';
import { getCoverage, scoreMatch } from './score-match';

/** Matches below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;
/** In an off-topic query, a prefix or a part of a name scores below this. */
const MIN_OFF_TOPIC_SCORE = 0.76;
/** Reached by a name that lacks at most a context word: "wine" for "red wine". */
const MIN_NAMING_COVERAGE = 0.75;

/** A correctly spelled substance that is neither a remedy nor a description of the item. */
function isSubjectWord(word: QueryWord): boolean {
  const closestKind = word.termMatches[0]?.kind;
  return (
    word.role === 'substance' &&
    (closestKind === 'exact' || closestKind === 'inflection') &&
    !word.isRemedy &&
    !word.describesItem
  );
}

function hasSubjectWord({ wordMatches }: NameMatch): boolean {
  return wordMatches.some(({ queryWord }) => isSubjectWord(queryWord));
}

/** True when a finished word is unknown and no other word is about laundry. */
function isOffTopic(queryWords: QueryWord[]): boolean {
  return (
    queryWords.every(word => word.role === 'substance' || word.role === 'stop') &&
    queryWords.some(word => word.termMatches.length === 0 && !word.isUnfinished && !word.isLocation)
  );
}

function isWholeName({ name, wordMatches }: NameMatch): boolean {
  return (
    wordMatches.length === name.terms.length &&
    wordMatches.every(({ kind }) => kind !== 'prefix') &&
    wordMatches.some(isSubstanceMatch)
  );
}

function isPartOfMatch(part: NameMatch, whole: NameMatch): boolean {
  const wholeWords = whole.wordMatches.map(({ queryWord }) => queryWord);
  return (
    part.wordMatches.length < wholeWords.length &&
    part.wordMatches.every(({ queryWord }) => wholeWords.includes(queryWord))
  );
}

/** Skips a hazard whose words belong to a longer name: "paraffin" in "paraffin wax". */
function findNamedHazards(matches: NameMatch[]): NameMatch[] {
  const wholeNames = matches.filter(isWholeName);
  return wholeNames
    .filter(({ name: { stain } }) => stain.stopCause && stain.stopKind === 'hazard')
    .filter(hazard => !wholeNames.some(other => isPartOfMatch(hazard, other)))
    .sort((first, second) => scoreMatch(second) - scoreMatch(first));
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
 * Returns each matching stain once: named hazards first, then the others by score. Once the query
 * names a stain, its remedies, item descriptions, typos and prefixes no longer count as stains;
 * a hazard among those is listed last.
 */
export function rankStains(matches: NameMatch[], queryWords: QueryWord[]): StainEntry[] {
  const subjectMatches = matches.filter(hasSubjectWord);
  const namesStain = subjectMatches.some(match => getCoverage(match) >= MIN_NAMING_COVERAGE);
  const candidates = namesStain ? subjectMatches : matches;
  const hazards = findNamedHazards(matches);

  const rankedMatches = [
    ...hazards.filter(hazard => candidates.includes(hazard)),
    ...selectBestMatches(candidates, isOffTopic(queryWords) ? MIN_OFF_TOPIC_SCORE : 0),
    ...hazards,
  ];
  return [...new Set(rankedMatches.map(({ name }) => name.stain))];
}
