import { isHazard } from '../stain.rule';
import { getQueryWords, isContiguous, isSubstanceMatch, type NameMatch } from './match-names';
import { scoreMatch } from './score-match';

function isHazardMatch({ name: { stain } }: NameMatch): boolean {
  return isHazard(stain);
}

function isWholeName({ name, wordMatches }: NameMatch): boolean {
  return (
    wordMatches.length === name.terms.length &&
    wordMatches.every(({ kind }) => kind !== 'prefix') &&
    wordMatches.some(isSubstanceMatch)
  );
}

function isExactMatch({ wordMatches }: NameMatch): boolean {
  return wordMatches.every(({ kind }) => kind === 'exact');
}

/**
 * True when other uses the query words of hazard in a longer name ("paraffin wax", not
 * "paraffin") or matches the typed form exactly ("bleached", not "bleach").
 */
function isSupersededBy(hazard: NameMatch, other: NameMatch): boolean {
  const otherWords = getQueryWords(other);
  return (
    getQueryWords(hazard).every(word => otherWords.includes(word)) &&
    (otherWords.length > hazard.wordMatches.length ||
      (isExactMatch(other) && !isExactMatch(hazard)))
  );
}

/** Returns the matches in which the query contains a whole name of a hazard, best first. */
export function findNamedHazards(matches: NameMatch[]): NameMatch[] {
  const wholeNames = matches.filter(isWholeName);
  const nonHazardMatches = wholeNames.filter(match => !isHazardMatch(match));
  return wholeNames
    .filter(match => isHazardMatch(match) && isContiguous(match))
    .filter(hazard => !nonHazardMatches.some(other => isSupersededBy(hazard, other)))
    .sort((first, second) => scoreMatch(second) - scoreMatch(first));
}
