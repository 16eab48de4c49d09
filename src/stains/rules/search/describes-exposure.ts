import type { Language } from '@/interfaces/locale.interface';
import { EXPOSURE_PHRASES, type ExposurePhrases } from './exposure-phrases';
import { compilePhrases, hasPhrase, normalizeText } from './phrase-list';

/** In "drank wine, spilled it and tried detergent", the detergent is not what was drunk. */
const MAX_WORDS_AFTER_VERB = 4;
/** The object can also come first: "bleach was drunk", «белизну выпил». */
const MAX_WORDS_BEFORE_VERB = 2;
const CLAUSE_SEPARATOR = /[,.;!?]/;

export type ExposurePatterns = Record<keyof ExposurePhrases, RegExp>;

export function compileExposurePatterns(language: Language): ExposurePatterns {
  const phrases = EXPOSURE_PHRASES[language];
  return {
    determiners: compilePhrases(phrases.determiners),
    exclusions: compilePhrases(phrases.exclusions),
    signs: compilePhrases(phrases.signs),
    bodyParts: compilePhrases(phrases.bodyParts),
    irritations: compilePhrases(phrases.irritations),
    symptoms: compilePhrases(phrases.symptoms),
    contacts: compilePhrases(phrases.contacts),
    intakeVerbs: compilePhrases(phrases.intakeVerbs),
    cleaningReports: compilePhrases(phrases.cleaningReports),
    inedibles: compilePhrases(phrases.inedibles),
    chemicals: compilePhrases(phrases.chemicals),
  };
}

function removeHarmlessPhrases(query: string, patterns: ExposurePatterns): string {
  return normalizeText(query).replace(patterns.determiners, '').replace(patterns.exclusions, '');
}

/** Returns "ate soup" for "ate soup, detergent did not help". */
function removeCleaningClauses(query: string, patterns: ExposurePatterns): string {
  return query
    .split(CLAUSE_SEPARATOR)
    .map(normalizeText)
    .filter(
      clause =>
        !hasPhrase(clause, patterns.cleaningReports) || hasPhrase(clause, patterns.intakeVerbs)
    )
    .join('');
}

/** Returns the words around each intake verb of query, as normalized texts. */
function listIntakeObjects(query: string, patterns: ExposurePatterns): string[] {
  const text = removeHarmlessPhrases(removeCleaningClauses(query, patterns), patterns);
  const parts = text.split(patterns.intakeVerbs).map(part => part.trim().split(' '));
  return parts.slice(1).map((wordsAfter, index) => {
    const words = [
      ...parts[index].slice(-MAX_WORDS_BEFORE_VERB),
      ...wordsAfter.slice(0, MAX_WORDS_AFTER_VERB),
    ];
    return ` ${words.join(' ')} `;
  });
}

/**
 * True when query says that something was swallowed or inhaled, or reached skin or eyes.
 * hazardTokens are the tokens of query that name a hazard entry.
 */
export function describesExposure(
  query: string,
  hazardTokens: string[],
  patterns: ExposurePatterns
): boolean {
  const text = removeHarmlessPhrases(query, patterns);
  const hasChemical = (part: string) =>
    hasPhrase(part, patterns.chemicals) || hazardTokens.some(token => part.includes(` ${token} `));
  const hasInedible = (part: string) => hasChemical(part) || hasPhrase(part, patterns.inedibles);

  return (
    hasPhrase(text, patterns.signs) ||
    (hasPhrase(text, patterns.bodyParts) &&
      (hasPhrase(text, patterns.irritations) || hasChemical(text))) ||
    (hasPhrase(text, patterns.symptoms) && hasInedible(text)) ||
    (hasPhrase(text, patterns.contacts) && hasChemical(text)) ||
    (hasPhrase(text, patterns.intakeVerbs) && listIntakeObjects(query, patterns).some(hasInedible))
  );
}
