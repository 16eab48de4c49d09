import { isHazard } from '../stain.rule';
import {
  coversName,
  getQueryWords,
  hasNameOrder,
  isContiguous,
  type NameMatch,
} from './match-names';
import { scoreMatch } from './score-match';

export function isHazardMatch({ name: { stain } }: NameMatch): boolean {
  return isHazard(stain);
}

export function isWholeName(match: NameMatch): boolean {
  return coversName(match) && match.wordMatches.every(({ kind }) => kind !== 'prefix');
}

function isExactMatch({ wordMatches }: NameMatch): boolean {
  return wordMatches.every(({ kind }) => kind === 'exact');
}

/**
 * True when other uses the query words of hazard to name another substance ("paraffin wax"), or to
 * name the damage that it left ("bleach mark", "bleached"). Damage counts only if it is one of
 * candidates: in "bleached the urine stain", the bleach is still on the fabric.
 */
function isSupersededBy(hazard: NameMatch, other: NameMatch, candidates: NameMatch[]): boolean {
  const hazardWords = getQueryWords(hazard);
  const otherWords = getQueryWords(other);
  if (!hazardWords.every(word => otherWords.includes(word))) {
    return false;
  }
  const extraWords = otherWords.filter(word => !hazardWords.includes(word));
  const hasExtraSubstance = extraWords.some(word => word.role === 'substance');
  if (hasExtraSubstance && isContiguous(other) && hasNameOrder(other)) {
    return true;
  }
  // Scattered words name no other substance: "wax with paraffin", "oxygen bleach, then bleach".
  const describesDamage = other.name.stain.stopCause && !extraWords.some(word => word.isRemedy);
  if (hasExtraSubstance && !describesDamage) {
    return false;
  }
  const isCloserMatch = extraWords.length > 0 || (isExactMatch(other) && !isExactMatch(hazard));
  return isCloserMatch && candidates.includes(other);
}

/** Returns the matches in which the query contains a whole name of a hazard, best first. */
export function findNamedHazards(matches: NameMatch[], candidates: NameMatch[]): NameMatch[] {
  const wholeNames = matches.filter(isWholeName);
  const nonHazardMatches = wholeNames.filter(match => !isHazardMatch(match));
  return wholeNames
    .filter(match => isHazardMatch(match) && isContiguous(match))
    .filter(hazard => !nonHazardMatches.some(other => isSupersededBy(hazard, other, candidates)))
    .sort((first, second) => scoreMatch(second) - scoreMatch(first));
}
